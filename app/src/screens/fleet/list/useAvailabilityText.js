import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/joinDetails';
import { getBookingTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';

/** Returns the line of a vehicle's card that says who has it, or when it is free. */
export function useAvailabilityText({ vehicle, status, dayBookings, isToday }) {
  const { t } = useTranslation();
  const { formatNearTime, getDayOffset } = useFleetFormatters();
  const { current_booking: currentBooking, next_booking: nextBooking } = vehicle;

  const describeBooking = (key, booking, instant) =>
    t(`fleet.availability.${key}`, {
      name: getBookingTitle(booking),
      time: formatNearTime(instant),
    });

  if (status === 'maintenance') return t('fleet.availability.maintenance');
  if (!isToday) {
    return joinDetails(
      t('fleet.availability.bookingCount', { count: dayBookings.length }),
      dayBookings.map(getBookingTitle).join(', '),
    );
  }
  if (currentBooking) return describeBooking('dueBack', currentBooking, currentBooking.end);
  if (status === 'booked') return describeBooking('next', nextBooking, nextBooking.start);
  if (nextBooking && getDayOffset(nextBooking.start) === 0) {
    return describeBooking('freeUntil', nextBooking, nextBooking.start);
  }
  return t('fleet.availability.freeToday');
}
