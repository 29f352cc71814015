import { hasPermission } from '@showlane/domain/accounts/permissions';
import { getCurrentDate } from '@showlane/domain/common/dates';
import { fetchLists } from '../../database/fetchLists.js';
import { selectActionsOpenSince } from './actionQueries.js';
import { countOpenFlags, listFlags, selectOwnFlagsOpenSince } from './flagQueries.js';
import { findMeeting } from './meetingQueries.js';
import { listTeamDay } from './teamDayQueries.js';

const MAX_OPEN_FLAG_COUNT = 5;

const getDirectorToday = async (transaction) => ({
  open_flags: (await listFlags(transaction, { state: 'open', limit: MAX_OPEN_FLAG_COUNT })).items,
  open_flag_count: await countOpenFlags(transaction),
});

// A task stays for the rest of the day on which it is completed, so that this can be undone.
const getOwnTasks = (transaction, user, date) =>
  fetchLists(transaction, {
    meeting_actions: selectActionsOpenSince(transaction, user, date).where(
      'owner_id',
      '=',
      user.id,
    ),
    flags: selectOwnFlagsOpenSince(transaction, user, date),
  });

export async function getManagementToday(transaction, user) {
  if (hasPermission(user, 'raiseFlags')) return getDirectorToday(transaction);
  if (!hasPermission(user, 'completeTasks')) return {};

  const date = getCurrentDate(user.time_zone);
  const tasks = await getOwnTasks(transaction, user, date);
  if (!hasPermission(user, 'manageMeetings')) return tasks;
  return {
    ...tasks,
    team: await listTeamDay(transaction, user, date),
    meeting_held_at: (await findMeeting(transaction, user.org_id, date))?.created_at ?? null,
  };
}
