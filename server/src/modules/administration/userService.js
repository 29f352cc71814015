import { ROLES_BY_LEVEL } from '@showlane/domain/accounts/permissions';
import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ConflictError, FieldError, RuleError } from '../../http/errors.js';
import { enqueuePasswordEmail } from '../auth/passwordLinkService.js';
import { assertNotLastAdministrator, lockUserChanges } from './lastAdministrator.js';
import { findOrganisation } from './organisationQueries.js';
import {
  assertSuccessorNamed,
  countOwnedProspects,
  handOverRecords,
  listSuccessors,
} from './successorService.js';
import { findUserByEmail, getUser, insertUser, updateUser } from './userQueries.js';

const enqueueInvitation = (transaction, userId) =>
  enqueuePasswordEmail(transaction, { userId, purpose: 'invitation' });

async function assertUserValid(transaction, { id, org_id: orgId, role, email }) {
  const organisation = await findOrganisation(transaction, orgId);
  if (!organisation) throw new FieldError({ org_id: 'unknown_record' });
  if (!ROLES_BY_LEVEL[organisation.level].includes(role)) {
    throw new FieldError({ role: 'role_not_at_level' });
  }

  const emailOwner = await findUserByEmail(transaction, email);
  if (emailOwner && emailOwner.id !== id) {
    throw new ConflictError('email_in_use', `User ${emailOwner.id} has this email`, {
      field_errors: { email: 'email_in_use' },
    });
  }
}

/** Returns a user with their prospect counts and the colleagues who could take those over. */
export async function getUserDetail(transaction, id) {
  const user = await getUser(transaction, id);
  return {
    ...user,
    ...(await countOwnedProspects(transaction, id)),
    possible_successors: await listSuccessors(transaction, user),
  };
}

export async function inviteUser(transaction, administrator, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'users', id: input.id, user: administrator },
    async () => {
      await assertUserValid(transaction, input);
      return insertUser(transaction, { ...input, created_by: administrator.id });
    },
  );
  if (isCreated) await enqueueInvitation(transaction, id);
  return { record: await getUserDetail(transaction, id), isCreated };
}

export async function resendInvitation(transaction, id) {
  const { status } = await getUser(transaction, id);
  if (status !== 'invited') throw new RuleError('not_invited', `User ${id} has status ${status}`);
  await enqueueInvitation(transaction, id);
}

export async function editUser(transaction, id, { successor_id: successorId, ...changes }) {
  await lockUserChanges(transaction);
  const storedUser = await getUser(transaction, id);
  const editedUser = { ...storedUser, ...changes };
  await assertUserValid(transaction, editedUser);

  if (!editedUser.active || editedUser.role !== 'admin') {
    await assertNotLastAdministrator(transaction, id);
  }

  // An owner sees their records wherever they work, so a move leaves the closed ones behind too.
  const isMoving = editedUser.org_id !== storedUser.org_id;
  const isDeactivating = storedUser.active && !editedUser.active;
  if (isMoving || isDeactivating) {
    const handover = { user: storedUser, successorId, includeClosed: isMoving };
    await assertSuccessorNamed(transaction, handover);
    await handOverRecords(transaction, handover);
  }

  if (!isEmpty(changes)) await updateUser(transaction, id, changes);
  const savedUser = await getUserDetail(transaction, id);

  const wasLinkRevoked = !storedUser.active || savedUser.email !== storedUser.email;
  if (savedUser.status === 'invited' && wasLinkRevoked) await enqueueInvitation(transaction, id);
  return savedUser;
}
