// A "date" is a YYYY-MM-DD string with no time zone. An "instant" is a Date or an ISO 8601 string.
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date that `dateObject` shows in its own time zone. */
export const toDateString = (dateObject) => lightFormat(dateObject, 'yyyy-MM-dd');

/** Returns a Date whose getters, and so every date-fns function, read `instant` in `timeZone`. */
const toZonedDate = (instant, timeZone) => new TZDate(new Date(instant), timeZone);

export const getLocalDate = (instant, timeZone) => toDateString(toZonedDate(instant, timeZone));

/** Returns the wall-clock time of `instant` in `timeZone` as HH:mm. */
export const getLocalTime = (instant, timeZone) =>
  lightFormat(toZonedDate(instant, timeZone), 'HH:mm');

export const getCurrentDate = (timeZone) => getLocalDate(new Date(), timeZone);

export const addDaysToDate = (date, dayCount) => toDateString(addDays(parseISO(date), dayCount));

export const countDaysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));

/** Returns the instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function toInstant(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

/** Returns the instants that bound `date` in `timeZone`. `end` is exclusive. */
export const getDayBounds = (date, timeZone) => ({
  start: toInstant(date, '00:00', timeZone),
  end: toInstant(addDaysToDate(date, 1), '00:00', timeZone),
});
