import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProspect, postRecord, updateRow } from '../support/factories.js';
import { closeAsDuplicate, markLost } from '../support/pipelineFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  buildCarDetails,
  createReservedCar,
  createStockTeam,
  createUsedCar,
  fetchUsedCar,
  sellCarTo,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const postReservation = (user, car, prospect) =>
  user.api.post(`/used-cars/${car.id}/reserve`, { prospect_id: prospect.id });

const postRelease = (user, car) => user.api.post(`/used-cars/${car.id}/release`);

const IN_STOCK_TERMS = { status: 'in_stock', asking: '9950' };

const reopenProspect = (manager, prospect) =>
  postRecord(manager, `/prospects/${prospect.id}/reopen`, {});

const postRestock = (user, car, values) =>
  user.api.post(`/used-cars/${car.id}/restock`, buildCarDetails({ vin: car.vin, ...values }));

async function createSoldCar() {
  const deal = await createReservedCar(context);
  await sellCarTo(deal.salesperson, deal.car, deal.prospect);
  return deal;
}

describe('POST /used-cars/:id/reserve', () => {
  it('reserves a stock car for the prospect', async () => {
    const { car, prospect } = await createReservedCar(context);

    assert.deepEqual([car.status, car.reserved_prospect_id], ['reserved', prospect.id]);
  });

  it('accepts a repeat for the same prospect', async () => {
    const { salesperson, car, prospect } = await createReservedCar(context);

    assert.equal((await postReservation(salesperson, car, prospect)).status, 200);
  });

  it('gives the car to one of two simultaneous requests', async () => {
    const { appraiser, salesperson, colleague, prospect } = await createStockTeam(context);
    const car = await createUsedCar(appraiser);
    const otherProspect = await createProspect(colleague);

    const responses = await Promise.all([
      postReservation(salesperson, car, prospect),
      postReservation(colleague, car, otherProspect),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  for (const [status, expectedCode] of [
    ['appraised', 'car_not_in_stock'],
    ['reserved', 'car_reserved'],
    ['sold', 'car_sold'],
  ]) {
    it(`refuses a car with status ${status}`, async () => {
      const { appraiser, salesperson, prospect } = await createStockTeam(context);
      const car = await createUsedCar(appraiser, { status });

      assert.equal((await postReservation(salesperson, car, prospect)).body.code, expectedCode);
    });
  }

  it('refuses a closed prospect', async () => {
    const { appraiser, salesperson, prospect } = await createStockTeam(context);
    await updateRow(context, 'prospects', prospect.id, { status: 'won', closed_at: new Date() });

    const { body } = await postReservation(salesperson, await createUsedCar(appraiser), prospect);

    assert.equal(body.code, 'prospect_closed');
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { appraiser, colleague, prospect } = await createStockTeam(context);

    const response = await postReservation(colleague, await createUsedCar(appraiser), prospect);

    assert.equal(response.status, 404);
  });
});

describe('POST /used-cars/:id/release', () => {
  for (const member of ['salesperson', 'appraiser', 'manager']) {
    it(`lets the ${member} return the car to stock`, async () => {
      const team = await createReservedCar(context);

      assert.equal((await postRelease(team[member], team.car)).body.status, 'in_stock');
    });
  }

  it("returns 403 for a colleague's reservation", async () => {
    const { colleague, car } = await createReservedCar(context);

    assert.equal((await postRelease(colleague, car)).status, 403);
  });

  it('leaves a sold car sold', async () => {
    const { appraiser } = await createStockTeam(context);
    const car = await createUsedCar(appraiser, { status: 'sold' });

    assert.equal((await postRelease(appraiser, car)).body.status, 'sold');
  });
});

describe('a reservation', () => {
  it('follows its prospect to a new owner', async () => {
    const { colleague, car, prospect } = await createReservedCar(context);

    await updateRow(context, 'prospects', prospect.id, { owner_id: colleague.id });

    assert.equal((await fetchUsedCar(colleague, car)).reserved_owner_id, colleague.id);
  });

  it('moves from a duplicate to the prospect that is kept', async () => {
    const { manager, colleague, car, prospect } = await createReservedCar(context);
    const keptProspect = await createProspect(colleague, { phone: prospect.phone });

    await closeAsDuplicate(manager, prospect, keptProspect);

    assert.equal((await fetchUsedCar(colleague, car)).reserved_prospect_id, keptProspect.id);
  });
});

describe('closing a prospect', () => {
  it('sells the car that it is won with', async () => {
    const { salesperson, car } = await createSoldCar();

    assert.equal((await fetchUsedCar(salesperson, car)).status, 'sold');
  });

  it('sells a car once when two prospects are won with it simultaneously', async () => {
    const { appraiser, manager, salesperson, colleague, prospect } = await createStockTeam(context);
    const car = await createUsedCar(appraiser);
    const otherProspect = await createProspect(colleague);

    await Promise.allSettled([
      sellCarTo(salesperson, car, prospect),
      sellCarTo(colleague, car, otherProspect),
    ]);

    assert.equal((await fetchUsedCar(manager, car)).sales.length, 1);
  });

  it('releases its reserved car when it is lost', async () => {
    const { salesperson, car, prospect } = await createReservedCar(context);

    await markLost(salesperson, prospect);

    assert.equal((await fetchUsedCar(salesperson, car)).status, 'in_stock');
  });

  it('releases its reserved car when it is won with another', async () => {
    const { appraiser, salesperson, car, prospect } = await createReservedCar(context);

    await sellCarTo(salesperson, await createUsedCar(appraiser), prospect);

    assert.equal((await fetchUsedCar(salesperson, car)).status, 'in_stock');
  });
});

describe('reopening a prospect', () => {
  it("releases the car when the sale is the car's latest", async () => {
    const { manager, car, prospect } = await createSoldCar();

    await reopenProspect(manager, prospect);

    assert.equal((await fetchUsedCar(manager, car)).status, 'in_stock');
  });

  it('prices the released car at the sale amount when its asking price was cleared', async () => {
    const { manager, car, prospect } = await createSoldCar();
    await manager.api.patch(`/used-cars/${car.id}`, { asking: null });

    await reopenProspect(manager, prospect);

    assert.equal((await fetchUsedCar(manager, car)).asking, '14950.00');
  });

  it('leaves the car sold when it has been restocked and sold again', async () => {
    const { manager, car, prospect } = await createSoldCar();
    await postRestock(manager, car, IN_STOCK_TERMS);
    await sellCarTo(manager, car, await createProspect(manager));

    await reopenProspect(manager, prospect);

    assert.equal((await fetchUsedCar(manager, car)).status, 'sold');
  });
});

describe('POST /used-cars/:id/restock', () => {
  it('keeps the record and its old sale', async () => {
    const { manager, car } = await createSoldCar();

    const { body } = await postRestock(manager, car, IN_STOCK_TERMS);

    assert.deepEqual([body.id, body.status, body.sales.length], [car.id, 'in_stock', 1]);
  });

  it('restarts the days since arrival', async () => {
    const { manager, car } = await createSoldCar();

    const { body } = await postRestock(manager, car, IN_STOCK_TERMS);

    assert.ok(body.arrived_at > car.arrived_at);
  });

  it("brings a car back as a salesperson's trade-in, without its old prices", async () => {
    const { colleague, car } = await createSoldCar();
    const prospect = await createProspect(colleague);

    const { body } = await postRestock(colleague, car, { trade_in_prospect_id: prospect.id });

    assert.deepEqual([body.is_awaiting_appraisal, body.asking], [true, null]);
  });

  it("does not show a salesperson a colleague's earlier buyer", async () => {
    const { colleague, car } = await createSoldCar();
    const prospect = await createProspect(colleague);

    const { body } = await postRestock(colleague, car, { trade_in_prospect_id: prospect.id });

    assert.deepEqual(body.sales, []);
  });

  it('returns 403 when a salesperson puts the car in stock', async () => {
    const { salesperson, car } = await createSoldCar();

    assert.equal((await postRestock(salesperson, car, IN_STOCK_TERMS)).status, 403);
  });

  it('refuses to change the VIN', async () => {
    const { manager, car } = await createSoldCar();

    const { body } = await postRestock(manager, car, { vin: 'WVWZZZAUZKW123456' });

    assert.deepEqual(body.field_errors, { vin: 'vin_mismatch' });
  });

  it('returns 409 for a car that is not sold', async () => {
    const { manager, car } = await createReservedCar(context);

    assert.equal((await postRestock(manager, car, IN_STOCK_TERMS)).body.code, 'car_not_sold');
  });
});
