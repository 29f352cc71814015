import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProspect, getRow, postRecord } from '../support/factories.js';
import { createSale, createSalesTeam } from '../support/pipelineFactories.js';
import { eraseProspect } from '../support/privacyFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const PAST_DATE = '2024-03-01';
const PAST_INSTANT = '2024-02-20T11:00:00.000Z';

async function createTeamWithSale() {
  const team = await createSalesTeam(context);
  return { ...team, sale: await createSale(context, team.salesperson, team.prospect) };
}

const patchSale = (user, sale, changes) => user.api.patch(`/sales/${sale.id}`, changes);

async function listSaleIds(user, query) {
  const { body } = await user.api.get('/sales', query);
  return body.items.map(({ id }) => id);
}

describe('GET /sales', () => {
  it('lists unregistered sales, the longest waiting first', async () => {
    const { salesperson, manager, sale } = await createTeamWithSale();
    const olderSale = await createSale(context, salesperson, await createProspect(salesperson));
    await patchSale(manager, olderSale, { sold_at: PAST_INSTANT });
    const registered = await createSale(context, salesperson, await createProspect(salesperson));
    await patchSale(salesperson, registered, { registered_at: PAST_DATE });

    const saleIds = await listSaleIds(salesperson, { registration: 'awaiting' });

    assert.deepEqual(saleIds, [olderSale.id, sale.id]);
  });

  it('counts unregistered sales whatever the filter', async () => {
    const { salesperson } = await createTeamWithSale();

    const { body } = await salesperson.api.get('/sales', { registration: 'registered' });

    assert.deepEqual([body.items, body.awaiting_registration_count], [[], 1]);
  });

  it("omits a colleague's sales", async () => {
    const { colleague } = await createTeamWithSale();

    assert.deepEqual(await listSaleIds(colleague), []);
  });

  it('omits voided sales', async () => {
    const { manager, prospect } = await createTeamWithSale();
    await postRecord(manager, `/prospects/${prospect.id}/reopen`);

    assert.deepEqual(await listSaleIds(manager), []);
  });
});

describe('PATCH /sales/:id', () => {
  it('clears registered_at with null', async () => {
    const { salesperson, sale } = await createTeamWithSale();
    await patchSale(salesperson, sale, { registered_at: PAST_DATE });

    const { body } = await patchSale(salesperson, sale, { registered_at: null });

    assert.equal(body.registered_at, null);
  });

  it('sets registered_at after the prospect is erased', async () => {
    const { salesperson, prospect, sale } = await createTeamWithSale();
    await eraseProspect(context, salesperson, prospect);

    const { body } = await patchSale(salesperson, sale, { registered_at: PAST_DATE });

    assert.equal(body.registered_at, PAST_DATE);
  });

  it('lets a manager correct the amount', async () => {
    const { manager, sale } = await createTeamWithSale();

    const { body } = await patchSale(manager, sale, { amount: '19.750,50' });

    assert.equal(body.amount, '19750.50');
  });

  it("moves the prospect's closed_at with sold_at", async () => {
    const { manager, prospect, sale } = await createTeamWithSale();

    await patchSale(manager, sale, { sold_at: PAST_INSTANT });

    const { closed_at: closedAt } = await getRow(context, 'prospects', prospect.id);
    assert.equal(closedAt.toISOString(), PAST_INSTANT);
  });

  for (const changes of [{ amount: '0' }, { sold_at: PAST_INSTANT }]) {
    it(`returns 403 when a salesperson changes ${Object.keys(changes)}`, async () => {
      const { salesperson, sale } = await createTeamWithSale();

      assert.equal((await patchSale(salesperson, sale, changes)).status, 403);
    });
  }

  const FUTURE_VALUES = { registered_at: '2099-01-01', sold_at: '2099-01-01T10:00:00Z' };
  for (const [field, value] of Object.entries(FUTURE_VALUES)) {
    it(`returns 422 for a future ${field}`, async () => {
      const { manager, sale } = await createTeamWithSale();

      const { body } = await patchSale(manager, sale, { [field]: value });

      assert.deepEqual(body.field_errors, { [field]: 'after_today' });
    });
  }

  it('returns 422 for a voided sale', async () => {
    const { manager, prospect, sale } = await createTeamWithSale();
    await postRecord(manager, `/prospects/${prospect.id}/reopen`);

    const { body } = await patchSale(manager, sale, { amount: '100' });

    assert.equal(body.code, 'sale_voided');
  });
});
