import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { hasPermission } from '@showlane/domain/accounts/permissions';
import partition from 'lodash/partition.js';
import { createApiClient } from '../support/createApiClient.js';
import { listRoutes } from '../support/listRoutes.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { CALLER_FACTORIES, createTarget } from './support/callers.js';
import { callEveryRoute } from './support/callEveryRoute.js';
import { listRowsContaining } from './support/tableQueries.js';

const context = await setUpTestContext({ REQUESTS_PER_MINUTE: '100000' });
const [publicRoutes, routes] = partition(await listRoutes(), 'config.isPublic');

const listIds = (records) => Object.values(records).map(({ id }) => id);

const describeCalls = (calls) =>
  calls.map(({ route, request, status }) => `${route.name} ${JSON.stringify(request)}: ${status}`);

// An error message may repeat an id that the caller sent.
const revealsText = ({ request, status, text }, hiddenText) =>
  text.includes(hiddenText) && !(status >= 400 && JSON.stringify(request).includes(hiddenText));

const filterLeaks = (calls, hiddenTexts) =>
  calls.filter((call) => hiddenTexts.some((text) => revealsText(call, text)));

for (const [title, createCaller] of Object.entries(CALLER_FACTORIES)) {
  describe(`every route, called on a salesperson’s records by ${title}`, () => {
    let caller;
    let calls;
    let rowsBefore;
    let rowsAfter;

    before(async () => {
      caller = await createCaller(context, await createTarget(context));
      const { user, ownRecords, permittedWrites = [] } = caller;
      const foreignRecords = { ...caller.hiddenRecords, ...caller.readOnlyRecords };

      rowsBefore = await listRowsContaining(context, listIds(foreignRecords));
      calls = await callEveryRoute(
        routes.filter(({ name }) => !permittedWrites.includes(name)),
        { api: user.api, ownRecords, foreignRecords },
      );
      rowsAfter = await listRowsContaining(context, listIds(foreignRecords));
    });

    it('reveals no id or text of a hidden record', () => {
      const hiddenTexts = [...listIds(caller.hiddenRecords), ...(caller.hiddenTexts ?? [])];

      assert.deepEqual(describeCalls(filterLeaks(calls, hiddenTexts)), []);
    });

    it('adds, changes and removes no row that refers to them', () => {
      assert.deepEqual(rowsAfter, rowsBefore);
    });

    it('answers 403 or 404 when the path names a hidden record', () => {
      const hiddenIds = listIds(caller.hiddenRecords);

      const unexpectedCalls = calls
        .filter(({ request }) => hiddenIds.includes(request.id))
        .filter(({ status }) => status !== 403 && status !== 404);

      assert.deepEqual(describeCalls(unexpectedCalls), []);
    });

    it('answers 403 when the role lacks the route’s permission', () => {
      const unexpectedCalls = calls
        .filter(({ route: { config } }) => !hasPermission(caller.user, config.permission))
        .filter(({ status }) => status !== 403);

      assert.deepEqual(describeCalls(unexpectedCalls), []);
    });

    it('answers no 5xx', () => {
      assert.deepEqual(describeCalls(calls.filter(({ status }) => status >= 500)), []);
    });
  });
}

describe('with no access token', () => {
  const api = createApiClient(context.server);

  it('answers 401 on every route that is not public', async () => {
    const { allRecords } = await createTarget(context);

    const calls = await callEveryRoute(routes, { api, ownRecords: allRecords });

    assert.deepEqual(describeCalls(calls.filter(({ status }) => status !== 401)), []);
  });

  it('reveals no id or text of a dealer’s records on a public route', async () => {
    const { allRecords, records, texts } = await createTarget(context);

    const calls = await callEveryRoute(publicRoutes, { api, ownRecords: allRecords });

    assert.deepEqual(describeCalls(filterLeaks(calls, [...listIds(records), ...texts])), []);
  });
});

it('shows the dealer’s manager every id and text that the leak checks search for', async () => {
  const { allRecords, records, texts } = await createTarget(context);

  const calls = await callEveryRoute(
    routes.filter(({ method }) => method === 'GET'),
    { api: records.manager.api, ownRecords: allRecords },
  );

  const missingTexts = [...listIds(records), ...texts].filter(
    (text) => !calls.some((call) => revealsText(call, text)),
  );
  assert.deepEqual(missingTexts, []);
});
