import { useNavigation } from '@react-navigation/native';
import { canChangePeriod } from '@showlane/domain/fleet/bookingRules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { CheckOutButton } from '../checkOut/CheckOutButton';
import { ReturnButton } from '../checkOut/ReturnButton';
import { ExtendBookingSheet } from './ExtendBookingSheet';
import { NoShowButton } from './NoShowButton';

/** The next steps of a booking that is booked, missed, out or overdue. */
export const BookingActionBar = ({ booking, status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExtending, setIsExtending] = useState(false);
  const isChangeable = canChangePeriod(booking);

  const openBookingForm = () => navigation.navigate('BookingForm', { bookingId: booking.id });

  if (status === 'missed') {
    return (
      <ActionBar>
        <NoShowButton booking={booking} />
        {isChangeable && (
          <AppButton icon={CalendarClock} label={t('fleet.rebook')} onPress={openBookingForm} />
        )}
      </ActionBar>
    );
  }

  if (status === 'booked') {
    return (
      <ActionBar>
        {isChangeable && (
          <AppButton label={t('fleet.reschedule')} variant="secondary" onPress={openBookingForm} />
        )}
        <CheckOutButton booking={booking} />
      </ActionBar>
    );
  }

  return (
    <>
      <ActionBar>
        {isChangeable && (
          <AppButton
            label={t('fleet.extend.label')}
            variant="secondary"
            onPress={() => setIsExtending(true)}
          />
        )}
        <ReturnButton booking={booking} />
      </ActionBar>
      {isExtending && (
        <ExtendBookingSheet booking={booking} onClose={() => setIsExtending(false)} />
      )}
    </>
  );
};
