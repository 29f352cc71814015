import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createColleague, createProspect, updateRow } from '../support/factories.js';
import { createQuoteFixture } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

describe('GET /quotes/:id', () => {
  it('reports a quote past valid_until as expired', async () => {
    const { salesperson, postQuote } = await createQuoteFixture(context);
    const { body: quote } = await postQuote();
    await updateRow(context, 'quotes', quote.id, { valid_until: '2020-01-01' });

    assert.equal((await salesperson.api.get(`/quotes/${quote.id}`)).body.state, 'expired');
  });

  for (const [role, suffix, expectedStatus] of [
    ['sales', '', 404],
    ['sales', '/pdf', 404],
    ['manager', '', 200],
  ]) {
    it(`returns ${expectedStatus} for /quotes/:id${suffix} to a ${role} colleague`, async () => {
      const { salesperson, postQuote } = await createQuoteFixture(context);
      const colleague = await createColleague(context, salesperson, { role });
      const { body: quote } = await postQuote();

      assert.equal(
        (await colleague.api.get(`/quotes/${quote.id}${suffix}`)).status,
        expectedStatus,
      );
    });
  }
});

describe('the state of a quote', () => {
  async function createWonQuote() {
    const { salesperson, prospect, postQuote } = await createQuoteFixture(context);
    const { body: quote } = await postQuote();
    await salesperson.api.post(`/prospects/${prospect.id}/mark-won`, { quote_id: quote.id });
    return { salesperson, quote };
  }

  it('is accepted once the prospect is won with it', async () => {
    const { salesperson, quote } = await createWonQuote();

    const { body } = await salesperson.api.get(`/quotes/${quote.id}`);

    assert.equal(body.state, 'accepted');
  });

  it('is valid again once the sale is voided', async () => {
    const { salesperson, quote } = await createWonQuote();
    const manager = await createColleague(context, salesperson, { role: 'manager' });
    await manager.api.post(`/prospects/${quote.prospect_id}/reopen`);

    const { body } = await salesperson.api.get(`/quotes/${quote.id}`);

    assert.equal(body.state, 'valid');
  });
});

describe('GET /quotes', () => {
  it("pages through one prospect's quotes, newest first", async () => {
    const { salesperson, prospect, postQuote } = await createQuoteFixture(context);
    await postQuote();
    await postQuote();
    await postQuote({ prospect_id: (await createProspect(salesperson)).id });
    const query = { prospect_id: prospect.id, limit: 1 };

    const { body: first } = await salesperson.api.get('/quotes', query);
    const { body: second } = await salesperson.api.get('/quotes', {
      ...query,
      cursor: first.next_cursor,
    });

    assert.deepEqual(
      [first.items[0].reference, second.items[0].reference, second.next_cursor],
      ['Q-1002', 'Q-1001', null],
    );
  });
});

describe('the quotes table', () => {
  it('lets not even a manager change a saved total', async () => {
    const { salesperson } = await createQuoteFixture(context);
    const manager = await createColleague(context, salesperson, { role: 'manager' });

    const update = manager.runTransaction((transaction) =>
      transaction.updateTable('quotes').set({ total: '1' }).execute(),
    );

    await assert.rejects(update, /permission denied/);
  });
});
