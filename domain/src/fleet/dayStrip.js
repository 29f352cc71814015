import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { getDayBounds, toInstant } from '../common/dates.js';
import { arePeriodsOverlapping } from './bookingRules.js';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_END_TIME = '18:00';

// An even step keeps the range's midpoint, which is labelled, on a whole hour.
const RANGE_STEP_HOURS = 2;

function countHoursInSteps(earlier, later) {
  const hourCount = differenceInHours(later, earlier, { roundingMethod: 'ceil' });
  return Math.ceil(hourCount / RANGE_STEP_HOURS) * RANGE_STEP_HOURS;
}

/**
 * Returns the period that the strip of `date` spans: 08:00 to 18:00, widened to include every
 * start and end of `periods` that falls on that date.
 */
export function getStripRange({ date, timeZone, periods }) {
  const day = getDayBounds(date, timeZone);
  const start = toInstant(date, DEFAULT_START_TIME, timeZone);
  const end = toInstant(date, DEFAULT_END_TIME, timeZone);
  const instants = periods
    .filter((period) => arePeriodsOverlapping(period, day))
    .flatMap((period) => [new Date(period.start), new Date(period.end)])
    .filter((instant) => instant >= day.start && instant <= day.end);

  return {
    start: clamp(addHours(start, -countHoursInSteps(min([start, ...instants]), start)), day),
    end: clamp(addHours(end, countHoursInSteps(end, max([end, ...instants]))), day),
  };
}

/** Returns where `instant` lies in `range`, from 0 at its start to 1 at its end. */
export const getStripOffset = (instant, range) =>
  (clamp(instant, range) - range.start) / (range.end - range.start);
