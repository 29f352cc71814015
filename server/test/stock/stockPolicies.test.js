import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { insertUsedCar, updateUsedCars } from '../../src/modules/stock/usedCarQueries.js';
import { createRegion, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  buildCarDetails,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  reserveUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const runQuery = async (user, query) =>
  (await user.runTransaction((transaction) => query.execute(transaction))).rows;

const readAppraisal = async (user, car) =>
  (await runQuery(user, sql`SELECT get_used_car_appraisal(${car.id}) AS appraisal`))[0].appraisal;

const updateCar = (user, car, values) =>
  user.runTransaction((transaction) => updateUsedCars(transaction, { id: car.id }, values));

describe('the database', () => {
  it('denies a salesperson the appraisal column', async () => {
    const query = runQuery(await createUser(context), sql`SELECT appraisal FROM used_cars`);

    await assert.rejects(query, /permission denied/);
  });

  it('returns no appraisal to a salesperson', async () => {
    const { appraiser, salesperson } = await createStockTeam(context);

    assert.equal(await readAppraisal(salesperson, await createUsedCar(appraiser)), null);
  });

  it("returns no appraisal to another dealer's manager", async () => {
    const car = await createUsedCar(await createUser(context, { role: 'used_sales' }));

    assert.equal(await readAppraisal(await createUser(context, { role: 'manager' }), car), null);
  });

  it("returns no appraisal to another region's director", async () => {
    const car = await createUsedCar(await createUser(context, { role: 'used_sales' }));
    const region = await createRegion(context);
    const director = await createUser(context, { role: 'director', org_id: region.id });

    assert.equal(await readAppraisal(director, car), null);
  });

  for (const values of [{ asking: '1' }, { appraisal: '1' }, { mileage_km: 1 }]) {
    it(`denies a salesperson's update of ${Object.keys(values)}`, async () => {
      const { appraiser, salesperson } = await createStockTeam(context);
      const car = await createUsedCar(appraiser);

      await assert.rejects(updateCar(salesperson, car, values), /permission denied/);
    });
  }

  it("denies a salesperson's insert of a car that is not their trade-in", async () => {
    const salesperson = await createUser(context);
    const values = buildCarDetails({ dealer_id: salesperson.org_id, created_by: salesperson.id });

    const insert = salesperson.runTransaction((transaction) => insertUsedCar(transaction, values));

    await assert.rejects(insert, /permission denied/);
  });

  it("denies releasing a colleague's reservation", async () => {
    const { appraiser, salesperson, colleague, prospect } = await createStockTeam(context);
    const car = await reserveUsedCar(salesperson, await createUsedCar(appraiser), prospect);

    const update = updateCar(colleague, car, { status: 'in_stock', reserved_prospect_id: null });

    await assert.rejects(update, /permission denied/);
  });

  it("denies changing the offer on a colleague's trade-in", async () => {
    const { salesperson, colleague, prospect } = await createStockTeam(context);
    const car = await createTradeIn(salesperson, prospect);

    await assert.rejects(updateCar(colleague, car, { trade_in_offer: '1' }), /permission denied/);
  });

  it('denies linking a prospect that the user cannot see', async () => {
    const { appraiser, prospect } = await createStockTeam(context);
    const car = await createUsedCar(appraiser);

    const update = updateCar(appraiser, car, { trade_in_prospect_id: prospect.id });

    await assert.rejects(update, /linked_prospects_are_visible/);
  });
});
