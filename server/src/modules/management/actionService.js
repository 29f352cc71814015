import { hasPermission } from '@showlane/domain/accounts/permissions';
import isEmpty from 'lodash/isEmpty.js';
import { ForbiddenError } from '../../http/errors.js';
import { assertActiveTeamMember } from '../team/teamQueries.js';
import { deleteAction, getAction, updateAction } from './actionQueries.js';

/** A manager may change anything about an action. Its owner may change only `is_done`. */
export async function editAction(transaction, user, id, { is_done: isDone, ...changes }) {
  const action = await getAction(transaction, id);
  const isOwnCompletion = action.owner_id === user.id && isEmpty(changes);
  if (!isOwnCompletion && !hasPermission(user, 'manageMeetings')) {
    throw new ForbiddenError(`Role ${user.role} may change only is_done, on its own actions`);
  }
  if (changes.owner_id && changes.owner_id !== action.owner_id) {
    await assertActiveTeamMember(transaction, { dealerId: user.org_id, userId: changes.owner_id });
  }

  const columns = { ...changes };
  if (isDone !== undefined) columns.done_at = isDone ? (action.done_at ?? new Date()) : null;
  if (!isEmpty(columns)) await updateAction(transaction, id, columns);
  return getAction(transaction, id);
}

export async function removeAction(transaction, id) {
  await getAction(transaction, id);
  await deleteAction(transaction, id);
}
