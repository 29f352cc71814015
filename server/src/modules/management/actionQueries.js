import { getDayBounds } from '@showlane/domain/common/dates';
import { sql } from 'kysely';
import { NotFoundError } from '../../http/errors.js';

const selectActions = (transaction) =>
  transaction
    .selectFrom('meeting_actions')
    .leftJoin('users as owner', 'owner.id', 'owner_id')
    .select(['meeting_actions.id', 'meeting_date', 'owner_id', 'text', 'done_at'])
    .select(['owner.name as owner_name', 'owner.active as is_owner_active'])
    .orderBy('sequence_number');

/** Selects the actions at `user`'s dealer that are open, or were completed on or after `date`. */
export const selectActionsOpenSince = (transaction, user, date) =>
  selectActions(transaction)
    .where('dealer_id', '=', user.org_id)
    .where((builder) =>
      builder('done_at', 'is', null).or('done_at', '>=', getDayBounds(date, user.time_zone).start),
    );

export const listActionsById = (transaction, ids) =>
  selectActions(transaction)
    .where('meeting_actions.id', '=', sql`ANY (${ids})`)
    .execute();

export const getAction = (transaction, id) =>
  selectActions(transaction)
    .where('meeting_actions.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('meeting action', id));

/** Skips an action whose id is stored, so that a repeated save adds nothing. */
export const insertActions = (transaction, actions) =>
  transaction
    .insertInto('meeting_actions')
    .values(actions)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const updateAction = (transaction, id, values) =>
  transaction.updateTable('meeting_actions').set(values).where('id', '=', id).execute();

export const deleteAction = (transaction, id) =>
  transaction.deleteFrom('meeting_actions').where('id', '=', id).execute();
