import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { describe, it } from 'node:test';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { IMPORT_TASK_NAME } from '../../src/modules/referenceImport/referenceImportService.js';
import { createUser, postRecord } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createDirectory } from './createDirectory.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../src/commands/importReference.js');

const createModelDirectory = (price) =>
  createDirectory({ 'models.csv': `code,name,base_price\nPICO,Pico,${price}\n` });

const context = await setUpTestContext({
  REFERENCE_DATA_DIRECTORY: await createModelDirectory('20000'),
});
const unconfiguredContext = await setUpTestContext({ REFERENCE_DATA_DIRECTORY: undefined });
const admin = await createUser(context, { role: 'admin' });
const unconfiguredAdmin = await createUser(unconfiguredContext, { role: 'admin' });

async function runNightlyJob({ database, runQueuedJobs }) {
  await enqueueJob(database, { taskName: IMPORT_TASK_NAME });
  await runQueuedJobs();
}

const runImportCommand = (directory) =>
  spawnSync(process.execPath, [COMMAND_PATH, directory], {
    env: { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: context.config.databaseUrl },
    encoding: 'utf8',
  });

describe('/reference-imports', () => {
  it('queues a run that the job completes', async () => {
    const queuedRun = await postRecord(admin, '/reference-imports');

    await context.runQueuedJobs();

    const { body } = await admin.api.get(`/reference-imports/${queuedRun.id}`);
    assert.deepEqual(
      [queuedRun.state, body.state, body.created_by_name],
      ['queued', 'succeeded', admin.name],
    );
  });

  it('returns 200 for a repeated id', async () => {
    const { id } = await postRecord(admin, '/reference-imports', { id: randomUUID() });

    const { status } = await admin.api.post('/reference-imports', { id });

    assert.equal(status, 200);
  });

  it('returns 422 when no directory is configured', async () => {
    const { status, body } = await unconfiguredAdmin.api.post('/reference-imports');

    assert.deepEqual([status, body.code], [422, 'import_not_configured']);
  });

  it('returns 403 to a director', async () => {
    const { api } = await createUser(context, { role: 'director' });

    const responses = [await api.get('/reference-imports'), await api.post('/reference-imports')];

    assert.deepEqual(
      responses.map(({ status }) => status),
      [403, 403],
    );
  });
});

describe('nightly import', () => {
  it('records its run first in the list', async () => {
    await runNightlyJob(context);

    const { body } = await admin.api.get('/reference-imports');
    assert.deepEqual([body.items[0].source, body.items[0].state], ['nightly', 'succeeded']);
  });

  it('records nothing when no directory is configured', async () => {
    await runNightlyJob(unconfiguredContext);

    const { body } = await unconfiguredAdmin.api.get('/reference-imports');
    assert.deepEqual(body, { items: [], next_cursor: null, is_configured: false });
  });
});

describe('import:reference', () => {
  it('prints the counts of each file', async () => {
    const { status, stdout } = runImportCommand(await createModelDirectory('21000'));

    assert.equal(status, 0);
    assert.match(stdout, /^models\.csv: 1 read/);
  });

  it('prints the location and cause of an error and exits with 1', async () => {
    const { status, stderr } = runImportCommand(await createModelDirectory('20.000'));

    assert.equal(status, 1);
    assert.match(stderr, /models\.csv, row 2, column base_price, "20\.000": The separator/);
  });
});
