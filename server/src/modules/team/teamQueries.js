import { DEALER_ROLES } from '@showlane/domain/accounts/permissions';
import { FieldError } from '../../http/errors.js';

const selectTeamMembers = (transaction, dealerId) =>
  transaction
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('org_id', '=', dealerId)
    .where('role', 'in', DEALER_ROLES)
    .where('active', '=', true);

/** Lists the active people at a dealer, any of whom can own a prospect. */
export const listTeamMembers = (transaction, dealerId) =>
  selectTeamMembers(transaction, dealerId).orderBy('name').execute();

/** Answers 422 on `field` unless `userId` is an active member of the dealer's team. */
export async function assertActiveTeamMember(
  transaction,
  { dealerId, userId, field = 'owner_id' },
) {
  await selectTeamMembers(transaction, dealerId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new FieldError({ [field]: 'not_team_member' }));
}
