import { sql } from 'kysely';

/**
 * Returns the result of `callback(connection)`, or null at once if any server is already running
 * under `lockName`. PostgreSQL releases the lock when the connection ends, so a crash frees it.
 */
export const runExclusively = (database, lockName, callback) =>
  database.connection().execute(async (connection) => {
    const lockKey = sql`hashtextextended(${lockName}, 0)`;
    const { rows } = await sql`SELECT pg_try_advisory_lock(${lockKey}) AS is_acquired`.execute(
      connection,
    );
    if (!rows[0].is_acquired) return null;

    try {
      return await callback(connection);
    } finally {
      await sql`SELECT pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
