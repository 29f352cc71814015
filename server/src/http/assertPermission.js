import { hasPermission } from '@showlane/domain/accounts/permissions';
import { ForbiddenError } from './errors.js';

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    throw new ForbiddenError(`Role ${user.role} lacks permission ${permission}`);
  }
}
