import { getBookingStatus } from '@showlane/domain/fleet/fleetStatus';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { usePermission } from '../../../contexts/AuthContext';
import { useBooking } from '../../../hooks/useBookings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { getUserName } from '../../../utils/getUserName';
import { useFleetFormatters } from '../useFleetFormatters';
import { VehicleHero } from '../VehicleHero';
import { BookingActionBar } from './BookingActionBar';
import { BookingMenu } from './BookingMenu';
import { BookingNotice } from './BookingNotice';
import { BookingParties } from './BookingParties';
import { BookingReadings } from './BookingReadings';

const BookingFacts = ({ booking }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();

  return (
    <Section title={t('fleet.details')}>
      <RowGroup>
        <DetailRow
          label={t('fleet.booking.start')}
          value={upperFirst(formatDayAndTime(booking.start))}
        />
        <DetailRow
          label={t('fleet.booking.end')}
          value={upperFirst(formatDayAndTime(booking.end))}
        />
        <DetailRow label={t('fleet.booking.owner')} value={getUserName(booking.owner_name)} />
        <DetailRow
          label={t('fleet.licence.title')}
          value={t(booking.licence_checked ? 'fleet.licence.checked' : 'fleet.licence.unchecked')}
          valueColour={booking.licence_checked ? 'success' : 'warning'}
        />
      </RowGroup>
    </Section>
  );
};

export const BookingDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useFleetFormatters();
  const now = useCurrentTime();
  const canWriteBookings = usePermission('writeBookings');
  const query = useBooking(route.params.bookingId);
  const booking = getQueryRecord(query);

  if (!booking) {
    return (
      <ScrollScreen title={t('fleet.booking.title')} offlineBehaviour="blocked">
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const status = getBookingStatus(booking, now);
  const canChange = canWriteBookings && booking.is_customer_visible && booking.state === 'booked';
  const canReturn = canWriteBookings && booking.state === 'out';

  return (
    <ScrollScreen
      title={t(`fleet.booking.kinds.${booking.kind}`)}
      subtitle={formatPeriod(booking)}
      offlineBehaviour="blocked"
      actions={canChange && <BookingMenu booking={booking} />}
      hero={<VehicleHero vehicle={booking.vehicle} status={status} />}
      footer={(canChange || canReturn) && <BookingActionBar booking={booking} status={status} />}
      onRefresh={query.refetch}
    >
      <BookingNotice booking={booking} now={now} />
      <TwoColumns
        start={
          <>
            <BookingParties booking={booking} isOverdue={status === 'overdue'} />
            {booking.out_km !== null && <BookingReadings booking={booking} />}
          </>
        }
        end={<BookingFacts booking={booking} />}
      />
    </ScrollScreen>
  );
};
