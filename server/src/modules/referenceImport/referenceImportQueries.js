import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const NEWEST_FIRST_KEYSET = {
  columns: ['reference_imports.created_at', 'reference_imports.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

const selectRuns = (transaction) =>
  transaction
    .selectFrom('reference_imports')
    .leftJoin('users', 'users.id', 'reference_imports.created_by')
    .select([
      'reference_imports.id',
      'source',
      'state',
      'changes',
      'error_count',
      'users.name as created_by_name',
      'reference_imports.created_at',
      'finished_at',
    ]);

export const listImportRuns = (transaction, page) =>
  fetchPage(selectRuns(transaction), NEWEST_FIRST_KEYSET, page);

export const getImportRun = (transaction, id) =>
  selectRuns(transaction)
    .select('errors')
    .where('reference_imports.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('reference import', id));

export async function insertQueuedRun(transaction, { id, userId }) {
  const run = await transaction
    .insertInto('reference_imports')
    .values({ id, source: 'manual', created_by: userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return run.id;
}

/** Stores a result on the queued run `runId`, or on a new run if there is none. Returns the run. */
export function saveRunResult(transaction, { runId, source }, { changes = [], collector }) {
  const result = {
    state: collector.errorCount > 0 ? 'failed' : 'succeeded',
    changes: JSON.stringify(changes),
    errors: JSON.stringify(collector.errors),
    error_count: collector.errorCount,
    finished_at: sql`clock_timestamp()`,
  };
  return transaction
    .insertInto('reference_imports')
    .values({ id: runId, source, ...result })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(result))
    .returningAll()
    .executeTakeFirstOrThrow();
}
