import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

it('forbids an HTTP cache to store customer records', async () => {
  const salesperson = await createUser(context);

  const { headers } = await salesperson.api.get('/prospects');

  assert.equal(headers['cache-control'], 'no-store');
});
