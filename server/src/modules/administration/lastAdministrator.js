import { acquireTransactionLock } from '../../database/acquireTransactionLock.js';
import { RuleError } from '../../http/errors.js';

/** Serialises changes to users, so that two of them cannot each rely on the other's user. */
export const lockUserChanges = (transaction) => acquireTransactionLock(transaction, 'user-changes');

/**
 * Tells whether `userId` is the only administrator who can sign in. One who has not accepted
 * their invitation does not count. The answer holds until `transaction` ends.
 */
async function isLastAdministrator(transaction, userId) {
  await lockUserChanges(transaction);
  const administrators = await transaction
    .selectFrom('users')
    .innerJoin('user_passwords', 'user_passwords.user_id', 'users.id')
    .select('users.id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .execute();
  return administrators.length === 1 && administrators[0].id === userId;
}

export async function assertNotLastAdministrator(transaction, userId) {
  if (await isLastAdministrator(transaction, userId)) {
    throw new RuleError('last_administrator', `User ${userId} is the last active administrator`);
  }
}
