import { findConsentErrors } from '@showlane/domain/prospects/consent';
import { deriveProspectColumns } from '@showlane/domain/prospects/deriveProspectColumns';
import { advanceStatus, isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import isEmpty from 'lodash/isEmpty.js';
import { isRepeatedCreate } from '../../database/createRecordOnce.js';
import { assertNoEditConflict } from '../../http/assertNoEditConflict.js';
import { assertPermission } from '../../http/assertPermission.js';
import { ApiError, ConflictError, FieldError, RuleError } from '../../http/errors.js';
import { assertActiveTeamMember } from '../team/teamQueries.js';
import { getProspect, insertProspect, lockProspect, updateProspect } from './prospectQueries.js';

/**
 * Locks and returns a prospect. Every write to a prospect or under it starts here, which orders
 * it against closing, reassignment and erasure. Answers 404 if not visible and 410 if erased.
 */
export async function lockWritableProspect(transaction, id) {
  const prospect = await lockProspect(transaction, id);
  if (prospect.erased_at) throw new ApiError(410, 'prospect_erased', `Prospect ${id} was erased`);
  return prospect;
}

export function assertProspectOpen(prospect) {
  if (!isOpenStatus(prospect.status)) {
    throw new RuleError('prospect_closed', `Prospect ${prospect.id} has status ${prospect.status}`);
  }
}

/** Moves a locked `prospect` forward to `reachedStatus`, unless it is already there or beyond. */
export async function advanceProspectStatus(transaction, prospect, reachedStatus) {
  const status = advanceStatus(prospect.status, reachedStatus);
  if (status !== prospect.status) await updateProspect(transaction, prospect.id, { status });
}

async function getRepeatedProspect(transaction, user, id) {
  if (!(await isRepeatedCreate(transaction, { table: 'prospects', id, user }))) {
    throw new ConflictError('already_exists', 'The id belongs to a prospect that is not visible');
  }
  return getProspect(transaction, id);
}

export async function createProspect(transaction, user, input) {
  const ownerId = input.owner_id ?? user.id;
  const isForColleague = ownerId !== user.id;
  if (isForColleague) assertPermission(user, 'manageProspects');

  const prospect = await insertProspect(transaction, {
    ...input,
    dealer_id: user.org_id,
    owner_id: ownerId,
    first_owner_id: ownerId,
    created_by: user.id,
    ...deriveProspectColumns(input),
  });
  if (!prospect) {
    return { record: await getRepeatedProspect(transaction, user, input.id), isCreated: false };
  }

  // Checked last, so that a repeat still succeeds after its owner is deactivated.
  if (isForColleague) {
    await assertActiveTeamMember(transaction, { dealerId: user.org_id, userId: ownerId });
  }
  return { record: prospect, isCreated: true };
}

export async function editProspect(transaction, id, { previous_values, ...changes }) {
  const storedProspect = await lockWritableProspect(transaction, id);
  assertNoEditConflict(storedProspect, changes, previous_values);

  const editedProspect = { ...storedProspect, ...changes };
  const consentErrors = findConsentErrors(editedProspect);
  if (!isEmpty(consentErrors)) throw new FieldError(consentErrors);

  await updateProspect(transaction, id, {
    ...changes,
    ...deriveProspectColumns(editedProspect),
  });
  return getProspect(transaction, id);
}
