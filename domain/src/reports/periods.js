// A period is `{ from, to }`: two YYYY-MM-DD dates, both included.
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import clamp from 'lodash/clamp.js';
import min from 'lodash/min.js';
import { addDaysToDate, countDaysBetween, toDateString } from '../common/dates.js';

const MIN_TREND_MONTHS = 6;
const MAX_TREND_MONTHS = 12;

const getRecentMonthBounds = (day, monthCount) => [
  startOfMonth(subMonths(day, monthCount - 1)),
  endOfMonth(day),
];

const BOUNDS_BY_PRESET = {
  this_week: (day) => [startOfISOWeek(day), endOfISOWeek(day)],
  this_month: (day) => getRecentMonthBounds(day, 1),
  last_month: (day) => getRecentMonthBounds(subMonths(day, 1), 1),
  this_quarter: (day) => [startOfQuarter(day), endOfQuarter(day)],
  last_6_months: (day) => getRecentMonthBounds(day, 6),
  last_12_months: (day) => getRecentMonthBounds(day, 12),
  this_year: (day) => [startOfYear(day), endOfYear(day)],
};

export const PERIOD_PRESETS = Object.keys(BOUNDS_BY_PRESET);

const toPeriod = ([start, end]) => ({ from: toDateString(start), to: toDateString(end) });

const countMonths = ({ from, to }) => differenceInCalendarMonths(parseISO(to), parseISO(from)) + 1;

export const getPresetPeriod = (preset, today) =>
  toPeriod(BOUNDS_BY_PRESET[preset](parseISO(today)));

/** Returns the dates that `period_preset` has on `today`, or else the fixed `from` and `to`. */
export const resolvePeriod = ({ period_preset: preset, from, to }, today) =>
  preset ? getPresetPeriod(preset, today) : { from, to };

export const isWholeMonths = ({ from, to }) =>
  isFirstDayOfMonth(parseISO(from)) && isLastDayOfMonth(parseISO(to));

/**
 * Returns the period of equal length just before `period`, in months if it is whole months.
 * While `period` is in progress on `today`, the result is cut to the same number of elapsed days.
 */
export function getPreviousPeriod(period, today) {
  const to = addDaysToDate(period.from, -1);
  const from = isWholeMonths(period)
    ? toDateString(subMonths(parseISO(period.from), countMonths(period)))
    : addDaysToDate(to, -countDaysBetween(period.from, period.to));

  const isInProgress = period.from <= today && today <= period.to;
  if (!isInProgress) return { from, to };
  return { from, to: min([to, addDaysToDate(from, countDaysBetween(period.from, today))]) };
}

/** Lists the 6 to 12 calendar months that lead up to the end of `period`, or to `today`. */
export function listTrendMonths(period, today) {
  const to = min([period.to, today]);
  const monthCount = clamp(countMonths({ ...period, to }), MIN_TREND_MONTHS, MAX_TREND_MONTHS);
  const [start, end] = getRecentMonthBounds(parseISO(to), monthCount);
  return eachMonthOfInterval({ start, end }).map((month) => toPeriod([month, endOfMonth(month)]));
}
