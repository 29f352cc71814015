import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getNewsToday } from '../../src/modules/news/getNewsToday.js';
import { createColleague, createDealer, createRegion, createUser } from '../support/factories.js';
import { createNewsItem } from '../support/newsFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

async function createRegionStaff() {
  const region = await createRegion(context);
  const dealer = await createDealer(context, { parent_id: region.id });
  return {
    director: await createUser(context, { role: 'director', org_id: region.id }),
    manager: await createUser(context, { role: 'manager', org_id: dealer.id }),
    salesperson: await createUser(context, { org_id: dealer.id }),
  };
}

const listNewsIds = async (user, query) =>
  (await user.api.get('/news', query)).body.items.map(({ id }) => id);

describe('reading news', () => {
  it('lists the items of the dealer and the organisations above it, newest first', async () => {
    const { director, manager, salesperson } = await createRegionStaff();
    const regionItem = await createNewsItem(director);
    const dealerItem = await createNewsItem(manager);

    assert.deepEqual(await listNewsIds(salesperson), [dealerItem.id, regionItem.id]);
  });

  it("returns 404 for another region's item", async () => {
    const { id } = await createNewsItem((await createRegionStaff()).director);
    const outsider = await createUser(context);

    assert.equal((await outsider.api.post(`/news/${id}/read`)).status, 404);
  });

  it('filters by kind', async () => {
    const { manager, salesperson } = await createRegionStaff();
    await createNewsItem(manager);
    const training = await createNewsItem(manager, { kind: 'training' });

    assert.deepEqual(await listNewsIds(salesperson, { kind: 'training' }), [training.id]);
  });

  it('no longer counts an item as unread once it is read', async () => {
    const { manager, salesperson } = await createRegionStaff();
    const { id } = await createNewsItem(manager);
    await createNewsItem(manager, { kind: 'training' });

    await salesperson.api.post(`/news/${id}/read`);

    assert.deepEqual((await salesperson.api.get('/news')).body.unread_count, 1);
  });

  it('leaves an item unread for the colleagues of its reader', async () => {
    const { manager, salesperson } = await createRegionStaff();
    const colleague = await createColleague(context, salesperson);
    const { id } = await createNewsItem(manager);

    await salesperson.api.post(`/news/${id}/read`);

    assert.equal((await colleague.api.get(`/news/${id}`)).body.is_read, false);
  });

  it('puts the latest item and the unread count on Today', async () => {
    const { director, salesperson } = await createRegionStaff();
    await createNewsItem(director);
    const latestItem = await createNewsItem(director);

    const today = await salesperson.runTransaction(getNewsToday);

    assert.deepEqual([today.latest_news.id, today.unread_news_count], [latestItem.id, 2]);
  });

  it("keeps a dealer's item off its director's Today", async () => {
    const { director, manager } = await createRegionStaff();
    await createNewsItem(manager);

    const today = await director.runTransaction(getNewsToday);

    assert.deepEqual(today, { latest_news: null, unread_news_count: 0 });
  });
});

describe('writing news', () => {
  const ITEM = { kind: 'training', title: 'Handover', body: 'Watch the video.' };

  it('returns 403 to a salesperson', async () => {
    const salesperson = await createUser(context);

    assert.equal((await salesperson.api.post('/news', ITEM)).status, 403);
  });

  it('hides an item that a director wrote for one dealer from the others', async () => {
    const { director, salesperson } = await createRegionStaff();
    const otherDealer = await createDealer(context, { parent_id: director.org_id });

    await createNewsItem(director, { org_id: otherDealer.id });

    assert.deepEqual(await listNewsIds(salesperson), []);
  });

  it('returns 403 when a manager writes for the region', async () => {
    const { director, manager } = await createRegionStaff();

    const { status } = await manager.api.post('/news', { ...ITEM, org_id: director.org_id });

    assert.equal(status, 403);
  });

  it('returns 422 for a material_url that is not a web address', async () => {
    const { manager } = await createRegionStaff();

    const { body } = await manager.api.post('/news', { ...ITEM, material_url: 'javascript:1' });

    assert.deepEqual(body.field_errors, { material_url: 'invalid_url' });
  });

  it('changes only the fields of a PATCH', async () => {
    const { manager } = await createRegionStaff();
    const { id } = await createNewsItem(manager, { material_url: 'https://example.com/video' });

    const { body } = await manager.api.patch(`/news/${id}`, { title: 'Corrected' });

    assert.deepEqual([body.title, body.material_url], ['Corrected', 'https://example.com/video']);
  });

  it('does not mark an item as edited for an empty PATCH', async () => {
    const { manager } = await createRegionStaff();
    const { id } = await createNewsItem(manager);

    const { body } = await manager.api.patch(`/news/${id}`, {});

    assert.equal(body.edited_at, null);
  });

  it("returns 403 when a manager edits the region's item", async () => {
    const { director, manager } = await createRegionStaff();
    const { id } = await createNewsItem(director);

    assert.equal((await manager.api.patch(`/news/${id}`, { title: 'Mine' })).status, 403);
  });

  it("lets a director withdraw a dealer's item", async () => {
    const { director, manager, salesperson } = await createRegionStaff();
    const { id } = await createNewsItem(manager);

    await director.api.delete(`/news/${id}`);

    assert.deepEqual(await listNewsIds(salesperson), []);
  });
});
