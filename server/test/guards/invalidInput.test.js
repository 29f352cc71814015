import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { hasPermission } from '@showlane/domain/accounts/permissions';
import { PostgresDriver } from 'kysely';
import { listRoutes } from '../support/listRoutes.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createRecordSet } from './support/recordSets.js';
import { listBoundaryRequests, listInvalidRequests } from './support/requestVariants.js';
import { buildExamples, listRouteExamples, sendExample } from './support/routeExamples.js';

const context = await setUpTestContext({ REQUESTS_PER_MINUTE: '100000' });
const routes = await listRoutes();
const records = await createRecordSet(context);
const examples = buildExamples(records);

// From here every transaction rolls back, so each request meets the same records.
const driver = PostgresDriver.prototype;
mock.method(driver, 'commitTransaction', driver.rollbackTransaction);

function findPermittedUser({ config: { permission = 'useApp' } }, { callerName }) {
  if (callerName) return records[callerName];
  const { manager, director, admin } = records;
  return [manager, director, admin].find((user) => hasPermission(user, permission));
}

async function listUnexpectedResponses(route, requests, isExpectedStatus) {
  const descriptions = [];
  for (const request of requests) {
    const { status } = await sendExample(findPermittedUser(route, request).api, route, request);
    if (!isExpectedStatus(status)) descriptions.push(`${status} for ${request.title}`);
  }
  return descriptions;
}

it('has examples for exactly the registered routes', () => {
  assert.deepEqual(Object.keys(examples).sort(), routes.map(({ name }) => name).sort());
});

for (const route of routes) {
  describe(route.name, () => {
    const [example] = listRouteExamples(examples, route.name);

    it('accepts its example', async () => {
      const response = await sendExample(findPermittedUser(route, example).api, route, example);

      assert.ok(response.status < 400, `The example answered ${response.rawBody}`);
    });

    it('answers 4xx when one part of the example is invalid', async () => {
      const requests = listInvalidRequests(route, example);
      const isClientError = (status) => status >= 400 && status < 500;

      assert.deepEqual(await listUnexpectedResponses(route, requests, isClientError), []);
    });

    it('answers no 5xx when one field of the example has a boundary value', async () => {
      const requests = listBoundaryRequests(route, example);

      assert.deepEqual(
        await listUnexpectedResponses(route, requests, (status) => status < 500),
        [],
      );
    });
  });
}
