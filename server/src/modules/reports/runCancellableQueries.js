import { sql } from 'kysely';
import noop from 'lodash/noop.js';

// pg_cancel_backend has no effect between two queries, so this stops the next one from starting.
const createAbortPlugin = (signal) => ({
  transformQuery({ node }) {
    signal.throwIfAborted();
    return node;
  },
  transformResult: ({ result }) => result,
});

/**
 * Calls `runQueries(transaction)`. When `signal` aborts, cancels the running query from another
 * connection of `database`, and throws the signal's reason.
 */
export async function runCancellableQueries({ database, transaction, signal }, runQueries) {
  const { pid } = await transaction
    .selectNoFrom(sql`pg_backend_pid()`.as('pid'))
    .executeTakeFirstOrThrow();

  let cancellation;
  function cancelQuery() {
    // If this fails, the query runs to its end and the plugin stops the following one.
    cancellation = sql`SELECT pg_cancel_backend(${pid})`.execute(database).catch(noop);
  }

  signal.addEventListener('abort', cancelQuery);
  try {
    return await runQueries(transaction.withPlugin(createAbortPlugin(signal)));
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    signal.removeEventListener('abort', cancelQuery);
    // Once the connection is back in the pool, pid belongs to another request.
    await cancellation;
  }
}
