import { sql } from 'kysely';

/** Waits until no other transaction holds `lockName`, then holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockName) {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
