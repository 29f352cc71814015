import { sql } from 'kysely';
import { assertNotLastAdministrator } from '../administration/lastAdministrator.js';
import { handOverRecords } from '../administration/successorService.js';
import {
  getDeletionRequest,
  getSubjectUser,
  lockDeletionRequest,
} from './deletionRequestQueries.js';

// The deadline holds even at a dealer with no one else: its next manager sees the prospects.
async function prepareUserErasure(transaction, userId, successorId) {
  await assertNotLastAdministrator(transaction, userId);
  const user = await getSubjectUser(transaction, userId);
  await handOverRecords(transaction, { user, successorId });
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
