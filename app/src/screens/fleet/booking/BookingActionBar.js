import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ExtendBookingSheet } from './ExtendBookingSheet';
import { NoShowButton } from './NoShowButton';

/** The next steps of a booking that is booked, missed, out or overdue. */
export const BookingActionBar = ({ booking, status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExtending, setIsExtending] = useState(false);

  const openScreen = (name) => navigation.navigate(name, { bookingId: booking.id });

  if (status === 'missed') {
    return (
      <ActionBar>
        <NoShowButton booking={booking} />
        <AppButton
          icon={CalendarClock}
          label={t('fleet.rebook')}
          onPress={() => openScreen('BookingForm')}
        />
      </ActionBar>
    );
  }

  if (status === 'booked') {
    return (
      <ActionBar>
        <AppButton
          label={t('fleet.reschedule')}
          variant="secondary"
          onPress={() => openScreen('BookingForm')}
        />
        <AppButton
          icon={KeyRound}
          label={t('fleet.checkOut.title')}
          onPress={() => openScreen('BookingCheckOut')}
        />
      </ActionBar>
    );
  }

  return (
    <>
      <ActionBar>
        {booking.is_customer_visible && (
          <AppButton
            label={t('fleet.extend.label')}
            variant="secondary"
            onPress={() => setIsExtending(true)}
          />
        )}
        <AppButton
          icon={Undo2}
          label={t('fleet.return.title')}
          onPress={() => openScreen('BookingReturn')}
        />
      </ActionBar>
      {isExtending && (
        <ExtendBookingSheet booking={booking} onClose={() => setIsExtending(false)} />
      )}
    </>
  );
};
