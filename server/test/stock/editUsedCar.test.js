import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProspect, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  createStockTeam,
  createTradeIn,
  createUsedCar,
  reserveUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

const patchCar = (user, car, body) => user.api.patch(`/used-cars/${car.id}`, body);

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
