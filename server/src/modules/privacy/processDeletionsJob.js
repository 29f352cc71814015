import { AUTOMATIC_ERASURE_DAYS } from '@showlane/domain/privacy/deletionDeadlines';
import { sql } from 'kysely';
import { processDeletionRequest } from './erasureService.js';

const listDueRequests = (database) =>
  database
    .selectFrom('deletion_requests')
    .select('id')
    .where('state', '=', 'pending')
    .where('requested_at', '<=', sql`now() - make_interval(days => ${AUTOMATIC_ERASURE_DAYS})`)
    .orderBy('requested_at')
    .execute();

// Each request has its own transaction: one that fails stays pending and delays no other.
async function processDueRequests({ database, logger }) {
  for (const { id } of await listDueRequests(database)) {
    try {
      await database
        .transaction()
        .execute((transaction) => processDeletionRequest(transaction, id));
    } catch (error) {
      logger.error({ err: error }, `Failed to process deletion request ${id}`);
    }
  }
}

export default {
  taskName: 'process_deletions',
  schedule: '30 3 * * *',
  runTask: processDueRequests,
};
