import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProspect, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import {
  createStockTeam,
  createUsedCar,
  reserveUsedCar,
  sellCarTo,
} from '../support/stockFactories.js';

const context = await setUpTestContext();

async function createUsedCarFixture() {
  const team = await createStockTeam(context);
  const car = await createUsedCar(team.appraiser, { asking: '14950', appraisal: '12345.67' });
  const postQuote = (values) =>
    team.salesperson.api.post('/quotes', {
      prospect_id: team.prospect.id,
      used_car_id: car.id,
      ...values,
    });
  return { ...team, car, postQuote };
}

describe('POST /quotes with used_car_id', () => {
  it('quotes the car at its asking price', async () => {
    const { postQuote } = await createUsedCarFixture();

    const { body } = await postQuote();

    assert.deepEqual([body.title, body.total], ['2019 Volkswagen Golf', '14950.00']);
  });

  it('does not reveal the appraisal', async () => {
    const { postQuote } = await createUsedCarFixture();

    assert.doesNotMatch(JSON.stringify((await postQuote()).body), /12345\.67/);
  });

  it('returns 409 when the car is reserved for someone else', async () => {
    const { colleague, car, postQuote } = await createUsedCarFixture();
    await reserveUsedCar(colleague, car, await createProspect(colleague));

    const { status, body } = await postQuote();

    assert.deepEqual([status, body.code], [409, 'car_reserved']);
  });

  it('keeps the quoted price in a revision after the asking price changes', async () => {
    const { car, postQuote } = await createUsedCarFixture();
    const { body: quote } = await postQuote();
    await updateRow(context, 'used_cars', car.id, { asking: '15950' });

    assert.equal((await postQuote({ supersedes_id: quote.id })).body.total, '14950.00');
  });

  it('refuses a revision once the car is sold', async () => {
    const { colleague, car, postQuote } = await createUsedCarFixture();
    const { body: quote } = await postQuote();
    await sellCarTo(colleague, car, await createProspect(colleague));

    assert.equal((await postQuote({ supersedes_id: quote.id })).body.code, 'car_sold');
  });
});
