import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';
import { getHeldPeriod } from './bookingRules.js';

const BOOKED_LEAD_MINUTES = 60;

const STATUS_AFTER_END = { booked: 'missed', out: 'overdue' };

/** Returns the booking's state, or the more specific "missed", "overdue" or "no_show". */
export function getBookingStatus({ state, end, no_show: isNoShow }, now) {
  if (isNoShow) return 'no_show';
  return isAfter(end, now) ? state : (STATUS_AFTER_END[state] ?? state);
}

/** A car that is neither out nor in maintenance is "booked" from an hour before `next_booking`. */
export function getVehicleStatus({ status, next_booking: nextBooking }, now) {
  if (status === 'out' || status === 'maintenance') return status;

  const isBooked =
    nextBooking &&
    !isAfter(nextBooking.start, addMinutes(now, BOOKED_LEAD_MINUTES)) &&
    isAfter(nextBooking.end, now);
  return isBooked ? 'booked' : 'available';
}

/** Returns the vehicle's status, or the more specific "inactive" or "overdue". */
export function getDetailedVehicleStatus(vehicle, now) {
  if (!vehicle.active) return 'inactive';
  return vehicle.current_booking
    ? getBookingStatus(vehicle.current_booking, now)
    : getVehicleStatus(vehicle, now);
}

export const isVehicleBookable = ({ active, status }) => active && status !== 'maintenance';

/** Returns the held period, with its end moved to the return, or to `now` for an overdue car. */
export const getOccupiedPeriod = (booking, now) => ({
  start: new Date(getHeldPeriod(booking).start),
  end:
    booking.state === 'out'
      ? max([booking.end, now])
      : new Date(booking.returned_at ?? booking.end),
});
