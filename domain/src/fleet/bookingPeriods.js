import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { addDaysToDate, getLocalDate, toInstant } from '../common/dates.js';
import { findOverlappingBooking } from './bookingRules.js';

const EARLIEST_START_TIME = '09:00';
const LATEST_START_TIME = '19:00';
const START_STEP_MINUTES = 15;

export const DEFAULT_DURATION_MINUTES = { test_drive: 60, courtesy: 24 * 60 };

export const getDurationMinutes = ({ start, end }) => differenceInMinutes(end, start);

export const buildPeriod = (start, durationMinutes) => ({
  start: new Date(start).toISOString(),
  end: addMinutes(start, durationMinutes).toISOString(),
});

/** Suggests the next quarter hour of the working day, on `date` or as soon after it as possible. */
export function suggestBookingPeriod({ kind, now, timeZone, date = getLocalDate(now, timeZone) }) {
  const nextStep = roundToNearestMinutes(now, {
    nearestTo: START_STEP_MINUTES,
    roundingMethod: 'ceil',
  });
  const startDate = getLocalDate(
    max([now, toInstant(date, EARLIEST_START_TIME, timeZone)]),
    timeZone,
  );
  const isTooLate = nextStep > toInstant(startDate, LATEST_START_TIME, timeZone);
  const earliestStart = toInstant(
    addDaysToDate(startDate, isTooLate ? 1 : 0),
    EARLIEST_START_TIME,
    timeZone,
  );

  return buildPeriod(max([nextStep, earliestStart]), DEFAULT_DURATION_MINUTES[kind]);
}

/** Returns the earliest period of `candidate`'s length, from its start on, that `bookings` leave free. */
export function findNextFreePeriod(bookings, candidate) {
  const { id, start, end } = candidate;
  const overlappingBooking = findOverlappingBooking(bookings, candidate);
  if (!overlappingBooking) return { start, end };

  const laterPeriod = buildPeriod(overlappingBooking.end, getDurationMinutes(candidate));
  return findNextFreePeriod(bookings, { id, ...laterPeriod });
}
