import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createOption } from '../support/catalogueFactories.js';
import { createProspect, updateRow } from '../support/factories.js';
import { createQuoteFixture } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

/** Quotes a model at 20,000 and then raises its price to 21,000. */
async function createRepricedQuote({ validUntil = '2099-01-01' } = {}) {
  const fixture = await createQuoteFixture(context);
  const { body: quote } = await fixture.postQuote();
  await updateRow(context, 'quotes', quote.id, { valid_until: validUntil });
  await updateRow(context, 'models', fixture.model.id, { base_price: '21000' });
  const postRevision = (values) => fixture.postQuote({ supersedes_id: quote.id, ...values });
  return { ...fixture, quote, postRevision };
}

describe('POST /quotes with supersedes_id', () => {
  it('keeps the prices and expiry of a valid quote for the same car', async () => {
    const { postRevision } = await createRepricedQuote();

    const { body } = await postRevision({ dealer_discount: '500' });

    assert.deepEqual(
      [body.total, body.balance, body.valid_until],
      ['20000.00', '19500.00', '2099-01-01'],
    );
  });

  it('honours a valid quote whose model was deactivated', async () => {
    const { model, postRevision } = await createRepricedQuote();
    await updateRow(context, 'models', model.id, { active: false });

    assert.equal((await postRevision()).body.total, '20000.00');
  });

  it("uses today's prices when the car changes", async () => {
    const { model, postRevision } = await createRepricedQuote();
    const option = await createOption(context, model, { price: '1000' });

    assert.equal((await postRevision({ option_ids: [option.id] })).body.total, '22000.00');
  });

  it("uses today's prices when the quote has expired", async () => {
    const { postRevision } = await createRepricedQuote({ validUntil: '2020-01-01' });

    assert.equal((await postRevision()).body.total, '21000.00');
  });

  it('marks the revised quote as superseded', async () => {
    const { salesperson, quote, postRevision } = await createRepricedQuote();
    await postRevision();

    const { body } = await salesperson.api.get(`/quotes/${quote.id}`);

    assert.deepEqual([body.state, body.superseded_by_reference], ['superseded', 'Q-1002']);
  });

  it('accepts only one of two simultaneous revisions', async () => {
    const { postRevision } = await createRepricedQuote();

    const responses = await Promise.all([postRevision(), postRevision()]);

    assert.deepEqual(responses.map(({ body }) => body.code ?? body.reference).sort(), [
      'Q-1002',
      'quote_superseded',
    ]);
  });

  it("refuses to carry a quote's prices to another prospect", async () => {
    const { salesperson, postRevision } = await createRepricedQuote();
    const otherProspect = await createProspect(salesperson);

    const { body } = await postRevision({ prospect_id: otherProspect.id });

    assert.deepEqual(body.field_errors, { supersedes_id: 'unknown_record' });
  });
});
