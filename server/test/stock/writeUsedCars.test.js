import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import times from 'lodash/times.js';
import { createProspect, createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  buildCarDetails,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  reserveUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const createAppraiser = () => createUser(context, { role: 'used_sales' });
const postCar = (user, values) => user.api.post('/used-cars', buildCarDetails(values));

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

const patchCar = (user, car, body) => user.api.patch(`/used-cars/${car.id}`, body);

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

describe('PATCH /used-cars/:id', () => {
  it('leaves fields that the request omits unchanged', async () => {
    const { appraiser } = await createStockTeam(context);
    const car = await createUsedCar(appraiser);

    const { body } = await patchCar(appraiser, car, { asking: '13,950' });

    assert.deepEqual(body, { ...car, asking: '13950.00' });
  });

  it('returns 409 when previous_values is stale', async () => {
    const { appraiser, manager } = await createStockTeam(context);
    const car = await createUsedCar(appraiser);
    await patchCar(manager, car, { asking: '13000' });

    const { body } = await patchCar(appraiser, car, {
      asking: '14000',
      previous_values: { asking: car.asking },
    });

    assert.equal(body.code, 'edit_conflict');
  });

  it("returns 409 for another car's VIN", async () => {
    const { appraiser } = await createStockTeam(context);
    const [car, otherCar] = [await createUsedCar(appraiser), await createUsedCar(appraiser)];

    const { body } = await patchCar(appraiser, car, { vin: otherCar.vin });

    assert.deepEqual([body.code, body.record.id], ['duplicate_vin', otherCar.id]);
  });

  it('refuses to remove the asking price of a car in stock', async () => {
    const { appraiser } = await createStockTeam(context);

    const { body } = await patchCar(appraiser, await createUsedCar(appraiser), { asking: null });

    assert.deepEqual(body.field_errors, { asking: 'required_for_stock' });
  });

  it('sets arrived_at when an appraised car goes into stock', async () => {
    const { appraiser } = await createStockTeam(context);
    const car = await createUsedCar(appraiser, { status: 'appraised' });
    await updateRow(context, 'used_cars', car.id, { arrived_at: PAST_INSTANT });

    const { body } = await patchCar(appraiser, car, { status: 'in_stock' });

    assert.ok(body.arrived_at > PAST_INSTANT);
  });

  it('ends the reservation when the status leaves reserved', async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    const car = await reserveUsedCar(salesperson, await createUsedCar(appraiser), prospect);

    const { body } = await patchCar(appraiser, car, { status: 'in_stock' });

    assert.equal(body.reserved_owner_id, null);
  });

  it("keeps a colleague's customer linked through an appraisal", async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    const car = await createTradeIn(salesperson, prospect);

    const { body } = await patchCar(appraiser, car, { appraisal: '9000', trade_in_offer: '8500' });

    assert.deepEqual([body.trade_in_owner_id, body.trade_in_offer], [salesperson.id, '8500.00']);
  });

  it('removes the offer when the customer is unlinked', async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    const car = await createTradeIn(salesperson, prospect, { trade_in_offer: '8500' });

    const { body } = await patchCar(appraiser, car, { trade_in_prospect_id: null });

    assert.deepEqual([body.trade_in_owner_id, body.trade_in_offer], [null, null]);
  });

  it("returns 404 for another dealer's car", async () => {
    const car = await createUsedCar((await createStockTeam(context)).appraiser);
    const { manager } = await createStockTeam(context);

    const response = await patchCar(manager, car, { asking: '1' });

    assert.equal(response.status, 404);
  });
});

describe('PATCH /used-cars/:id by a salesperson', () => {
  for (const changes of [{ asking: '1' }, { appraisal: '1' }, { status: 'sold' }, { year: 2020 }]) {
    it(`returns 403 for a stock car's ${Object.keys(changes)}`, async () => {
      const { appraiser, salesperson } = await createStockTeam(context);

      const response = await patchCar(salesperson, await createUsedCar(appraiser), changes);

      assert.equal(response.status, 403);
    });
  }

  it('links a car to their prospect as a trade-in', async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    const car = await createUsedCar(appraiser, { status: 'appraised' });

    const { body } = await patchCar(salesperson, car, { trade_in_prospect_id: prospect.id });

    assert.equal(body.trade_in_prospect_name, prospect.name);
  });

  it("returns 403 for relinking a colleague's trade-in", async () => {
    const { colleague, salesperson, prospect } = await createStockTeam(context);
    const car = await createTradeIn(colleague, await createProspect(colleague));

    const response = await patchCar(salesperson, car, { trade_in_prospect_id: prospect.id });

    assert.equal(response.status, 403);
  });

  it('corrects their trade-in before its appraisal', async () => {
    const { salesperson, prospect } = await createStockTeam(context);
    const car = await createTradeIn(salesperson, prospect);

    const { body } = await patchCar(salesperson, car, { mileage_km: 71000 });

    assert.equal(body.mileage_km, 71000);
  });

  it('returns 403 for correcting their trade-in after its appraisal', async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    const car = await createTradeIn(salesperson, prospect);
    await patchCar(appraiser, car, { appraisal: '9000' });

    const response = await patchCar(salesperson, car, { mileage_km: 171000 });

    assert.equal(response.status, 403);
  });
});
