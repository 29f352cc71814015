import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useVehicleList } from '../../../hooks/useVehicles';
import { joinDetails } from '../../../utils/joinDetails';
import { FleetVehicleImage } from '../FleetVehicleImage';

export const InactiveVehicleListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useVehicleList({ active: false });

  const renderVehicle = (vehicle) => (
    <RowGroup>
      <ListRow
        title={vehicle.model_name}
        subtitle={joinDetails(vehicle.plate, t(`fleet.kinds.${vehicle.kind}`))}
        leading={<FleetVehicleImage vehicle={vehicle} />}
        hasChevron
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      />
    </RowGroup>
  );

  return (
    <Screen title={t('fleet.inactive.title')} offlineBehaviour="blocked">
      <PagedList
        query={query}
        renderItem={renderVehicle}
        skeleton={<CardListSkeleton leading="vehicle" />}
        emptyState={
          <EmptyState
            icon={Archive}
            title={t('fleet.inactive.emptyTitle')}
            message={t('fleet.inactive.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
