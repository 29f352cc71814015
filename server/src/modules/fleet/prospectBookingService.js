import { sql } from 'kysely';

/**
 * Cancels a locked prospect's test drives that have neither been checked out nor ended.
 * Returns how many it cancelled.
 */
export async function cancelFutureTestDrives(transaction, prospectId) {
  const { numUpdatedRows } = await transaction
    .updateTable('bookings')
    .set({ state: 'cancelled' })
    .where('prospect_id', '=', prospectId)
    .where('kind', '=', 'test_drive')
    .where('state', '=', 'booked')
    .where('end', '>', sql`now()`)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
