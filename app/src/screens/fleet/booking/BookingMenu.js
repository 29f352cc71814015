import { isBefore } from 'date-fns/isBefore';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getBookingTitle } from '../fleetTitles';
import { useBookingCancellation } from './useBookingCancellation';

export const BookingMenu = ({ booking }) => {
  const { t } = useTranslation();
  const { requestCancellation } = useBookingCancellation(booking);
  const hasStarted = isBefore(booking.start, useCurrentTime());

  const items = [
    hasStarted && {
      icon: UserRound,
      label: t('fleet.noShow.confirm'),
      onPress: () => requestCancellation({ isNoShow: true }),
    },
    {
      icon: CalendarX,
      tone: 'danger',
      label: t('fleet.cancel.confirm'),
      onPress: () => requestCancellation({ isNoShow: false }),
    },
  ];

  return <MenuButton title={getBookingTitle(booking)} items={items} />;
};
