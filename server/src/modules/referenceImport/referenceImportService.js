import { sql } from 'kysely';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { applyReferenceData } from './applyReferenceData.js';
import { createErrorCollector } from './importErrors.js';
import { readReferenceDirectory } from './parsing/readReferenceDirectory.js';
import { getImportRun, insertQueuedRun, saveRunResult } from './referenceImportQueries.js';
import { validateRelations } from './validateRelations.js';

export const IMPORT_TASK_NAME = 'import_reference_data';

/**
 * Imports `request.directory` within `transaction` and returns the recorded run. Reference data is
 * written only if no file has an error.
 *
 * @param request `{ directory, market, source, runId }`; `runId` names a queued run, if any.
 */
export async function importReferenceData(transaction, request) {
  // Serialises runs across servers, so that each validates against the data that it replaces.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${IMPORT_TASK_NAME}))`.execute(transaction);

  // A job is delivered again if its server stops between the commit and the acknowledgement.
  const storedRun = request.runId && (await getImportRun(transaction, request.runId));
  if (storedRun?.state === 'succeeded') return storedRun;

  const collector = createErrorCollector();
  const { directory, market } = request;
  const recordsByTable = await readReferenceDirectory(directory, { market, collector });
  if (collector.errorCount === 0) await validateRelations(transaction, recordsByTable, collector);
  if (collector.errorCount > 0) return saveRunResult(transaction, request, { collector });

  const changes = await applyReferenceData(transaction, recordsByTable);
  return saveRunResult(transaction, request, { changes, collector });
}

/** Runs importReferenceData in its own transaction. An exception is logged and fails the run. */
export async function runReferenceImport({ database, logger }, request) {
  try {
    return await database
      .transaction()
      .execute((transaction) => importReferenceData(transaction, request));
  } catch (error) {
    logger.error({ err: error }, 'Reference import was rolled back');
    const collector = createErrorCollector();
    collector.addError({ code: 'internal_error' });
    return saveRunResult(database, request, { collector });
  }
}

export async function queueReferenceImport(transaction, user, requestedId) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'reference_imports', id: requestedId, user },
    async () => {
      const runId = await insertQueuedRun(transaction, { id: requestedId, userId: user.id });
      await enqueueJob(transaction, { taskName: IMPORT_TASK_NAME, payload: { runId } });
      return runId;
    },
  );
  return { record: await getImportRun(transaction, id), isCreated };
}
