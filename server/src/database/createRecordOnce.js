import { ConflictError } from '../http/errors.js';
import { acquireTransactionLock } from './acquireTransactionLock.js';

async function findStoredRecord(transaction, table, id) {
  // The lock makes a concurrent repeat wait for the first request, and then find its record.
  await acquireTransactionLock(transaction, id);
  return transaction.selectFrom(table).select('created_by').where('id', '=', id).executeTakeFirst();
}

/** True if `user` has already created `id` in `table`. Answers 409 if another user has. */
export async function isRepeatedCreate(transaction, { table, id, user }) {
  const storedRecord = id && (await findStoredRecord(transaction, table, id));
  if (!storedRecord) return false;

  if (storedRecord.created_by !== user.id) {
    throw new ConflictError('already_exists', `Another user created ${table} id ${id}`);
  }
  return true;
}

/**
 * Makes a create idempotent. Calls `insertRecord`, which returns the new id, unless the create is
 * a repeat. Returns `{ id, isCreated }`.
 */
export async function createRecordOnce(transaction, { table, id, user }, insertRecord) {
  if (await isRepeatedCreate(transaction, { table, id, user })) return { id, isCreated: false };
  return { id: await insertRecord(), isCreated: true };
}
