import { idField, instantField } from '@showlane/domain/validation/fields';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const LATEST_FIRST_KEYSET = {
  columns: ['activities.due_at', 'activities.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

export function listActivities(transaction, { prospect_id: prospectId, ...page }) {
  let query = transaction.selectFrom('activities').selectAll();
  if (prospectId) query = query.where('prospect_id', '=', prospectId);
  return fetchPage(query, LATEST_FIRST_KEYSET, page);
}

export const getActivity = (transaction, id) =>
  transaction
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('activity', id));

export const insertActivity = (transaction, values) =>
  transaction.insertInto('activities').values(values).returningAll().executeTakeFirstOrThrow();

export const updateActivity = (transaction, id, values) =>
  transaction
    .updateTable('activities')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const getContactTimes = (transaction, prospectId) =>
  transaction
    .selectFrom('activities')
    .select(({ fn }) => [
      fn.min('done_at').as('first_contacted_at'),
      fn.max('done_at').as('last_contacted_at'),
    ])
    .where('prospect_id', '=', prospectId)
    .executeTakeFirstOrThrow();
