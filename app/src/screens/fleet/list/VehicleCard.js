import { arePeriodsOverlapping } from '@showlane/domain/fleet/bookingRules';
import { getDetailedVehicleStatus, getOccupiedPeriod } from '@showlane/domain/fleet/fleetStatus';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { joinDetails } from '../../../utils/joinDetails';
import { DayStrip } from '../DayStrip';
import { FleetStatusBadge } from '../FleetStatusBadge';
import { useFleetFormatters } from '../useFleetFormatters';
import { VehicleThumbnail } from '../VehicleThumbnail';
import { useAvailabilityText } from './useAvailabilityText';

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
    <Card
      accessibilityHint={dayBookings.map(formatPeriod).join('. ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        <VehicleThumbnail vehicle={vehicle} width="32%" />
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
          <AppText variant="captionStrong">{availabilityText}</AppText>
        </View>
      </Row>
      <DayStrip bookings={dayBookings} range={range} now={now} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { flexWrap: 'wrap' },
});
