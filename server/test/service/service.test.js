import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../support/createApiClient.js';
import { createColleague, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const REQUESTS_PER_MINUTE = 5;

const context = await setUpTestContext({ REQUESTS_PER_MINUTE });
const publicApi = createApiClient(context.server);

const exhaustRateLimit = (user) =>
  Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => user.api.get('/me')));

describe('service routes', () => {
  it('report health without an access token', async () => {
    const { body } = await publicApi.get('/health');

    assert.equal(body.status, 'ok');
  });

  it('describe request bodies in the OpenAPI document', async () => {
    const { body } = await publicApi.get('/openapi.json');

    const { schema } = body.paths['/prospects'].post.requestBody.content['application/json'];
    assert.deepEqual(schema.required, ['name']);
  });
});

describe('request limits', () => {
  it('answer malformed JSON with 422', async () => {
    const user = await createUser(context);

    const response = await user.api.sendRequest({
      method: 'POST',
      url: '/prospects',
      headers: { 'content-type': 'application/json' },
      body: '{',
    });

    assert.equal(response.status, 422);
  });

  it('answer an oversized body with 413', async () => {
    const user = await createUser(context);

    const response = await user.api.post('/prospects', { name: 'x'.repeat(300_000) });

    assert.equal(response.status, 413);
  });

  it('answer a session past its rate limit with 429', async () => {
    const user = await createUser(context);
    await exhaustRateLimit(user);

    const response = await user.api.get('/me');

    assert.equal(response.status, 429);
  });

  it('count each session at one address separately', async () => {
    const user = await createUser(context);
    const colleague = await createColleague(context, user);
    await exhaustRateLimit(user);

    const response = await colleague.api.get('/me');

    assert.equal(response.status, 200);
  });
});
