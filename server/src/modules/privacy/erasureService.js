import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { assertNotLastAdministrator } from '../administration/lastAdministrator.js';
import { handOverProspects } from '../administration/successorService.js';
import { listTeamMembers } from '../team/teamQueries.js';
import { getDeletionRequest, lockDeletionRequest } from './deletionRequestQueries.js';

const getSubjectUser = (transaction, userId) =>
  transaction
    .selectFrom('users')
    .select(['id', 'org_id'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** Lists who can take over a user's prospects. The first is the default, a manager if possible. */
export async function listSuccessors(transaction, userId) {
  const user = await getSubjectUser(transaction, userId);
  const teamMembers = await listTeamMembers(transaction, user.org_id);
  const colleagues = teamMembers.filter(({ id }) => id !== userId);
  return sortBy(colleagues, ({ role }) => role !== 'manager');
}

// The deadline holds even at a dealer with no one else: its next manager sees the prospects.
async function prepareUserErasure(transaction, userId, chosenSuccessorId) {
  await assertNotLastAdministrator(transaction, userId);
  const successorId = chosenSuccessorId ?? (await listSuccessors(transaction, userId))[0]?.id;
  if (!successorId) return;

  const user = await getSubjectUser(transaction, userId);
  await handOverProspects(transaction, { user, successorId });
}

/**
 * Erases a request's subject and returns the request. A repeat changes nothing.
 * `transaction` is an administrator's, or one on the owner connection.
 */
export async function processDeletionRequest(transaction, id, successorId) {
  const request = await lockDeletionRequest(transaction, id);
  if (request.state === 'pending') {
    if (request.subject_kind === 'user') {
      await prepareUserErasure(transaction, request.subject_id, successorId);
    }
    await sql`SELECT process_deletion_request(${id})`.execute(transaction);
  }
  return getDeletionRequest(transaction, id);
}
