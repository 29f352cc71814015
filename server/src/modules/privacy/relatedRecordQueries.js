import { sql } from 'kysely';
import { selectMatchSummary } from '../duplicates/selectMatchSummary.js';

const MAX_RELATED_RECORD_COUNT = 50;

/**
 * For staff: the other visible records with the prospect's phone or e-mail and no request yet.
 * Its closed duplicates are left out, because they are erased with it.
 */
export const listVisibleRelatedRecords = (transaction, prospectId) =>
  transaction
    .selectFrom('prospects')
    .innerJoin('prospects as other', (join) =>
      join.on(sql`other.phone = prospects.phone OR other.email = prospects.email`),
    )
    .select(selectMatchSummary)
    .where('prospects.id', '=', prospectId)
    .where('other.id', '<>', prospectId)
    .where('other.deletion_requested_at', 'is', null)
    .where('other.duplicate_of_id', 'is distinct from', prospectId)
    .orderBy('other.created_at')
    .limit(MAX_RELATED_RECORD_COUNT)
    .execute();

/** For an administrator: the matching records at every dealer that have no request yet. */
export const listNetworkRelatedRecords = (transaction, requestId) =>
  transaction
    .selectFrom(sql`list_related_prospects(${requestId})`.as('related'))
    .innerJoin('organisations', 'organisations.id', 'related.dealer_id')
    .innerJoin('users', 'users.id', 'related.owner_id')
    .selectAll('related')
    .select(['organisations.name as dealer_name', 'users.name as owner_name'])
    .orderBy('related.created_at')
    .limit(MAX_RELATED_RECORD_COUNT)
    .execute();
