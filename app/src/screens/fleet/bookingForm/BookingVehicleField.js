import { findOverlappingBooking } from '@showlane/domain/fleet/bookingRules';
import { getDetailedVehicleStatus, isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import find from 'lodash/find';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { VehicleTile } from '../../../components/vehicles/VehicleTile';
import { SPACING } from '../../../constants/theme';

const TILE_WIDTH = 124;

const COLOUR_BY_AVAILABILITY = {
  free: 'success',
  taken: 'danger',
  overdue: 'warning',
  maintenance: 'secondary',
  unknown: 'secondary',
};

function getAvailability(vehicle, slot) {
  if (!vehicle) return 'unknown';
  if (vehicle.status === 'maintenance') return 'maintenance';
  if (findOverlappingBooking(vehicle.bookings, slot)) return 'taken';
  return getDetailedVehicleStatus(vehicle, new Date()) === 'overdue' ? 'overdue' : 'free';
}

/** Chooses among `vehicles`, each marked free or taken for `slot` once `schedule` has loaded. */
export const BookingVehicleField = ({ control, vehicles, schedule, slot, onChange }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'vehicle_id' });
  const { ref, value } = field;
  const label = t('fleet.vehicle.title');

  const handleSelect = (vehicleId) => {
    field.onChange(vehicleId);
    onChange();
  };

  const renderVehicle = (vehicle) => {
    const availability = getAvailability(find(schedule, { id: vehicle.id }), slot);
    return (
      <VehicleTile
        key={vehicle.id}
        label={vehicle.model_name}
        bodyStyle={vehicle.body_style}
        colourHex={vehicle.colour_hex}
        isDisabled={!isVehicleBookable(vehicle)}
        isSelected={vehicle.id === value}
        onPress={() => handleSelect(vehicle.id)}
        style={styles.tile}
      >
        <AppText variant="caption" colour="secondary" align="center" numberOfLines={1}>
          {vehicle.plate}
        </AppText>
        <AppText
          variant="captionStrong"
          colour={COLOUR_BY_AVAILABILITY[availability]}
          align="center"
        >
          {t(`fleet.form.availability.${availability}`)}
        </AppText>
      </VehicleTile>
    );
  };

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={ref}>
      <HorizontalScroll role="radiogroup" aria-label={label}>
        {vehicles.map(renderVehicle)}
      </HorizontalScroll>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 0, width: TILE_WIDTH, marginVertical: SPACING.xs },
});
