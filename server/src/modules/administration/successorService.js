import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { FieldError } from '../../http/errors.js';
import { assertActiveTeamMember, listTeamMembers } from '../team/teamQueries.js';

/** Returns `{ prospect_count, open_prospect_count }`. Merged and erased records are not counted. */
export async function countOwnedProspects(transaction, userId) {
  const { rows } = await sql`SELECT * FROM count_owned_prospects(${userId})`.execute(transaction);
  return rows[0];
}

/** Lists who can take over the records of `user`. The first is the default, a manager if possible. */
export async function listSuccessors(transaction, user) {
  const teamMembers = await listTeamMembers(transaction, user.org_id);
  const colleagues = teamMembers.filter(({ id }) => id !== user.id);
  return sortBy(colleagues, ({ role }) => role !== 'manager');
}

/** Answers 422 on successor_id if `user` has prospects to hand over and no one is named. */
export async function assertSuccessorNamed(transaction, { user, successorId, includeClosed }) {
  const counts = await countOwnedProspects(transaction, user.id);
  const prospectCount = includeClosed ? counts.prospect_count : counts.open_prospect_count;
  if (prospectCount > 0 && !successorId) {
    throw new FieldError({ successor_id: 'successor_required' });
  }
}

async function resolveSuccessorId(transaction, user, successorId) {
  if (!successorId) return (await listSuccessors(transaction, user))[0]?.id;
  if (successorId === user.id) throw new FieldError({ successor_id: 'successor_required' });
  await assertActiveTeamMember(transaction, {
    dealerId: user.org_id,
    userId: successorId,
    field: 'successor_id',
  });
  return successorId;
}

/**
 * Moves the open prospects and bookings of `user`, or all of them with `includeClosed`, to
 * `successorId` or else the default successor. Moves nothing at a dealer with no one else.
 */
export async function handOverRecords(transaction, { user, successorId, includeClosed = false }) {
  const newOwnerId = await resolveSuccessorId(transaction, user, successorId);
  if (!newOwnerId) return;
  await sql`SELECT hand_over_records(${user.id}, ${newOwnerId}, ${includeClosed})`.execute(
    transaction,
  );
}
