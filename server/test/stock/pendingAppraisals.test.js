import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { markLost } from '../support/pipelineFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createStockTeam, createTradeIn } from '../support/stockFactories.js';

const context = await setUpTestContext();

const listPendingAppraisals = async (user) =>
  (await user.api.get('/today')).body.pending_appraisals;

async function createPendingTradeIn() {
  const team = await createStockTeam(context);
  return { ...team, car: await createTradeIn(team.salesperson, team.prospect) };
}

describe("a salesperson's trade-in", () => {
  it("waits on the used-car staff's Today under the salesperson's name", async () => {
    const { appraiser, salesperson, car } = await createPendingTradeIn();

    const cars = await listPendingAppraisals(appraiser);

    assert.deepEqual(
      cars.map(({ id, trade_in_owner_name: name }) => [id, name]),
      [[car.id, salesperson.name]],
    );
  });

  it("is not on the salesperson's Today", async () => {
    const { salesperson } = await createPendingTradeIn();

    assert.equal(await listPendingAppraisals(salesperson), undefined);
  });

  it('leaves Today once it is appraised', async () => {
    const { appraiser, car } = await createPendingTradeIn();

    await appraiser.api.patch(`/used-cars/${car.id}`, { appraisal: '9000' });

    assert.deepEqual(await listPendingAppraisals(appraiser), []);
  });

  it('leaves Today when its prospect is lost', async () => {
    const { appraiser, salesperson, prospect } = await createPendingTradeIn();

    await markLost(salesperson, prospect);

    assert.deepEqual(await listPendingAppraisals(appraiser), []);
  });

  it('shows on its prospect with the offer', async () => {
    const { appraiser, salesperson, prospect, car } = await createPendingTradeIn();
    await appraiser.api.patch(`/used-cars/${car.id}`, {
      appraisal: '9000',
      trade_in_offer: '8500',
    });

    const { body } = await salesperson.api.get(`/prospects/${prospect.id}`);

    assert.equal(body.trade_ins[0].trade_in_offer, '8500.00');
  });
});
