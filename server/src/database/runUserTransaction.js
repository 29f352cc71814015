import { sql } from 'kysely';
import { UnauthenticatedError } from '../http/errors.js';

/**
 * Runs `callback(transaction, user)` under the row-level security of the session's user.
 * `user` is `{ id, org_id, role, name, org_level, time_zone }`.
 * Throws UnauthenticatedError if the session has ended or the user is inactive.
 */
export const runUserTransaction = (database, sessionId, callback) =>
  database.transaction().execute(async (transaction) => {
    const { rows } = await sql`SELECT * FROM assume_session_user(${sessionId})`.execute(
      transaction,
    );
    if (rows.length === 0) throw new UnauthenticatedError('session_ended', 'The session has ended');
    return callback(transaction, rows[0]);
  });
