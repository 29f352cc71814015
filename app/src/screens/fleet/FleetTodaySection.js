import { useNavigation } from '@react-navigation/native';
import { canChangePeriod } from '@showlane/domain/fleet/bookingRules';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { IconLabel } from '../../components/common/IconLabel';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/layout/Row';
import { RowSection } from '../../components/layout/RowSection';
import { SPACING } from '../../constants/theme';
import { NoShowButton } from './booking/NoShowButton';
import { CallCustomerButton } from './CallCustomerButton';
import { getBookingTitle, getVehicleTitle } from './fleetTitles';
import { FleetVehicleImage } from './FleetVehicleImage';
import { useFleetFormatters } from './useFleetFormatters';

const TodayBookingRow = ({ booking, children, ...rowProps }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      title={getBookingTitle(booking)}
      subtitle={getVehicleTitle(booking.vehicle)}
      leading={<FleetVehicleImage vehicle={booking.vehicle} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      {...rowProps}
    >
      {children}
    </ListRow>
  );
};

const OverdueBookingRow = ({ booking }) => {
  const { t } = useTranslation();
  const { formatNearTime } = useFleetFormatters();

  return (
    <TodayBookingRow
      booking={booking}
      trailingControl={<CallCustomerButton booking={booking} variant="accent" />}
    >
      <IconLabel
        icon={AlarmClock}
        colour="danger"
        label={t('fleet.dueBack', { time: formatNearTime(booking.end) })}
      />
    </TodayBookingRow>
  );
};

const MissedBookingRow = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFleetFormatters();

  return (
    <View>
      <TodayBookingRow booking={booking} hasChevron>
        <IconLabel icon={CalendarX} colour="warning" label={formatPeriod(booking)} />
      </TodayBookingRow>
      <Row style={styles.actions}>
        <NoShowButton booking={booking} style={styles.action} />
        {canChangePeriod(booking) && (
          <AppButton
            label={t('fleet.rebook')}
            variant="secondary"
            onPress={() => navigation.navigate('BookingForm', { bookingId: booking.id })}
            style={styles.action}
          />
        )}
      </Row>
    </View>
  );
};

export const FleetTodaySection = ({ today }) => {
  const { t } = useTranslation();
  const { overdue_bookings: overdueBookings = [], missed_bookings: missedBookings = [] } = today;

  return (
    <>
      {overdueBookings.length > 0 && (
        <RowSection title={t('fleet.today.overdue')}>
          {overdueBookings.map((booking) => (
            <OverdueBookingRow key={booking.id} booking={booking} />
          ))}
        </RowSection>
      )}
      {missedBookings.length > 0 && (
        <RowSection title={t('fleet.today.missed')}>
          {missedBookings.map((booking) => (
            <MissedBookingRow key={booking.id} booking={booking} />
          ))}
        </RowSection>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACING.lg },
  action: { flex: 1 },
});
