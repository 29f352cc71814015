import { addDaysToDate, getCurrentDate, toInstant } from '@showlane/domain/common/dates';
import { createUser, getRow, insertRow, postRecord } from './factories.js';
import { createSalesTeam } from './pipelineFactories.js';

const TIME_ZONE = 'Europe/Dublin';

export const getRelativeDate = (dayOffset) => addDaysToDate(getCurrentDate(TIME_ZONE), dayOffset);

export const getRelativeNoon = (dayOffset) =>
  toInstant(getRelativeDate(dayOffset), '12:00', TIME_ZONE);

/** Creates a sales team and the director of its region. */
export async function createManagedTeam(context) {
  const team = await createSalesTeam(context);
  const dealer = await getRow(context, 'organisations', team.manager.org_id);
  const director = await createUser(context, {
    role: 'director',
    name: 'Niamh Kelly',
    org_id: dealer.parent_id,
  });
  return { ...team, director };
}

export const insertPastMeeting = (context, manager, { dayOffset = -1, targets = [] } = {}) =>
  insertRow(context, 'meeting_notes', {
    dealer_id: manager.org_id,
    date: getRelativeDate(dayOffset),
    results_date: getRelativeDate(dayOffset - 1),
    targets: JSON.stringify(targets),
    created_by: manager.id,
    created_at: getRelativeNoon(dayOffset),
  });

export const insertMeetingAction = (context, meeting, owner, values = {}) =>
  insertRow(context, 'meeting_actions', {
    dealer_id: meeting.dealer_id,
    meeting_date: meeting.date,
    owner_id: owner.id,
    text: 'Confirm the test drives',
    ...values,
  });

export const buildFlagBody = (values) => ({
  area: 'follow_up_rate',
  note: 'Clear the overdue calls.',
  ...values,
});

export const createFlag = (director, values) =>
  postRecord(director, '/flags', buildFlagBody(values));
