import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { buildLoggerOptions } from '../../src/loggerOptions.js';
import { createApiClient } from '../support/createApiClient.js';
import { createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext({
  MINIMUM_APP_VERSION: '1.10.0',
  TRUSTED_PROXIES: '192.0.2.0/24',
  REQUESTS_PER_MINUTE: 5,
});
const publicApi = createApiClient(context.server);

const getWithVersion = (api, url, version) =>
  api.sendRequest({ method: 'GET', url, headers: { 'x-app-version': version } });

async function getRemainingRequestCount({ remoteAddress, forwardedFor }) {
  const { headers } = await publicApi.sendRequest({
    url: '/app-version',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return Number(headers['x-ratelimit-remaining']);
}

describe('the minimum app version', () => {
  for (const [version, expectedStatus] of [
    ['1.9.0', 426],
    ['1.10.0', 200],
    ['unknown', 200],
  ]) {
    it(`answers x-app-version ${version} with ${expectedStatus}`, async () => {
      const user = await createUser(context);

      const response = await getWithVersion(user.api, '/me', version);

      assert.equal(response.status, expectedStatus);
    });
  }

  it('is checked before the access token', async () => {
    const response = await getWithVersion(publicApi, '/me', '1.9.0');

    assert.equal(response.status, 426);
  });

  it('is stated to an app that is too old', async () => {
    const { body } = await getWithVersion(publicApi, '/app-version', '1.9.0');

    assert.equal(body.minimum_version, '1.10.0');
  });
});

describe('x-forwarded-for', () => {
  it('identifies the client when it comes from a trusted proxy', async () => {
    const remoteAddress = '192.0.2.1';
    await getRemainingRequestCount({ remoteAddress, forwardedFor: '203.0.113.1' });

    const remainingCount = await getRemainingRequestCount({
      remoteAddress,
      forwardedFor: '203.0.113.2',
    });

    assert.equal(remainingCount, 4);
  });

  it('is ignored from any other address', async () => {
    const remoteAddress = '198.51.100.1';
    await getRemainingRequestCount({ remoteAddress, forwardedFor: '203.0.113.3' });

    const remainingCount = await getRemainingRequestCount({
      remoteAddress,
      forwardedFor: '203.0.113.4',
    });

    assert.equal(remainingCount, 3);
  });
});

describe('a response', () => {
  it('carries HSTS for a year', async () => {
    const { headers } = await publicApi.get('/health');

    assert.match(headers['strict-transport-security'], /max-age=31536000/);
  });
});

describe('a logged database error', () => {
  it('omits the offending value', async () => {
    const error = await sql`SELECT ${'Priya Raman'}::uuid`
      .execute(context.database)
      .catch((reason) => reason);

    const loggedError = buildLoggerOptions(context.config).serializers.err(error);

    assert.equal(loggedError.code, '22P02');
    assert.doesNotMatch(JSON.stringify(loggedError), /Priya/);
  });
});
