import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { CheckOutButton } from '../checkOut/CheckOutButton';
import { ReturnButton } from '../checkOut/ReturnButton';

/** Leads with the return or check-out that is due, if any. A new booking starts on `date`. */
export const VehicleActionBar = ({ vehicle, status, date }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current_booking: currentBooking, next_booking: nextBooking } = vehicle;
  const canCheckOut = status === 'booked' && nextBooking.is_customer_visible;

  const openBookingForm = () =>
    navigation.navigate('BookingForm', { vehicleId: vehicle.id, kind: vehicle.kind, date });

  if (!currentBooking && !canCheckOut) {
    return (
      <ActionBar>
        <AppButton icon={CalendarPlus} label={t('fleet.vehicle.book')} onPress={openBookingForm} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      <AppButton variant="secondary" label={t('fleet.vehicle.book')} onPress={openBookingForm} />
      {currentBooking ? (
        <ReturnButton booking={currentBooking} />
      ) : (
        <CheckOutButton booking={nextBooking} />
      )}
    </ActionBar>
  );
};
