import { sql } from 'kysely';
import { FieldError } from '../../http/errors.js';
import { assertActiveTeamMember } from '../team/teamQueries.js';

/** Returns `{ prospect_count, open_prospect_count }`. Merged and erased records are not counted. */
export async function countOwnedProspects(transaction, userId) {
  const { rows } = await sql`SELECT * FROM count_owned_prospects(${userId})`.execute(transaction);
  return rows[0];
}

/**
 * Moves the open prospects of `user`, or all of them with `includeClosed`, to a colleague.
 * If there are any, answers 422 on successor_id unless it is another active member of the dealer.
 */
export async function handOverProspects(transaction, { user, successorId, includeClosed = false }) {
  const counts = await countOwnedProspects(transaction, user.id);
  if ((includeClosed ? counts.prospect_count : counts.open_prospect_count) === 0) return;

  if (!successorId || successorId === user.id) {
    throw new FieldError({ successor_id: 'successor_required' });
  }
  await assertActiveTeamMember(transaction, {
    dealerId: user.org_id,
    userId: successorId,
    field: 'successor_id',
  });
  await sql`SELECT hand_over_prospects(${user.id}, ${successorId}, ${includeClosed})`.execute(
    transaction,
  );
}
