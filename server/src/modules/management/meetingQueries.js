import { dateField, idField } from '@showlane/domain/validation/fields';
import { z } from '@showlane/domain/validation/zod';
import { sql } from 'kysely';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const MEETING_KEYSET = {
  columns: ['meeting_notes.date', 'meeting_notes.id'],
  direction: 'desc',
  cursorSchema: z.tuple([dateField, idField]),
};

const selectMeetings = (transaction) =>
  transaction
    .selectFrom('meeting_notes')
    .leftJoin('users as author', 'author.id', 'meeting_notes.created_by')
    .selectAll('meeting_notes')
    .select('author.name as created_by_name');

const countRaisedActions = ({ selectFrom }) =>
  selectFrom('meeting_actions')
    .select(({ fn }) => fn.countAll().as('count'))
    .whereRef('meeting_actions.dealer_id', '=', 'meeting_notes.dealer_id')
    .whereRef('meeting_date', '=', 'meeting_notes.date');

export function listMeetings(transaction, page) {
  const query = selectMeetings(transaction).select((builder) => [
    countRaisedActions(builder).as('action_count'),
    countRaisedActions(builder).where('done_at', 'is', null).as('open_action_count'),
  ]);
  return fetchPage(query, MEETING_KEYSET, page);
}

export const getMeeting = (transaction, id) =>
  selectMeetings(transaction)
    .where('meeting_notes.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('meeting', id));

export const findMeeting = (transaction, dealerId, date) =>
  selectMeetings(transaction)
    .where('dealer_id', '=', dealerId)
    .where('date', '=', date)
    .executeTakeFirst();

export const findPreviousMeeting = (transaction, dealerId, date) =>
  selectMeetings(transaction)
    .where('dealer_id', '=', dealerId)
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Adds each person's `name` to `targets`. It is null for someone who has moved to another dealer. */
export async function addTargetNames(transaction, targets) {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', sql`ANY (${targets.map((target) => target.user_id)})`)
    .execute();
  const namesById = new Map(users.map(({ id, name }) => [id, name]));
  return targets.map((target) => ({ ...target, name: namesById.get(target.user_id) ?? null }));
}

/** Returns `{ id, date }`, or undefined if the dealer already has a meeting on that date. */
export const insertMeeting = (transaction, values) =>
  transaction
    .insertInto('meeting_notes')
    .values(values)
    .onConflict((conflict) => conflict.columns(['dealer_id', 'date']).doNothing())
    .returning(['id', 'date'])
    .executeTakeFirst();

export const updateMeeting = (transaction, id, values) =>
  transaction.updateTable('meeting_notes').set(values).where('id', '=', id).execute();
