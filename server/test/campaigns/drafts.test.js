import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  createCampaign,
  createCampaignManager,
  createRecipient,
  startCampaign,
} from '../support/campaignFactories.js';
import { createModel } from '../support/catalogueFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext({ SMTP_URL: undefined });

describe('campaign drafts', () => {
  it('keeps a draft that has no content yet', async () => {
    const manager = await createCampaignManager(context);

    const { status, body } = await manager.api.post('/campaigns', {
      name: 'Idea',
      channel: 'email',
    });

    assert.deepEqual([status, body.state], [201, 'draft']);
  });

  it('returns 200 with the stored draft for a repeated create', async () => {
    const manager = await createCampaignManager(context);
    const { id } = await createCampaign(manager, { id: randomUUID(), name: 'First' });

    const { status, body } = await manager.api.post('/campaigns', {
      id,
      name: 'Second',
      channel: 'sms',
    });

    assert.deepEqual([status, body.name], [200, 'First']);
  });

  it('changes only the fields of a PATCH', async () => {
    const manager = await createCampaignManager(context);
    const draft = await createCampaign(manager, { segment: { statuses: ['new'] } });

    const { body } = await manager.api.patch(`/campaigns/${draft.id}`, { name: 'Renamed' });

    assert.deepEqual(body, { ...draft, name: 'Renamed' });
  });

  it('names the models of the segment', async () => {
    const manager = await createCampaignManager(context);
    const model = await createModel(context, { name: 'Terra' });

    const draft = await createCampaign(manager, { segment: { model_ids: [model.id] } });

    assert.deepEqual(draft.models, [{ id: model.id, name: 'Terra' }]);
  });

  it('returns 422 when a change of channel makes the text too long for SMS', async () => {
    const manager = await createCampaignManager(context);
    const draft = await createCampaign(manager, { channel: 'email', body: 'a'.repeat(600) });

    const { body } = await manager.api.patch(`/campaigns/${draft.id}`, { channel: 'sms' });

    assert.deepEqual(body.field_errors, { body: 'sms_too_long' });
  });

  it('deletes a draft', async () => {
    const manager = await createCampaignManager(context);
    const draft = await createCampaign(manager);

    await manager.api.delete(`/campaigns/${draft.id}`);

    assert.equal((await manager.api.get(`/campaigns/${draft.id}`)).status, 404);
  });

  it('returns 409 for an edit once sending has started', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    const campaign = await startCampaign(manager);

    const { status, body } = await manager.api.patch(`/campaigns/${campaign.id}`, { body: 'New' });

    assert.deepEqual([status, body.code], [409, 'campaign_not_draft']);
  });

  it('filters the list by state', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    await startCampaign(manager);
    const draft = await createCampaign(manager);

    const { body } = await manager.api.get('/campaigns', { state: 'draft' });

    assert.deepEqual(
      body.items.map(({ id }) => id),
      [draft.id],
    );
  });
});

describe('campaign visibility', () => {
  it("returns 404 to another dealer's manager", async () => {
    const draft = await createCampaign(await createCampaignManager(context));
    const otherManager = await createCampaignManager(context);

    assert.equal((await otherManager.api.post(`/campaigns/${draft.id}/send`)).status, 404);
  });

  it("lets a director read a dealer's draft", async () => {
    const draft = await createCampaign(await createCampaignManager(context));
    const director = await createUser(context, { role: 'director' });

    assert.deepEqual((await director.api.get(`/campaigns/${draft.id}`)).body, draft);
  });

  it("returns 403 when a director sends a dealer's draft", async () => {
    const draft = await createCampaign(await createCampaignManager(context));
    const director = await createUser(context, { role: 'director' });

    assert.equal((await director.api.post(`/campaigns/${draft.id}/send`)).status, 403);
  });
});

describe('refusals to send', () => {
  async function requestSending(values) {
    const manager = await createCampaignManager(context);
    const draft = await createCampaign(manager, values);
    return (await manager.api.post(`/campaigns/${draft.id}/send`)).body;
  }

  it('refuses an empty message', async () => {
    assert.deepEqual((await requestSending({ body: '' })).field_errors, { body: 'required' });
  });

  it('refuses a campaign with no recipients', async () => {
    assert.equal((await requestSending()).code, 'no_recipients');
  });

  it('refuses a channel that is not configured', async () => {
    assert.equal((await requestSending({ channel: 'email' })).code, 'email_not_configured');
  });

  it('tells the builder which channel is not configured', async () => {
    const manager = await createCampaignManager(context);

    const { body } = await manager.api.get('/campaigns/options');

    assert.deepEqual(body.channel_errors, { email: 'email_not_configured', sms: null, post: null });
  });
});
