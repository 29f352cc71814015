import { acquireTransactionLock } from '../../database/acquireTransactionLock.js';
import { assertPermission } from '../../http/assertPermission.js';
import { FieldError, ForbiddenError } from '../../http/errors.js';
import { assertNotLastAdministrator } from '../administration/lastAdministrator.js';
import { countOwnedProspects, listSuccessors } from '../administration/successorService.js';
import { getProspect } from '../prospects/prospectQueries.js';
import {
  findSubjectRequest,
  getDeletionRequest,
  getSubjectUser,
  insertDeletionRequest,
} from './deletionRequestQueries.js';
import { listNetworkRelatedRecords } from './relatedRecordQueries.js';

async function assertMayRequestDeletion(transaction, user, input) {
  if (input.subject_kind === 'prospect') {
    assertPermission(user, 'readProspects');
    await getProspect(transaction, input.subject_id);
    return;
  }
  if (input.subject_id !== user.id) {
    throw new ForbiddenError('subject_id must be the current user when subject_kind is user');
  }
  if (user.role === 'admin') await assertNotLastAdministrator(transaction, user.id);
}

// A subject has one request at most, so a repeat by anyone returns the stored one.
async function insertRequestOnce(transaction, user, input) {
  await acquireTransactionLock(transaction, input.subject_id);
  const storedRequest = await findSubjectRequest(transaction, input);
  const { id } =
    storedRequest ?? (await insertDeletionRequest(transaction, { ...input, created_by: user.id }));
  return { record: await getDeletionRequest(transaction, id), isCreated: !storedRequest };
}

/** Raises a request for a prospect that `user` can see, or for `user`'s own account. */
export async function createDeletionRequest(transaction, user, input) {
  await assertMayRequestDeletion(transaction, user, input);
  return insertRequestOnce(transaction, user, input);
}

/** Raises a request for a record that an administrator confirms is the same person. */
export async function createRelatedDeletionRequest(transaction, user, { requestId, prospectId }) {
  const relatedRecords = await listNetworkRelatedRecords(transaction, requestId);
  if (!relatedRecords.some(({ id }) => id === prospectId)) {
    throw new FieldError({ prospect_id: 'unknown_record' });
  }
  return insertRequestOnce(transaction, user, { subject_kind: 'prospect', subject_id: prospectId });
}

/** Returns a request with what an administrator has to decide before processing it. */
export async function getDeletionRequestReview(transaction, id) {
  const request = await getDeletionRequest(transaction, id);
  if (request.subject_kind === 'prospect') {
    return { ...request, related_records: await listNetworkRelatedRecords(transaction, id) };
  }
  const user = await getSubjectUser(transaction, request.subject_id);
  const counts = await countOwnedProspects(transaction, user.id);
  return {
    ...request,
    open_prospect_count: counts.open_prospect_count,
    successors: await listSuccessors(transaction, user),
  };
}
