import { canCompleteFlag } from '@showlane/domain/management/canCompleteFlag';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { FieldError, ForbiddenError } from '../../http/errors.js';
import {
  findActiveDealerUser,
  findDealerBelow,
  getFlag,
  insertFlag,
  updateFlagState,
} from './flagQueries.js';

async function resolveDealerTarget(transaction, director, input) {
  const dealer = await findDealerBelow(transaction, director.org_id, input.target_org_id);
  if (!dealer) throw new FieldError({ target_org_id: 'unknown_record' });
  return { dealer_id: dealer.id, target_org_id: dealer.id };
}

// Beside a target_user_id, target_org_id only states the dealer at which that user must work.
async function resolveUserTarget(transaction, input) {
  const user = await findActiveDealerUser(transaction, input.target_user_id);
  if (!user) throw new FieldError({ target_user_id: 'unknown_record' });
  if (input.target_org_id && input.target_org_id !== user.org_id) {
    throw new FieldError({ target_user_id: 'not_team_member' });
  }
  return { dealer_id: user.org_id, target_user_id: user.id };
}

async function storeNewFlag(transaction, director, input) {
  const target = input.target_user_id
    ? await resolveUserTarget(transaction, input)
    : await resolveDealerTarget(transaction, director, input);
  return insertFlag(transaction, {
    ...target,
    id: input.id,
    area: input.area,
    note: input.note,
    source_org_id: director.org_id,
    created_by: director.id,
  });
}

export async function raiseFlag(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'improvement_flags', id: input.id, user },
    () => storeNewFlag(transaction, user, input),
  );
  return { record: await getFlag(transaction, id), isCreated };
}

export async function setFlagState(transaction, user, id, state) {
  if (!canCompleteFlag(user, await getFlag(transaction, id))) {
    throw new ForbiddenError(`User ${user.id} does not own flag ${id}`);
  }
  const isDone = state === 'done';
  await updateFlagState(transaction, id, {
    state,
    done_by: isDone ? user.id : null,
    done_at: isDone ? new Date() : null,
  });
  return getFlag(transaction, id);
}
