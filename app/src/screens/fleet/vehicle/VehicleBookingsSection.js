import { useNavigation } from '@react-navigation/native';
import { getBookingStatus } from '@showlane/domain/fleet/fleetStatus';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Section } from '../../../components/layout/Section';
import { listPageItems } from '../../../services/api/paging';
import { BookingAvatar } from '../BookingAvatar';
import { CallCustomerButton } from '../CallCustomerButton';
import { FleetStatusBadge } from '../FleetStatusBadge';
import { getBookingTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';

// Most rows have one of these statuses, which their section's title already implies.
const UNMARKED_STATUSES = ['booked', 'returned'];

const BookingRow = ({ booking, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNearTime, formatPeriod } = useFleetFormatters();
  const status = getBookingStatus(booking, now);
  const rowProps = {
    title: getBookingTitle(booking),
    subtitle: formatPeriod(booking),
    leading: <BookingAvatar booking={booking} />,
    onPress: () => navigation.push('BookingDetail', { bookingId: booking.id }),
  };

  if (status === 'overdue') {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('fleet.overdueSince', { time: formatNearTime(booking.end) })}
        subtitleColour="danger"
        hasChevron={!booking.customer_phone}
        trailingControl={<CallCustomerButton booking={booking} variant="accent" />}
      />
    );
  }
  if (UNMARKED_STATUSES.includes(status)) return <ListRow {...rowProps} hasChevron />;
  return <ListRow {...rowProps} trailing={<FleetStatusBadge status={status} />} />;
};

/** The "upcoming" or "past" bookings that `query` pages through. */
export const VehicleBookingsSection = ({ period, query, now }) => {
  const { t } = useTranslation();
  const bookings = listPageItems(query.data);

  return (
    <Section title={t(`fleet.vehicle.${period}.title`)}>
      {!bookings && <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={1} />} />}
      {bookings?.length === 0 && (
        <EmptyCard icon={Calendar} message={t(`fleet.vehicle.${period}.empty`)} />
      )}
      {bookings?.length > 0 && (
        <RowGroup>
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} now={now} />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <AppButton
          label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'fleet.vehicle.showMore')}
          variant="secondary"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
};
