import { getDetailedVehicleStatus, isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { VehicleFallbackScreen } from '../../../components/vehicles/VehicleFallbackScreen';
import { VehicleHero } from '../../../components/vehicles/VehicleHero';
import { useCurrentUser, usePermission } from '../../../contexts/AuthContext';
import { useVehicleBookings } from '../../../hooks/useBookings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useVehicle } from '../../../hooks/useVehicles';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { joinDetails } from '../../../utils/joinDetails';
import { FleetStatusBadge } from '../FleetStatusBadge';
import { ReturnToServiceBar } from './ReturnToServiceBar';
import { VehicleActionBar } from './VehicleActionBar';
import { VehicleBookingsSection } from './VehicleBookingsSection';
import { VehicleFigures } from './VehicleFigures';
import { VehicleMenu } from './VehicleMenu';

export const VehicleDetailScreen = ({ route }) => {
  const { vehicleId, date } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const canWriteBookings = usePermission('writeBookings');
  const canManageFleet = usePermission('manageFleet');
  const query = useVehicle(vehicleId);
  const upcomingQuery = useVehicleBookings(vehicleId, 'upcoming');
  const pastQuery = useVehicleBookings(vehicleId, 'past');
  const vehicle = getQueryRecord(query);

  if (!vehicle) return <VehicleFallbackScreen title={t('fleet.vehicle.title')} query={query} />;

  const status = getDetailedVehicleStatus(vehicle, now);
  const isBookable = isVehicleBookable(vehicle);
  const footer = isBookable
    ? canWriteBookings && <VehicleActionBar vehicle={vehicle} status={status} date={date} />
    : canManageFleet && <ReturnToServiceBar vehicle={vehicle} />;

  return (
    <ScrollScreen
      title={vehicle.model_name}
      subtitle={joinDetails(
        vehicle.plate,
        user.org_id !== vehicle.dealer_id && vehicle.dealer_name,
      )}
      actions={canManageFleet && <VehicleMenu vehicle={vehicle} />}
      hero={
        <>
          <VehicleHero car={vehicle} badge={<FleetStatusBadge status={status} />} />
          <VehicleFigures vehicle={vehicle} />
        </>
      }
      footer={footer}
      onRefresh={() => Promise.all([query.refetch(), upcomingQuery.refetch(), pastQuery.refetch()])}
    >
      {!isBookable && (
        <Notice
          message={t(vehicle.active ? 'errors.vehicle_in_maintenance' : 'errors.vehicle_inactive')}
        />
      )}
      <TwoColumns
        start={<VehicleBookingsSection period="upcoming" query={upcomingQuery} now={now} />}
        end={<VehicleBookingsSection period="past" query={pastQuery} now={now} />}
      />
    </ScrollScreen>
  );
};
