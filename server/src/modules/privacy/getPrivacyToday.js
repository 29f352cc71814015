import { hasPermission } from '@showlane/domain/accounts/permissions';
import { sql } from 'kysely';
import { countPendingRequests, listDeletionRequests } from './deletionRequestQueries.js';

const TODAY_REQUEST_COUNT = 3;

// Twice as long as a device keeps its cache.
const ERASURE_NOTICE_PERIOD = sql`interval '60 days'`;

async function listRecentlyErasedIds(transaction) {
  const prospects = await transaction
    .selectFrom('prospects')
    .select('id')
    .where('erased_at', '>', sql`now() - ${ERASURE_NOTICE_PERIOD}`)
    .execute();
  return prospects.map(({ id }) => id);
}

/** An administrator gets the head of the queue. Staff get the ids that their device must purge. */
export async function getPrivacyToday(transaction, user) {
  if (!hasPermission(user, 'administer')) {
    return { erased_prospect_ids: await listRecentlyErasedIds(transaction) };
  }
  const { items } = await listDeletionRequests(transaction, {
    state: 'pending',
    limit: TODAY_REQUEST_COUNT,
  });
  return {
    pending_deletions: items,
    pending_deletion_count: await countPendingRequests(transaction),
  };
}
