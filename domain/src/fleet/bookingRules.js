// A "period" is `{ start, end }`, two instants with `end` exclusive. A booking is a period.
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isBefore } from 'date-fns/isBefore';

export const MAX_BOOKING_DAYS = 90;
export const MAX_FUEL_LEVEL = 100;

/** The states in which a booking holds its slot. */
export const OPEN_BOOKING_STATES = ['booked', 'out'];

export const isOpenBooking = (booking) => OPEN_BOOKING_STATES.includes(booking.state);

export const arePeriodsOverlapping = (first, second) =>
  isBefore(first.start, second.end) && isBefore(second.start, first.end);

/** Returns the period that `booking` holds. It starts at the check-out, if that was early. */
export const getHeldPeriod = ({ start, end, checked_out_at: checkedOutAt }) => ({
  start: checkedOutAt && isBefore(checkedOutAt, start) ? checkedOutAt : start,
  end,
});

/** Returns the first of `bookings`, other than `candidate` itself, that holds part of its period. */
export const findOverlappingBooking = (bookings, candidate) =>
  bookings.find(
    (booking) =>
      booking.id !== candidate.id &&
      isOpenBooking(booking) &&
      arePeriodsOverlapping(getHeldPeriod(booking), candidate),
  );

/**
 * Whether the user who received `booking` may reschedule or extend it. An erased prospect accepts
 * no write, and a closed one no test drive that is not out yet.
 */
export function canChangePeriod(booking) {
  if (!booking.is_customer_visible || booking.prospect_erased_at) return false;
  return !booking.prospect_closed_at || booking.kind === 'courtesy' || booking.state === 'out';
}

export function findPeriodErrors({ start, end }) {
  const durationMs = differenceInMilliseconds(end, start);
  if (durationMs <= 0) return { end: 'booking_ends_before_start' };
  return durationMs > MAX_BOOKING_DAYS * millisecondsInDay ? { end: 'booking_too_long' } : {};
}

/** Returns the field errors of a whole booking that no single field's schema can find. */
export const findBookingErrors = (booking) => ({
  ...findPeriodErrors(booking),
  ...(!booking.prospect_id && !booking.customer_name && { customer_name: 'customer_required' }),
});

export const findReturnErrors = ({ out_km: outKm, in_km: inKm }) =>
  inKm < outKm ? { in_km: 'below_check_out_mileage' } : {};
