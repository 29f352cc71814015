import { countDaysBetween, getCurrentDate, getLocalDate } from '@showlane/domain/common/dates';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { i18n } from '../locales/i18n';

const DAY_KEY_BY_OFFSET = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** Formats times relative to today. Results start in lower case, to sit inside a sentence. */
export function createRelativeFormatters(formatters, timeZone) {
  /** Days from today to `instant`: negative in the past. */
  const getDayOffset = (instant) =>
    countDaysBetween(getCurrentDate(timeZone), getLocalDate(instant, timeZone));

  /** "today", "tomorrow", "Monday" within the coming week, or "Tue 5 Jan". */
  function formatRelativeDay(instant) {
    const dayOffset = getDayOffset(instant);
    if (dayOffset in DAY_KEY_BY_OFFSET) return i18n.t(DAY_KEY_BY_OFFSET[dayOffset]);
    if (dayOffset > 0 && dayOffset < daysInWeek)
      return formatters.formatDatePattern(instant, 'EEEE');
    return formatters.formatWeekdayDate(instant);
  }

  /** "45 min", "2 hours" or "1 h 30". */
  function formatDuration(minuteCount) {
    const hours = Math.floor(minuteCount / minutesInHour);
    const minutes = minuteCount % minutesInHour;
    if (hours === 0) return i18n.t('time.minutes', { count: minutes });
    if (minutes === 0) return i18n.t('time.hours', { count: hours });
    return i18n.t('time.hoursAndMinutes', { hours, minutes });
  }

  /** A duration rounded down to its largest unit: "25 min", "3 hours" or "2 days". */
  function formatElapsedTime(minuteCount) {
    if (minuteCount >= minutesInDay) {
      return i18n.t('time.days', { count: Math.floor(minuteCount / minutesInDay) });
    }
    if (minuteCount >= minutesInHour) {
      return i18n.t('time.hours', { count: Math.floor(minuteCount / minutesInHour) });
    }
    return i18n.t('time.minutes', { count: Math.max(Math.floor(minuteCount), 1) });
  }

  return {
    getDayOffset,
    formatRelativeDay,
    formatDuration,
    formatElapsedTime,
    /** "today, 10:00". */
    formatDayAndTime: (instant) =>
      `${formatRelativeDay(instant)}, ${formatters.formatTime(instant)}`,
  };
}
