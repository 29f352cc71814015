import assert from 'node:assert/strict';
import { test } from 'node:test';
import map from 'lodash/map.js';
import times from 'lodash/times.js';
import { createUser } from '../support/factories.js';
import {
  countBlockedQueries,
  REPORT_DEFINITION,
  runWithSalesLocked,
  waitForBlockedQueries,
} from '../support/reportFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const REPORT_COUNT = 10;
const MAX_CONCURRENT_REPORTS = 2;
const TEST_OPTIONS = { timeout: 30_000 };

const context = await setUpTestContext({ DATABASE_POOL_SIZE: '10' });
const serverUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });
const director = await createUser(context, { role: 'director' });

/** Runs `callback` while ten national reports are pending, and returns their responses. */
async function runDuringNationalReports(callback) {
  let pendingResponses;
  await runWithSalesLocked(context, async () => {
    pendingResponses = times(REPORT_COUNT, () =>
      director.api.post('/reports/custom', REPORT_DEFINITION),
    );
    await waitForBlockedQueries(context, MAX_CONCURRENT_REPORTS);
    await callback();
  });
  return Promise.all(pendingResponses);
}

test('stops the query in PostgreSQL when the client disconnects', TEST_OPTIONS, () =>
  runWithSalesLocked(context, async () => {
    const controller = new AbortController();
    const pendingResponse = fetch(`${serverUrl}/reports/custom`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${director.accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(REPORT_DEFINITION),
      signal: controller.signal,
    });
    await waitForBlockedQueries(context, 1);

    controller.abort();

    await assert.rejects(pendingResponse, { name: 'AbortError' });
    await waitForBlockedQueries(context, 0);
  }),
);

test('runs queued reports two at a time until all have finished', TEST_OPTIONS, async () => {
  const responses = await runDuringNationalReports(async () => {
    assert.equal(await countBlockedQueries(context), MAX_CONCURRENT_REPORTS);
  });

  assert.deepEqual(map(responses, 'status'), Array(REPORT_COUNT).fill(200));
});

test('answers a daily route while ten national reports are pending', TEST_OPTIONS, async () => {
  const salesperson = await createUser(context);

  await runDuringNationalReports(async () => {
    assert.equal((await salesperson.api.get('/prospects')).status, 200);
  });
});

test('runs the report of a manager without waiting for national ones', TEST_OPTIONS, async () => {
  const manager = await createUser(context, { role: 'manager' });
  const definition = { ...REPORT_DEFINITION, metrics: ['prospect_count'] };

  await runDuringNationalReports(async () => {
    assert.equal((await manager.api.post('/reports/custom', definition)).status, 200);
  });
});
