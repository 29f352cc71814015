import { sql } from 'kysely';
import { ConflictError } from '../http/errors.js';

async function findStoredRecord(transaction, table, id) {
  // The lock makes a concurrent repeat wait for the first request, and then find its record.
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
  return transaction.selectFrom(table).select('created_by').where('id', '=', id).executeTakeFirst();
}

/**
 * Makes a create idempotent. Calls `insertRecord`, which returns the new id, unless `user` has
 * already created `id` in `table`. Returns `{ id, isCreated }`.
 */
export async function createRecordOnce(transaction, { table, id, user }, insertRecord) {
  const storedRecord = id && (await findStoredRecord(transaction, table, id));
  if (!storedRecord) return { id: await insertRecord(), isCreated: true };

  if (storedRecord.created_by !== user.id) {
    throw new ConflictError('already_exists', `Another user created ${table} id ${id}`);
  }
  return { id, isCreated: false };
}
