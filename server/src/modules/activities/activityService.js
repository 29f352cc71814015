import { advanceStatus } from '@showlane/domain/prospects/prospectStatus';
import { addHours } from 'date-fns/addHours';
import { isRepeatedCreate } from '../../database/createRecordOnce.js';
import { assertNoEditConflict } from '../../http/assertNoEditConflict.js';
import { FieldError, RuleError } from '../../http/errors.js';
import { updateProspect } from '../prospects/prospectQueries.js';
import { lockWritableProspect } from '../prospects/prospectService.js';
import { getActivity, getContactTimes, insertActivity, updateActivity } from './activityQueries.js';

// done_at comes from the device's clock, which may run a little fast.
const CLOCK_TOLERANCE_HOURS = 1;

function assertNotDoneInFuture(doneAt) {
  if (doneAt && new Date(doneAt) > addHours(new Date(), CLOCK_TOLERANCE_HOURS)) {
    throw new FieldError({ done_at: 'done_in_future' });
  }
}

/** Brings a locked prospect's contact times and status in line with its completed activities. */
export async function refreshProspectContact(transaction, prospect) {
  const contactTimes = await getContactTimes(transaction, prospect.id);
  const reachedStatus = contactTimes.first_contacted_at ? 'contacted' : 'new';
  await updateProspect(transaction, prospect.id, {
    ...contactTimes,
    status: advanceStatus(prospect.status, reachedStatus),
  });
}

async function addActivity(transaction, user, prospect, input) {
  if (prospect.duplicate_of_id) {
    throw new RuleError('prospect_duplicate', `Prospect ${prospect.id} has duplicate_of_id`);
  }
  assertNotDoneInFuture(input.done_at);
  const activity = await insertActivity(transaction, {
    ...input,
    dealer_id: prospect.dealer_id,
    owner_id: prospect.owner_id,
    user_id: input.done_at ? user.id : prospect.owner_id,
    created_by: user.id,
  });
  if (activity.done_at) await refreshProspectContact(transaction, prospect);
  return activity;
}

/** A planned activity is for the prospect's owner. A completed one is credited to `user`. */
export async function createActivity(transaction, user, input) {
  const prospect = await lockWritableProspect(transaction, input.prospect_id);
  if (await isRepeatedCreate(transaction, { table: 'activities', id: input.id, user })) {
    return { record: await getActivity(transaction, input.id), isCreated: false };
  }
  return { record: await addActivity(transaction, user, prospect, input), isCreated: true };
}

export async function editActivity(transaction, user, id, { previous_values, ...changes }) {
  const { prospect_id: prospectId } = await getActivity(transaction, id);
  const prospect = await lockWritableProspect(transaction, prospectId);
  // Read again under the lock, since another edit may have committed while waiting for it.
  const storedActivity = await getActivity(transaction, id);
  assertNoEditConflict(storedActivity, changes, previous_values);
  assertNotDoneInFuture(changes.done_at);

  const editedActivity = { ...storedActivity, ...changes };
  if (editedActivity.done_at && changes.cancelled_at) {
    throw new RuleError('activity_done', `Activity ${id} has done_at and cannot be cancelled`);
  }

  // Work done offline still counts if the activity was cancelled elsewhere in the meantime.
  const isCompleting = changes.done_at && !storedActivity.done_at;
  const activity = await updateActivity(transaction, id, {
    ...changes,
    user_id: isCompleting ? user.id : storedActivity.user_id,
    cancelled_at: isCompleting ? null : editedActivity.cancelled_at,
  });
  if ('done_at' in changes) await refreshProspectContact(transaction, prospect);
  return activity;
}
