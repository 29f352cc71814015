import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { moveProspectCars } from '../../src/modules/stock/stockSaleService.js';
import { createProspect, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  createStockTeam,
  createUsedCar,
  fetchUsedCar,
  reserveUsedCar,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

const postReservation = (user, car, prospect) =>
  user.api.post(`/used-cars/${car.id}/reserve`, { prospect_id: prospect.id });

const postRelease = (user, car) => user.api.post(`/used-cars/${car.id}/release`);

async function createReservation() {
  const team = await createStockTeam(context);
  const car = await createUsedCar(team.appraiser);
  return { ...team, car: await reserveUsedCar(team.salesperson, car, team.prospect) };
}

describe('POST /used-cars/:id/reserve', () => {
  it('reserves a stock car for the prospect', async () => {
    const { car, prospect } = await createReservation();

    assert.deepEqual([car.status, car.reserved_prospect_id], ['reserved', prospect.id]);
  });

  it('accepts a repeat for the same prospect', async () => {
    const { salesperson, car, prospect } = await createReservation();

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
      const team = await createReservation();

      assert.equal((await postRelease(team[member], team.car)).body.status, 'in_stock');
    });
  }

  it("returns 403 for a colleague's reservation", async () => {
    const { colleague, car } = await createReservation();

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
    const { colleague, car, prospect } = await createReservation();

    await updateRow(context, 'prospects', prospect.id, { owner_id: colleague.id });

    assert.equal((await fetchUsedCar(colleague, car)).reserved_owner_id, colleague.id);
  });

  it('moves from a duplicate to the prospect that is kept', async () => {
    const { manager, colleague, car, prospect } = await createReservation();
    const keptProspect = await createProspect(colleague);

    await manager.runTransaction((transaction) =>
      moveProspectCars(transaction, { fromProspectId: prospect.id, toProspectId: keptProspect.id }),
    );

    assert.equal((await fetchUsedCar(colleague, car)).reserved_prospect_id, keptProspect.id);
  });
});
