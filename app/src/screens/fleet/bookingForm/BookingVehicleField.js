import { findOverlappingBooking } from '@showlane/domain/fleet/bookingRules';
import { getDetailedVehicleStatus, isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import { useTranslation } from 'react-i18next';
import { VehicleTileField } from '../VehicleTileField';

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

  const options = vehicles.map((vehicle) => {
    const availability = getAvailability(
      schedule?.find(({ id }) => id === vehicle.id),
      slot,
    );
    return {
      value: vehicle.id,
      label: vehicle.model_name,
      description: vehicle.plate,
      note: t(`fleet.form.availability.${availability}`),
      noteColour: COLOUR_BY_AVAILABILITY[availability],
      bodyStyle: vehicle.body_style,
      colourHex: vehicle.colour_hex,
      isDisabled: !isVehicleBookable(vehicle),
    };
  });

  return (
    <VehicleTileField
      control={control}
      name="vehicle_id"
      label={t('fleet.vehicle.title')}
      options={options}
      onChange={onChange}
    />
  );
};
