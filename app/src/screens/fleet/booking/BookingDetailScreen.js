import { getBookingStatus } from '@showlane/domain/fleet/fleetStatus';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { VehicleFallbackScreen } from '../../../components/vehicles/VehicleFallbackScreen';
import { VehicleHero } from '../../../components/vehicles/VehicleHero';
import { usePermission } from '../../../contexts/AuthContext';
import { useBooking } from '../../../hooks/useBookings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { FleetStatusBadge } from '../FleetStatusBadge';
import { useFleetFormatters } from '../useFleetFormatters';
import { BookingActionBar } from './BookingActionBar';
import { BookingDetailsSection } from './BookingDetailsSection';
import { BookingMenu } from './BookingMenu';
import { BookingNotice } from './BookingNotice';
import { CustomerAndCarSection } from './CustomerAndCarSection';
import { ReadingsSection } from './ReadingsSection';

export const BookingDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useFleetFormatters();
  const now = useCurrentTime();
  const canWriteBookings = usePermission('writeBookings');
  const query = useBooking(route.params.bookingId);
  const booking = getQueryRecord(query);

  if (!booking) return <VehicleFallbackScreen title={t('fleet.booking.title')} query={query} />;

  const status = getBookingStatus(booking, now);
  const canChange = canWriteBookings && booking.is_customer_visible && booking.state === 'booked';
  const canReturn = canWriteBookings && booking.state === 'out';

  return (
    <ScrollScreen
      title={t(`fleet.booking.kinds.${booking.kind}`)}
      subtitle={formatPeriod(booking)}
      offlineBehaviour="blocked"
      actions={canChange && <BookingMenu booking={booking} />}
      hero={<VehicleHero car={booking.vehicle} badge={<FleetStatusBadge status={status} />} />}
      footer={(canChange || canReturn) && <BookingActionBar booking={booking} status={status} />}
      onRefresh={query.refetch}
    >
      <BookingNotice booking={booking} now={now} />
      <TwoColumns
        start={
          <>
            <CustomerAndCarSection booking={booking} isOverdue={status === 'overdue'} />
            {booking.out_km !== null && <ReadingsSection booking={booking} />}
          </>
        }
        end={<BookingDetailsSection booking={booking} />}
      />
    </ScrollScreen>
  );
};
