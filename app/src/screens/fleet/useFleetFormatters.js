import { minutesInDay } from 'date-fns/constants';
import upperFirst from 'lodash/upperFirst';
import { useFormatMileage } from '../../hooks/useFormatMileage';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the common formatters, and those for distances and booking periods. */
export function useFleetFormatters() {
  const formatMileage = useFormatMileage();
  const formatters = useFormatters();
  const { formatDayAndTime, formatDuration, formatElapsedTime, formatTime, getDayOffset } =
    formatters;

  /** `{ start: "10:00", end: "11:00" }`, with the days if the period spans more than one. */
  function formatPeriodBounds({ start, end }) {
    const formatBound = getDayOffset(start) === getDayOffset(end) ? formatTime : formatDayAndTime;
    return { start: formatBound(start), end: formatBound(end) };
  }

  return {
    ...formatters,
    formatPeriodBounds,
    /** "Today, 10:00 – 11:00". */
    formatPeriod: (period) =>
      upperFirst(`${formatDayAndTime(period.start)} – ${formatPeriodBounds(period).end}`),
    /** "10:00" today, and "tomorrow, 10:00" on any other day. */
    formatNearTime: (instant) =>
      getDayOffset(instant) === 0 ? formatTime(instant) : formatDayAndTime(instant),
    /** "45 min" or "2 days". */
    formatBookingLength: (minuteCount) =>
      minuteCount < minutesInDay ? formatDuration(minuteCount) : formatElapsedTime(minuteCount),
    formatMileage,
  };
}
