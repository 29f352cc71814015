import { getLocalDate, getLocalTime } from '@showlane/domain/common/dates';
import { findOverlappingBooking, getHeldPeriod } from '@showlane/domain/fleet/bookingRules';
import { ConflictError } from '../../http/errors.js';
import { listPeriodBookings } from './bookingListQueries.js';

const formatInstant = (instant, timeZone) =>
  `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;

/**
 * Answers 409 with the `overlap` period if another booking holds part of `booking`'s slot. The
 * caller holds the vehicle's lock. The constraint bookings_no_overlap also forbids overlaps, but
 * its error cannot name a row that row-level security hides.
 */
export async function assertSlotFree(transaction, user, booking) {
  const bookings = await listPeriodBookings(transaction, [booking.vehicle_id], booking);
  const overlappingBooking = findOverlappingBooking(bookings, booking);
  if (!overlappingBooking) return;

  const { start, end } = getHeldPeriod(overlappingBooking);
  const periodText = `${formatInstant(start, user.time_zone)} to ${formatInstant(end, user.time_zone)}`;
  throw new ConflictError(
    'booking_overlap',
    `Vehicle ${booking.vehicle_id} is booked from ${periodText} (${user.time_zone})`,
    { overlap: { start, end } },
  );
}
