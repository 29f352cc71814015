import { useNavigation } from '@react-navigation/native';
import { isBefore } from 'date-fns/isBefore';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useVehicle } from '../../../hooks/useVehicles';
import { getBookingTitle } from '../fleetTitles';

/** Says why `booking`'s car cannot be checked out now, or should not be yet. */
export const CheckOutWarning = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime, getDayOffset } = useFormatters();
  const { data: vehicle } = useVehicle(booking.vehicle_id);
  if (!vehicle) return null;
  const { current_booking: currentBooking, next_booking: nextBooking } = vehicle;

  if (currentBooking) {
    const action = {
      label: t('fleet.checkOut.returnFirst'),
      onPress: () => navigation.push('BookingReturn', { bookingId: currentBooking.id }),
    };
    return <Notice message={t('fleet.checkOut.stillOut')} action={action} />;
  }
  if (vehicle.status === 'maintenance') {
    return <Notice icon={Wrench} message={t('errors.vehicle_in_maintenance')} />;
  }
  if (nextBooking && isBefore(nextBooking.start, booking.start)) {
    const message = t('fleet.checkOut.earlierBooking', {
      name: getBookingTitle(nextBooking),
      time: formatDayAndTime(nextBooking.start),
    });
    return <Notice message={message} />;
  }
  if (getDayOffset(booking.start) > 0) {
    return (
      <Notice message={t('fleet.checkOut.early', { time: formatDayAndTime(booking.start) })} />
    );
  }
  return null;
};
