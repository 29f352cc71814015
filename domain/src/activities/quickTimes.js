import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { addDaysToDate, getLocalDate, toInstant } from '../common/dates.js';

const DAY_COUNT_BY_CHOICE = { tomorrow: 1, in_three_days: 3, next_week: 7 };
const MORNING_TIME = '10:00';
const ROUNDING_MINUTES = 5;

export const QUICK_TIME_CHOICES = ['in_one_hour', ...Object.keys(DAY_COUNT_BY_CHOICE)];

/** Returns the ISO instant that one of QUICK_TIME_CHOICES means at `currentTime`. */
export function resolveQuickTime(choice, currentTime, timeZone) {
  if (choice === 'in_one_hour') {
    return roundToNearestMinutes(addHours(currentTime, 1), {
      nearestTo: ROUNDING_MINUTES,
    }).toISOString();
  }
  const date = addDaysToDate(getLocalDate(currentTime, timeZone), DAY_COUNT_BY_CHOICE[choice]);
  return toInstant(date, MORNING_TIME, timeZone).toISOString();
}

export const DEFAULT_DURATION_MINUTES = { call: 15, visit: 30, email: 15, sms: 15, meeting: 60 };
