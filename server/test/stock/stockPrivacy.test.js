import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { insertUsedCar, updateUsedCars } from '../../src/modules/stock/usedCarQueries.js';
import { createProspect, createRegion, createUser } from '../support/factories.js';
import { createQuote } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  buildCarDetails,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  fetchUsedCar,
  reserveUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const APPRAISAL = '11111.11';
const OFFER = '10555.55';

/** Creates a stock car that was a trade-in of the salesperson's prospect. */
async function createStockedTradeIn() {
  const team = await createStockTeam(context);
  const car = await createUsedCar(team.manager, {
    appraisal: APPRAISAL,
    trade_in_prospect_id: team.prospect.id,
    trade_in_offer: OFFER,
  });
  return { ...team, car };
}

/** Returns, as one JSON text, every response through which `user` can read `car`. */
async function collectResponses(user, car, prospect) {
  const ownProspect = await createProspect(user, { name: 'Own customer' });
  const responses = await Promise.all([
    user.api.get('/used-cars'),
    user.api.get(`/used-cars/${car.id}`),
    user.api.get(`/prospects/${prospect.id}`),
    user.api.get('/today'),
    user.api.post(
      '/used-cars',
      buildCarDetails({ vin: car.vin, trade_in_prospect_id: ownProspect.id }),
    ),
    user.api.patch(`/used-cars/${car.id}`, {
      trade_in_offer: '1',
      previous_values: { trade_in_offer: '2' },
    }),
  ]);
  // A 404 only repeats the id that was asked for.
  return JSON.stringify(responses.filter(({ status }) => status !== 404).map(({ body }) => body));
}

const runQuery = async (user, query) =>
  (await user.runTransaction((transaction) => query.execute(transaction))).rows;

const readAppraisal = async (user, car) =>
  (await runQuery(user, sql`SELECT get_used_car_appraisal(${car.id}) AS appraisal`))[0].appraisal;

const readOffer = async (user, car) =>
  (await runQuery(user, sql`SELECT get_trade_in_offer(${car.id}) AS offer`))[0].offer;

const updateCar = (user, car, values) =>
  user.runTransaction((transaction) => updateUsedCars(transaction, { id: car.id }, values));

describe('an appraisal', () => {
  it("is in no response to the trade-in's salesperson", async () => {
    const { salesperson, car, prospect } = await createStockedTradeIn();

    const text = await collectResponses(salesperson, car, prospect);

    assert.deepEqual([text.includes(OFFER), text.includes(APPRAISAL)], [true, false]);
  });

  it('is not in a quote for the car', async () => {
    const { colleague, car } = await createStockedTradeIn();

    const quote = await createQuote(colleague, await createProspect(colleague), {
      used_car_id: car.id,
    });

    assert.ok(!JSON.stringify(quote).includes(APPRAISAL));
  });

  it('is returned to used-car staff, the manager and a director', async () => {
    const { appraiser, manager, car } = await createStockedTradeIn();
    const director = await createUser(context, { role: 'director' });

    for (const user of [appraiser, manager, director]) {
      assert.equal((await fetchUsedCar(user, car)).appraisal, APPRAISAL);
    }
  });
});

describe("a colleague's deal", () => {
  for (const member of ['colleague', 'appraiser']) {
    it(`shows the ${member} neither the customer's name nor id`, async () => {
      const { car, prospect, ...team } = await createStockedTradeIn();
      await reserveUsedCar(team.salesperson, car, prospect);

      const text = await collectResponses(team[member], car, prospect);

      assert.deepEqual([text.includes(prospect.name), text.includes(prospect.id)], [false, false]);
    });
  }

  it('shows a salesperson no offer', async () => {
    const { colleague, car, prospect } = await createStockedTradeIn();

    assert.ok(!(await collectResponses(colleague, car, prospect)).includes(OFFER));
  });

  it('names the colleague', async () => {
    const { salesperson, colleague, car } = await createStockedTradeIn();

    assert.equal((await fetchUsedCar(colleague, car)).trade_in_owner_name, salesperson.name);
  });
});

describe('the database', () => {
  for (const column of ['appraisal', 'trade_in_offer']) {
    it(`denies a salesperson the ${column} column`, async () => {
      const query = sql`SELECT ${sql.ref(column)} FROM used_cars`;

      await assert.rejects(runQuery(await createUser(context), query), /permission denied/);
    });
  }

  it("returns no offer to a salesperson for a colleague's trade-in", async () => {
    const { colleague, car } = await createStockedTradeIn();

    assert.equal(await readOffer(colleague, car), null);
  });

  it("returns no offer to another dealer's manager", async () => {
    const { car } = await createStockedTradeIn();

    assert.equal(await readOffer(await createUser(context, { role: 'manager' }), car), null);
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
