import { addDaysToDate, getCurrentDate } from '@showlane/domain/common/dates';
import { getUserTargets } from '@showlane/domain/management/targets';
import sortBy from 'lodash/sortBy.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ConflictError, FieldError, RuleError } from '../../http/errors.js';
import { listTeamMembers } from '../team/teamQueries.js';
import { insertActions, listActionsById, selectActionsOpenSince } from './actionQueries.js';
import { getDayResults } from './getDayResults.js';
import {
  addTargetNames,
  findMeeting,
  findPreviousMeeting,
  getMeeting,
  insertMeeting,
  updateMeeting,
} from './meetingQueries.js';

/** Lists the open actions, and those that were completed since the previous meeting. */
async function listActionsToReview(transaction, user, date) {
  const previous = await findPreviousMeeting(transaction, user.org_id, date);
  const actions = await selectActionsOpenSince(transaction, user, previous?.date ?? date).execute();
  if (!previous) return actions;
  return actions.filter((action) => !action.done_at || action.done_at > previous.created_at);
}

/** Returns today's meeting. Until it is saved, `id` is null and the last targets are proposed. */
export async function getCurrentMeeting(transaction, user) {
  const date = getCurrentDate(user.time_zone);
  const meeting = await findMeeting(transaction, user.org_id, date);
  const latestMeeting = meeting ?? (await findPreviousMeeting(transaction, user.org_id, date));
  const team = await listTeamMembers(transaction, user.org_id);
  const salespeople = team.filter(({ role }) => role !== 'manager');
  return {
    id: meeting?.id ?? null,
    date,
    results_date: meeting?.results_date ?? addDaysToDate(date, -1),
    targets: salespeople.map(({ id, name }) => ({
      user_id: id,
      name,
      ...getUserTargets(latestMeeting?.targets ?? [], id),
    })),
    actions: await listActionsToReview(transaction, user, date),
    team,
  };
}

export async function getMeetingDetail(transaction, id) {
  const meeting = await getMeeting(transaction, id);
  return {
    ...meeting,
    targets: sortBy(await addTargetNames(transaction, meeting.targets), 'name'),
    actions: await listActionsById(transaction, meeting.actions),
    results: await getDayResults(transaction, meeting.dealer_id, meeting.results_date),
  };
}

async function assertValidMeeting(transaction, user, date, input) {
  const { results_date: resultsDate, targets = [], actions = [] } = input;
  if (date !== getCurrentDate(user.time_zone)) {
    throw new RuleError('meeting_not_today', `Meeting date ${date} is not the current date`);
  }
  if (resultsDate > date) throw new FieldError({ results_date: 'too_large' });

  // Someone deactivated during the meeting may keep a target, so that the form can still be saved.
  const namedTargets = await addTargetNames(transaction, targets);
  if (namedTargets.some(({ name }) => name === null)) {
    throw new RuleError('target_not_team_member', 'A user_id in targets is not at this dealer');
  }
  const memberIds = (await listTeamMembers(transaction, user.org_id)).map(({ id }) => id);
  if (actions.some((action) => !memberIds.includes(action.owner_id))) {
    throw new RuleError('owner_not_team_member', 'An owner_id in actions is not active here');
  }
}

async function storeMeetingContent(transaction, user, { id, date }, input) {
  const { results_date: resultsDate, targets, actions = [] } = input;
  const newActions = actions.map((action) => ({
    ...action,
    dealer_id: user.org_id,
    meeting_date: date,
  }));
  if (newActions.length > 0) await insertActions(transaction, newActions);

  const reviewedActions = await listActionsToReview(transaction, user, date);
  await updateMeeting(transaction, id, {
    results_date: resultsDate,
    targets: targets && JSON.stringify(targets),
    actions: JSON.stringify(reviewedActions.map((action) => action.id)),
  });
}

async function storeNewMeeting(transaction, user, input) {
  const date = input.date ?? getCurrentDate(user.time_zone);
  await assertValidMeeting(transaction, user, date, input);
  const meeting = await insertMeeting(transaction, {
    id: input.id,
    dealer_id: user.org_id,
    date,
    results_date: addDaysToDate(date, -1),
    created_by: user.id,
  });
  if (!meeting) {
    throw new ConflictError('meeting_exists', `The dealer already has a meeting on ${date}`);
  }
  await storeMeetingContent(transaction, user, meeting, input);
  return meeting.id;
}

export async function createMeeting(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'meeting_notes', id: input.id, user },
    () => storeNewMeeting(transaction, user, input),
  );
  return { record: await getMeetingDetail(transaction, id), isCreated };
}

export async function editMeeting(transaction, user, id, input) {
  const meeting = await getMeeting(transaction, id);
  await assertValidMeeting(transaction, user, meeting.date, input);
  await storeMeetingContent(transaction, user, meeting, input);
  return getMeetingDetail(transaction, id);
}
