import { QueryNode, sql } from 'kysely';
import { UnauthenticatedError } from '../http/errors.js';

// PostgreSQL discards a prepared statement's plan whenever another role runs it. A trailing comment
// gives each role its own statement text, and so its own plan.
function createRoleCommentPlugin(user) {
  const comment = sql.raw(`/* ${user.org_level} ${user.role} */`).toOperationNode();
  return {
    transformQuery: ({ node }) =>
      QueryNode.is(node) ? QueryNode.cloneWithEndModifier(node, comment) : node,
    transformResult: ({ result }) => result,
  };
}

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
    const [user] = rows;
    if (!user) throw new UnauthenticatedError('session_ended', 'The session has ended');
    return callback(transaction.withPlugin(createRoleCommentPlugin(user)), user);
  });
