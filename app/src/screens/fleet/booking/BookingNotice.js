import { getBookingStatus } from '@showlane/domain/fleet/fleetStatus';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useFormatters } from '../../../hooks/useFormatters';

/** Says what is wrong with a booking, if anything: it is late, or its car cannot leave. */
export const BookingNotice = ({ booking, now }) => {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const status = getBookingStatus(booking, now);

  if (status === 'overdue') {
    const duration = formatElapsedTime(differenceInMinutes(now, booking.end));
    return (
      <Notice
        tone="danger"
        icon={AlarmClock}
        message={t('fleet.booking.overdueNotice', { duration })}
      />
    );
  }
  if (status === 'missed') return <Notice message={t('fleet.booking.missedNotice')} />;
  if (status === 'booked' && booking.vehicle.status === 'maintenance') {
    return <Notice icon={Wrench} message={t('errors.vehicle_in_maintenance')} />;
  }
  return null;
};
