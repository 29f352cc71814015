import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import times from 'lodash/times.js';
import { createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  buildCarDetails,
  createStockTeam,
  createTradeIn,
  createUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const createAppraiser = () => createUser(context, { role: 'used_sales' });
const postCar = (user, values) => user.api.post('/used-cars', buildCarDetails(values));

describe('POST /used-cars', () => {
  it('stores the VIN in upper case without spaces', async () => {
    const car = await createUsedCar(await createAppraiser(), { vin: 'wvw zzzauz kw123456' });

    assert.equal(car.vin, 'WVWZZZAUZKW123456');
  });

  it('returns 409 with the stored car for a duplicate VIN', async () => {
    const appraiser = await createAppraiser();
    const car = await createUsedCar(appraiser);

    const { status, body } = await postCar(appraiser, { vin: car.vin.toLowerCase() });

    assert.deepEqual([status, body.code, body.record.id], [409, 'duplicate_vin', car.id]);
  });

  it('creates one car from simultaneous requests with one VIN', async () => {
    const appraiser = await createAppraiser();
    const { vin } = buildCarDetails();

    const responses = await Promise.all(times(8, () => postCar(appraiser, { vin })));

    assert.equal(responses.filter(({ body }) => body.code === 'duplicate_vin').length, 7);
  });

  it('accepts a VIN that another dealer has', async () => {
    const car = await createUsedCar(await createAppraiser());

    const response = await postCar(await createAppraiser(), { vin: car.vin });

    assert.equal(response.status, 201);
  });

  it('returns 200 with the stored car when a create is repeated', async () => {
    const appraiser = await createAppraiser();
    const car = await createUsedCar(appraiser, { id: randomUUID() });

    const { status, body } = await postCar(appraiser, { id: car.id, vin: car.vin });

    assert.deepEqual([status, body], [200, car]);
  });

  it('requires an asking price for a car in stock', async () => {
    const { body } = await postCar(await createAppraiser(), { status: 'in_stock' });

    assert.deepEqual(body.field_errors, { asking: 'required_for_stock' });
  });

  it('refuses an offer without a customer', async () => {
    const { body } = await postCar(await createAppraiser(), { trade_in_offer: '9000' });

    assert.deepEqual(body.field_errors, { trade_in_offer: 'requires_trade_in' });
  });

  it('returns 403 for a director', async () => {
    const response = await postCar(await createUser(context, { role: 'director' }));

    assert.equal(response.status, 403);
  });
});

describe('POST /used-cars by a salesperson', () => {
  it('records a trade-in that awaits its appraisal', async () => {
    const { salesperson, prospect } = await createStockTeam(context);

    const car = await createTradeIn(salesperson, prospect);

    assert.deepEqual([car.trade_in_prospect_id, car.is_awaiting_appraisal], [prospect.id, true]);
  });

  it('returns 403 for a car that is not a trade-in', async () => {
    const response = await postCar(await createUser(context));

    assert.equal(response.status, 403);
  });

  for (const values of [{ appraisal: '0' }, { asking: '9000' }, { status: 'sold' }]) {
    it(`returns 403 for a trade-in with ${Object.keys(values)}`, async () => {
      const { salesperson, prospect } = await createStockTeam(context);

      const response = await postCar(salesperson, { trade_in_prospect_id: prospect.id, ...values });

      assert.equal(response.status, 403);
    });
  }

  it("returns 404 for a colleague's prospect", async () => {
    const { colleague, prospect } = await createStockTeam(context);

    const response = await postCar(colleague, { trade_in_prospect_id: prospect.id });

    assert.equal(response.status, 404);
  });

  it('returns 410 for an erased prospect', async () => {
    const { salesperson, prospect } = await createStockTeam(context);
    await updateRow(context, 'prospects', prospect.id, { erased_at: new Date() });

    const response = await postCar(salesperson, { trade_in_prospect_id: prospect.id });

    assert.equal(response.status, 410);
  });
});
