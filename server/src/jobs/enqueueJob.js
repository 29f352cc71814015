import { sql } from 'kysely';

/** Enqueues a job that runs only if `transaction` commits. Payloads hold ids, never personal data. */
export async function enqueueJob(transaction, { taskName, payload = {}, jobKey = null }) {
  await sql`SELECT enqueue_job(${taskName}, ${JSON.stringify(payload)}, ${jobKey})`.execute(
    transaction,
  );
}
