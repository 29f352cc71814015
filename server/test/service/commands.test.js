import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import {
  buildTemporaryDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/database/databaseAdministration.js';
import {
  buildEmailAddress,
  NEW_PASSWORD,
  postSignIn,
  submitPasswordForm,
} from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { startEntryPoint, startProductionServer } from '../support/productionProcess.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const emptyContext = await setUpTestContext();

const runCreateAdmin = ({ config }, options) =>
  startEntryPoint(['commands/createAdmin.js', '--name=Amara Nwosu', ...options], {
    DATABASE_URL: config.databaseUrl,
  }).exit;

const findLinkPath = (output) => output.match(/\/set-password\/\S+/)[0];

async function startMain(test) {
  const service = await startProductionServer(context);
  test.after(() => service.terminateProcess());
  return service;
}

const sendSignIn = (service, email) =>
  fetch(`http://127.0.0.1:${service.port}/auth/sign-in?email=${email}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: DEV_PASSWORD }),
  });

describe('create-admin', () => {
  it('creates the national organisation and an administrator who can sign in', async () => {
    const email = buildEmailAddress();

    const { output } = await runCreateAdmin(emptyContext, [
      `--email=${email}`,
      '--organisation=Aurel Portugal',
      '--time-zone=Europe/Lisbon',
    ]);

    await submitPasswordForm(emptyContext, findLinkPath(output));
    const { user } = (await postSignIn(emptyContext, email, NEW_PASSWORD)).body;
    assert.deepEqual([user.role, user.organisation.name], ['admin', 'Aurel Portugal']);
  });

  it('prints a new link for an existing administrator', async () => {
    const { email } = await createUser(context, { role: 'admin' });

    const { output } = await runCreateAdmin(context, [`--email=${email}`]);

    assert.equal((await submitPasswordForm(context, findLinkPath(output))).status, 200);
  });

  it('refuses the address of a salesperson', async () => {
    const { email } = await createUser(context);

    const { output } = await runCreateAdmin(context, [`--email=${email}`]);

    assert.match(output, /not an active administrator/);
  });

  it('exits with its usage when an option is missing', async () => {
    const { exitCode, output } = await runCreateAdmin(context, []);

    assert.equal(exitCode, 1);
    assert.match(output, /^--email is missing or invalid\.\nUsage:/);
  });
});

describe('the production entry point', () => {
  it('refuses a database that has not been migrated', async (test) => {
    const databaseUrl = buildTemporaryDatabaseUrl('test');
    await createDatabaseIfMissing(databaseUrl);
    test.after(() => dropDatabase(databaseUrl));

    const { output } = await startEntryPoint(['main.js'], { DATABASE_URL: databaseUrl }).exit;

    assert.match(output, /Run: npm run migrate/);
  });

  it('finishes a request in progress on SIGTERM, then exits with code 0', async (test) => {
    const user = await createUser(context);
    const service = await startMain(test);
    const blockingTransaction = await context.database.startTransaction().execute();
    await sql`LOCK TABLE attempt_counters`.execute(blockingTransaction);
    const pendingResponse = sendSignIn(service, user.email);
    await service.waitForOutput(/incoming request/);

    service.terminateProcess();
    await service.waitForOutput(/Service stopping/);
    await blockingTransaction.rollback().execute();

    assert.equal((await pendingResponse).status, 200);
    assert.equal((await service.exit).exitCode, 0);
  });

  it('logs the route of a request and none of its data', async (test) => {
    const email = buildEmailAddress();
    const service = await startMain(test);

    await sendSignIn(service, email);

    service.terminateProcess();
    const { output } = await service.exit;
    assert.match(output, /"req":\{"method":"POST","route":"\/auth\/sign-in"\}/);
    assert.ok(!output.includes(email));
  });
});
