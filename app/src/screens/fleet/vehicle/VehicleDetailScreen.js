import { getDetailedVehicleStatus, isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Notice } from '../../../components/feedback/Notice';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { usePermission } from '../../../contexts/AuthContext';
import { useVehicleBookings } from '../../../hooks/useBookings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useVehicle } from '../../../hooks/useVehicles';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { useFleetFormatters } from '../useFleetFormatters';
import { VehicleHero } from '../VehicleHero';
import { VehicleBookingsSection } from './VehicleBookingsSection';
import { VehicleMenu } from './VehicleMenu';

const VehicleFacts = ({ vehicle }) => {
  const { t } = useTranslation();
  const { formatMileage, formatPercent } = useFleetFormatters();

  return (
    <Section title={t('fleet.details')}>
      <RowGroup>
        <DetailRow label={t('fleet.vehicle.kind')} value={t(`fleet.kinds.${vehicle.kind}`)} />
        <DetailRow label={t('fleet.mileage')} value={formatMileage(vehicle.mileage_km)} />
        {vehicle.fuel_level !== null && (
          <DetailRow label={t('fleet.fuel.label')} value={formatPercent(vehicle.fuel_level)} />
        )}
        <DetailRow label={t('fleet.vehicle.dealer')} value={vehicle.dealer_name} />
      </RowGroup>
    </Section>
  );
};

export const VehicleDetailScreen = ({ navigation, route }) => {
  const { vehicleId, date } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const canWriteBookings = usePermission('writeBookings');
  const canManageFleet = usePermission('manageFleet');
  const query = useVehicle(vehicleId);
  const upcomingQuery = useVehicleBookings(vehicleId, 'upcoming');
  const pastQuery = useVehicleBookings(vehicleId, 'past');
  const vehicle = getQueryRecord(query);

  if (!vehicle) {
    return (
      <ScrollScreen title={t('fleet.vehicle.title')}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const footer = canWriteBookings && isVehicleBookable(vehicle) && (
    <ActionBar>
      <AppButton
        icon={CalendarPlus}
        label={t('fleet.vehicle.book')}
        onPress={() => navigation.navigate('BookingForm', { vehicleId, kind: vehicle.kind, date })}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={vehicle.model_name}
      subtitle={vehicle.plate}
      actions={canManageFleet && <VehicleMenu vehicle={vehicle} />}
      hero={<VehicleHero vehicle={vehicle} status={getDetailedVehicleStatus(vehicle, now)} />}
      footer={footer}
      onRefresh={() => Promise.all([query.refetch(), upcomingQuery.refetch(), pastQuery.refetch()])}
    >
      {vehicle.status === 'maintenance' && (
        <Notice icon={Wrench} message={t('errors.vehicle_in_maintenance')} />
      )}
      <TwoColumns
        start={
          <>
            <VehicleBookingsSection period="upcoming" query={upcomingQuery} now={now} />
            <VehicleFacts vehicle={vehicle} />
          </>
        }
        end={<VehicleBookingsSection period="past" query={pastQuery} now={now} />}
      />
    </ScrollScreen>
  );
};
