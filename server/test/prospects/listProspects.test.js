import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createColleague, createProspect, createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

async function listNames(user, query) {
  const { body } = await user.api.get('/prospects', query);
  return body.items.map(({ name }) => name);
}

describe('GET /prospects', () => {
  it("omits a colleague's prospects", async () => {
    const salesperson = await createUser(context);
    await createProspect(salesperson, { name: 'Own' });
    await createProspect(await createColleague(context, salesperson), { name: 'Other' });

    assert.deepEqual(await listNames(salesperson), ['Own']);
  });

  it('filters by source', async () => {
    const salesperson = await createUser(context);
    await createProspect(salesperson, { name: 'Web lead', source: 'web' });
    await createProspect(salesperson, { name: 'Walk-in' });

    assert.deepEqual(await listNames(salesperson, { source: 'web' }), ['Web lead']);
  });

  it('counts every status while filtering by one', async () => {
    const salesperson = await createUser(context);
    await createProspect(salesperson);
    const quoted = await createProspect(salesperson);
    await updateRow(context, 'prospects', quoted.id, { status: 'quoted' });

    const { body } = await salesperson.api.get('/prospects', { status: 'quoted' });

    assert.equal(body.items.length, 1);
    assert.deepEqual(body.status_counts, { new: 1, quoted: 1 });
  });

  it('pages through prospects with equal created_at without loss or repeat', async () => {
    const salesperson = await createUser(context);
    for (const name of ['A', 'B', 'C']) {
      const { id } = await createProspect(salesperson, { name });
      await updateRow(context, 'prospects', id, { created_at: '2026-05-01T10:00:00Z' });
    }

    const { body } = await salesperson.api.get('/prospects', { limit: 2 });
    const remainingNames = await listNames(salesperson, { cursor: body.next_cursor });

    const names = [...body.items.map(({ name }) => name), ...remainingNames];
    assert.deepEqual(names.sort(), ['A', 'B', 'C']);
  });

  it('returns 422 for a malformed cursor', async () => {
    const salesperson = await createUser(context);

    const { body } = await salesperson.api.get('/prospects', { cursor: 'malformed' });

    assert.deepEqual(body.field_errors, { cursor: 'invalid' });
  });
});

describe('GET /prospects?search_text', () => {
  const SEARCH_CASES = [
    ['veronique', { name: 'Véronique Martin' }],
    ['sorensen', { name: 'Mette Sørensen' }],
    ['obrien', { name: 'Seán O’Brien' }],
    ["o'brien", { name: 'Seán O’Brien' }],
    ['dvorak luk', { name: 'Łukasz Dvořák' }],
    ['Παπαδόπουλος', { name: 'ΝΙΚΟΣ ΠΑΠΑΔΟΠΟΥΛΟΣ' }],
    ['андрей', { name: 'Андрей Иванов' }],
    ['伟', { name: '王伟' }],
    ['PRIYA@EXAMPLE', { name: 'P. Raman', email: 'priya@example.com' }],
    ['085 012', { name: 'Priya Raman', phone: '+353850123456' }],
    ['+353 85', { name: 'Priya Raman', phone: '085 012 3456' }],
    ['00353 (0)85-012', { name: 'Priya Raman', phone: '085 012 3456' }],
    ['%', { name: '100% Couriers' }],
    ['_', { name: 'van_hire' }],
  ];

  for (const [searchText, values] of SEARCH_CASES) {
    it(`finds only ${values.name} for "${searchText}"`, async () => {
      const salesperson = await createUser(context);
      await createProspect(salesperson, values);
      await createProspect(salesperson, { name: 'Tom Whitaker', phone: '087 999 8888' });

      assert.deepEqual(await listNames(salesperson, { search_text: searchText }), [values.name]);
    });
  }
});
