import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { replaceDatabaseName } from '../../../dev/database/databaseAdministration.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { startBulkEmailCampaign } from '../support/campaignFactories.js';
import { createUser } from '../support/factories.js';
import { startProductionServer } from '../support/productionProcess.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

// Enough for the campaign's job to be running still when the outage starts.
const RECIPIENT_COUNT = 500;
const TIMEOUT_MS = 120_000;

const context = await setUpTestContext();

/** Ends and refuses every connection to the test database until `waitForEnd` resolves. */
async function runOutage(waitForEnd) {
  const { databaseUrl } = context.config;
  const name = new URL(databaseUrl).pathname.slice(1);
  const cluster = createDatabase({ databaseUrl: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS false`.execute(cluster);
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = ${name} AND usename = current_user`.execute(cluster);
    await waitForEnd();
  } finally {
    await sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS true`.execute(cluster);
    await cluster.destroy();
  }
}

it(
  'runs jobs again after losing the database during a job',
  { timeout: TIMEOUT_MS },
  async (test) => {
    const { api, email } = await createUser(context);
    const server = await startProductionServer(context);
    test.after(() => server.terminateProcess('SIGKILL'));
    await startBulkEmailCampaign(context, RECIPIENT_COUNT);
    await context.smtpServer.waitForMessageCount(1);

    await runOutage(() => server.waitForOutput(/Job worker restarts/));

    await api.post('/auth/forgot-password', { email });
    await server.waitForOutput(/Completed task \d+ \(send_password_link/);
    assert.ok(context.smtpServer.messages.some(({ to }) => to.text === email));
  },
);
