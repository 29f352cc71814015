import { hasPermission } from '../accounts/permissions.js';

/** A flag's owner is the flagged user, or a flagged dealer's managers. A director may also close it. */
export const canCompleteFlag = (user, flag) =>
  flag.target_user_id === user.id ||
  (user.role === 'manager' && flag.target_org_id === user.org_id) ||
  hasPermission(user, 'raiseFlags');
