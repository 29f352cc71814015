import { calculateDeletionDeadlines } from '@showlane/domain/privacy/deletionDeadlines';
import { idField, instantField } from '@showlane/domain/validation/fields';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const REQUESTED_AT_KEYSET = {
  columns: ['deletion_requests.requested_at', 'deletion_requests.id'],
  cursorSchema: z.tuple([instantField, idField]),
};

const selectDeletionRequests = (transaction) =>
  transaction
    .selectFrom('deletion_requests')
    .innerJoin('organisations', 'organisations.id', 'deletion_requests.org_id')
    .leftJoin('users as creator', 'creator.id', 'deletion_requests.created_by')
    .leftJoin('users as processor', 'processor.id', 'deletion_requests.processed_by')
    .selectAll('deletion_requests')
    .select([
      'organisations.name as org_name',
      'creator.name as created_by_name',
      'processor.name as processed_by_name',
    ]);

const addDeadlines = (row) => ({ ...row, ...calculateDeletionDeadlines(row.requested_at) });

export async function getDeletionRequest(transaction, id) {
  const row = await selectDeletionRequests(transaction)
    .where('deletion_requests.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('deletion request', id));
  return addDeadlines(row);
}

export const lockDeletionRequest = (transaction, id) =>
  transaction
    .selectFrom('deletion_requests')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('deletion request', id));

/** Returns a page of requests: the earliest due first when `state` is pending, else the newest. */
export async function listDeletionRequests(
  transaction,
  { state, subject_id: subjectId, ...pageOptions },
) {
  let query = selectDeletionRequests(transaction);
  if (state) query = query.where('state', '=', state);
  if (subjectId) query = query.where('subject_id', '=', subjectId);

  const direction = state === 'pending' ? 'asc' : 'desc';
  const page = await fetchPage(query, { ...REQUESTED_AT_KEYSET, direction }, pageOptions);
  return { ...page, items: page.items.map(addDeadlines) };
}

export async function countPendingRequests(transaction) {
  const { count } = await transaction
    .selectFrom('deletion_requests')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  return count;
}

export const findSubjectRequest = (transaction, { subject_kind: kind, subject_id: subjectId }) =>
  transaction
    .selectFrom('deletion_requests')
    .select('id')
    .where('subject_kind', '=', kind)
    .where('subject_id', '=', subjectId)
    .executeTakeFirst();

export const insertDeletionRequest = (transaction, values) =>
  transaction
    .insertInto('deletion_requests')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();

/** Returns `{ id, org_id }`, also for a user who has been erased. */
export const getSubjectUser = (transaction, userId) =>
  transaction
    .selectFrom('users')
    .select(['id', 'org_id'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
