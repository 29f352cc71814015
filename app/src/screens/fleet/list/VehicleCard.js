import { arePeriodsOverlapping } from '@showlane/domain/fleet/bookingRules';
import { getDetailedVehicleStatus, getOccupiedPeriod } from '@showlane/domain/fleet/fleetStatus';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { Touchable } from '../../../components/common/Touchable';
import { Row } from '../../../components/layout/Row';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { SPACING } from '../../../constants/theme';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useContactLauncher } from '../../../hooks/useContactLauncher';
import { joinDetails } from '../../../utils/joinDetails';
import { DayStrip } from '../DayStrip';
import { FleetStatusBadge } from '../FleetStatusBadge';
import { FleetVehicleImage } from '../FleetVehicleImage';
import { useFleetFormatters } from '../useFleetFormatters';
import { useAvailabilityText } from './useAvailabilityText';

const OverdueCallButton = ({ booking }) => {
  const { t } = useTranslation();
  const launchContact = useContactLauncher();
  if (!booking.customer_phone) return null;

  return (
    <>
      <Divider />
      <Touchable
        onPress={() => launchContact('call', booking.customer_phone)}
        style={styles.callButton}
      >
        <AppIcon icon={Phone} colour="accentText" />
        <AppText variant="label" colour="accentText" numberOfLines={1} style={styles.callLabel}>
          {t('fleet.callCustomer', { name: booking.customer_name })}
        </AppText>
      </Touchable>
    </>
  );
};

/** A vehicle with its status, and its bookings along `range` as a strip. */
export const VehicleCard = ({ vehicle, range, now, isToday, isSelected, onPress }) => {
  const { formatMileage, formatPeriod } = useFleetFormatters();
  const isOwnDealer = useCurrentUser().org_id === vehicle.dealer_id;
  const status = getDetailedVehicleStatus(vehicle, now);
  const dayBookings = vehicle.bookings.filter((booking) =>
    arePeriodsOverlapping(getOccupiedPeriod(booking, now), range),
  );
  const availabilityText = useAvailabilityText({ vehicle, status, dayBookings, isToday });
  const isStatusShown = isToday || status === 'maintenance' || status === 'overdue';

  return (
    <Card isPadded={false} isSelected={isSelected} style={styles.card}>
      <Touchable
        accessibilityHint={dayBookings.map(formatPeriod).join('. ')}
        onPress={onPress}
        style={styles.main}
      >
        <Row>
          <FleetVehicleImage vehicle={vehicle} width="32%" />
          <View style={styles.text}>
            <Row gap="xs" justify="space-between" style={styles.titleRow}>
              <AppText variant="row">{vehicle.model_name}</AppText>
              {isStatusShown && <FleetStatusBadge status={status} />}
            </Row>
            <AppText variant="caption" colour="secondary">
              {joinDetails(
                vehicle.plate,
                isOwnDealer ? formatMileage(vehicle.mileage_km) : vehicle.dealer_name,
              )}
            </AppText>
            <AppText variant="captionStrong" numberOfLines={2}>
              {availabilityText}
            </AppText>
          </View>
        </Row>
        <DayStrip bookings={dayBookings} range={range} now={now} />
      </Touchable>
      {status === 'overdue' && <OverdueCallButton booking={vehicle.current_booking} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  main: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { flexWrap: 'wrap' },
  callButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  callLabel: { flexShrink: 1 },
});
