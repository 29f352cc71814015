import { addDaysToDate, getLocalDate, toInstant } from '@showlane/domain/common/dates';
import { addMinutes } from 'date-fns/addMinutes';
import memoize from 'lodash/memoize.js';
import { pickInteger } from './random.js';

export const TIME_ZONE = 'Europe/Dublin';
export const HISTORY_DAY_COUNT = 396;
const OPENING_TIME = '09:00';
const OPEN_MINUTES = 8 * 60;
const SLOT_MINUTES = 15;

/** In the seed, a `day` is an offset from the local date of `now`: -1 is yesterday. */
export function createSeedClock(now) {
  const currentDate = getLocalDate(now, TIME_ZONE);
  const getDate = memoize((day) => addDaysToDate(currentDate, day));
  const getInstant = (day, time) => toInstant(getDate(day), time, TIME_ZONE);
  const getOpeningInstant = memoize((day) => getInstant(day, OPENING_TIME));

  return {
    now,
    getDate,
    getInstant,
    getYear: (day) => Number(getDate(day).slice(0, 4)),
    getMonth: (day) => Number(getDate(day).slice(5, 7)),
    pickBusinessInstant: (day) =>
      addMinutes(getOpeningInstant(day), pickInteger(0, OPEN_MINUTES, SLOT_MINUTES)),
  };
}
