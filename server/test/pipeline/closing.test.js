import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import times from 'lodash/times.js';
import { createModel } from '../support/catalogueFactories.js';
import { createProspect, createUser, updateRow } from '../support/factories.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import {
  createSale,
  createSalesTeam,
  fetchKpiTotals,
  insertActivity,
  markLost,
} from '../support/pipelineFactories.js';
import { createQuote } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createUsedCar, reserveUsedCar } from '../support/stockFactories.js';

const context = await setUpTestContext();
const model = await createModel(context);

const postAction = (user, prospect, action, body) =>
  user.api.post(`/prospects/${prospect.id}/${action}`, body);

describe('POST /prospects/:id/mark-lost', () => {
  it('stores the reason, the competitor and closed_at', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const input = { lost_reason: 'competitor', lost_competitor: ' Toyota ' };

    const lostProspect = await markLost(salesperson, prospect, input);

    assert.equal(lostProspect.status, 'lost');
    assert.equal(lostProspect.lost_competitor, 'Toyota');
    assert.ok(lostProspect.closed_at);
  });

  it('returns 422 when the reason is competitor and lost_competitor is blank', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const input = { lost_reason: 'competitor', lost_competitor: ' ' };

    const { body } = await postAction(salesperson, prospect, 'mark-lost', input);

    assert.deepEqual(body.field_errors, { lost_competitor: 'competitor_required' });
  });

  it('cancels and counts open follow-ups, future test drives and reservations', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await insertActivity(context, prospect);
    await insertActivity(context, prospect, { done_at: new Date() });
    const vehicle = await createVehicle(context, manager);
    await createBooking(salesperson, vehicle, { prospect_id: prospect.id });
    await reserveUsedCar(salesperson, await createUsedCar(manager), prospect);

    const { cancelled } = await markLost(salesperson, prospect);

    assert.deepEqual(cancelled, { follow_up_count: 1, test_drive_count: 1, reservation_count: 1 });
  });

  it('returns 422 for a won prospect', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    await createSale(context, salesperson, prospect);

    const { body } = await postAction(salesperson, prospect, 'mark-lost', { lost_reason: 'price' });

    assert.equal(body.code, 'prospect_closed');
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { colleague, prospect } = await createSalesTeam(context);

    const { status } = await postAction(colleague, prospect, 'mark-lost', { lost_reason: 'price' });

    assert.equal(status, 404);
  });
});

describe('POST /prospects/:id/mark-won', () => {
  it("records a quote's total less its dealer discount", async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const quoteValues = { model_id: model.id, dealer_discount: '500', delivery_charge: '850' };
    const quote = await createQuote(salesperson, prospect, quoteValues);

    const { body } = await postAction(salesperson, prospect, 'mark-won', { quote_id: quote.id });

    assert.equal(body.status, 'won');
    assert.equal(body.sale.amount, '19500.00');
    assert.equal(body.sale.sold_at, body.closed_at);
  });

  it('creates one sale for concurrent repeats, and answers each with it', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const input = { model_id: model.id, amount: '21,000' };

    const responses = await Promise.all(
      times(4, () => postAction(salesperson, prospect, 'mark-won', input)),
    );

    const { body: sales } = await salesperson.api.get('/sales');
    assert.equal(sales.items.length, 1);
    assert.ok(responses.every(({ body }) => body.sale.id === sales.items[0].id));
  });

  it('credits the owner when a manager marks it', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);

    const sale = await createSale(context, manager, prospect);

    assert.equal(sale.user_id, salesperson.id);
  });

  it("returns 422 for another prospect's quote", async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const otherProspect = await createProspect(salesperson);
    const quote = await createQuote(salesperson, otherProspect, { model_id: model.id });

    const { body } = await postAction(salesperson, prospect, 'mark-won', { quote_id: quote.id });

    assert.deepEqual(body.field_errors, { quote_id: 'unknown_record' });
  });
});

describe('POST /prospects/:id/reopen', () => {
  it('restores the furthest stage reached', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await createQuote(salesperson, prospect, { model_id: model.id });
    await markLost(salesperson, prospect);

    const { body } = await postAction(manager, prospect, 'reopen');

    assert.deepEqual([body.status, body.lost_reason, body.closed_at], ['quoted', null, null]);
  });

  it('removes the sale from every KPI', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    const totalsBeforeSale = await fetchKpiTotals(manager);
    await createSale(context, salesperson, prospect);

    await postAction(manager, prospect, 'reopen');

    assert.deepEqual(await fetchKpiTotals(manager), totalsBeforeSale);
  });

  it('allows a second sale', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    const voidedSale = await createSale(context, salesperson, prospect);
    await postAction(manager, prospect, 'reopen');

    const sale = await createSale(context, salesperson, prospect);

    assert.notEqual(sale.id, voidedSale.id);
  });

  it('gives the prospect to the manager when its owner is inactive', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await markLost(salesperson, prospect);
    await updateRow(context, 'users', salesperson.id, { active: false });

    const { body } = await postAction(manager, prospect, 'reopen');

    assert.equal(body.owner_id, manager.id);
  });

  it('returns 403 for a salesperson', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    await markLost(salesperson, prospect);

    assert.equal((await postAction(salesperson, prospect, 'reopen')).status, 403);
  });
});

describe('GET /competitors', () => {
  it('lists each competitor once, the most frequent first', async () => {
    const salesperson = await createUser(context);
    for (const competitor of ['Kia', 'Toyota', 'toyota', 'Toyota']) {
      const input = { lost_reason: 'competitor', lost_competitor: competitor };
      await markLost(salesperson, await createProspect(salesperson), input);
    }

    const { body } = await salesperson.api.get('/competitors');

    assert.deepEqual(body.items, [{ name: 'Toyota' }, { name: 'Kia' }]);
  });
});
