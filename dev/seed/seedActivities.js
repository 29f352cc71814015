import { subDays } from 'date-fns/subDays';
import { getScopeColumns } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { pickBoolean } from './random.js';

const DURATION_MINUTES_BY_TYPE = { call: 15, email: 15, sms: 15, visit: 30, meeting: 60 };
const CALENDAR_TYPES = ['call', 'visit', 'meeting'];
const ON_TIME_PROBABILITY = 0.8;

const buildActivities = (history) =>
  history.activities.map(({ type, dueAt, note, isDone }, index) => {
    const plannedAt = history.activities[index - 1]?.dueAt ?? history.createdAt;
    const isDoneLate =
      isDone && index > 0 && !pickBoolean(ON_TIME_PROBABILITY * history.dealer.skill);
    return {
      ...getScopeColumns(history),
      user_id: history.owner.id,
      created_by: history.owner.id,
      type,
      note,
      due_at: isDoneLate ? subDays(dueAt, 1) : dueAt,
      duration_minutes: DURATION_MINUTES_BY_TYPE[type],
      done_at: isDone ? dueAt : null,
      sync_to_calendar: !isDone && CALENDAR_TYPES.includes(type),
      created_at: plannedAt,
      updated_at: isDone ? dueAt : plannedAt,
    };
  });

export const seedActivities = ({ transaction, histories }) =>
  insertRows(transaction, 'activities', histories.flatMap(buildActivities));
