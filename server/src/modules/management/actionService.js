import { hasPermission } from '@showlane/domain/accounts/permissions';
import { ForbiddenError } from '../../http/errors.js';
import { assertActiveTeamMember } from '../team/teamQueries.js';
import { getAction } from './actionQueries.js';

/** A manager may change anything about an action. Its owner may change only `is_done`. */
export async function editAction(transaction, user, id, { is_done: isDone, ...changes }) {
  const action = await getAction(transaction, id);
  const isOwnCompletion = action.owner_id === user.id && Object.keys(changes).length === 0;
  if (!isOwnCompletion && !hasPermission(user, 'manageMeetings')) {
    throw new ForbiddenError(`Role ${user.role} may change only is_done, on its own actions`);
  }
  if (changes.owner_id && changes.owner_id !== action.owner_id) {
    await assertActiveTeamMember(transaction, { dealerId: user.org_id, userId: changes.owner_id });
  }

  const columns = { ...changes };
  if (isDone !== undefined) columns.done_at = isDone ? (action.done_at ?? new Date()) : null;
  if (Object.keys(columns).length === 0) return action;
  await transaction.updateTable('meeting_actions').set(columns).where('id', '=', id).execute();
  return getAction(transaction, id);
}

export async function removeAction(transaction, id) {
  await getAction(transaction, id);
  await transaction.deleteFrom('meeting_actions').where('id', '=', id).execute();
}
