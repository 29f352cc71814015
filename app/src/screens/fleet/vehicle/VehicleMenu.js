import { useNavigation } from '@react-navigation/native';
import { isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { getVehicleTitle } from '../fleetTitles';
import { useVehicleStatusAction } from './useVehicleStatusAction';

/** What a manager can do to a vehicle. */
export const VehicleMenu = ({ vehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildAction = useVehicleStatusAction(vehicle);

  const items = [
    {
      icon: Pencil,
      label: t('fleet.vehicle.edit'),
      onPress: () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }),
    },
    isVehicleBookable(vehicle) && vehicle.status !== 'out' && buildAction('startMaintenance'),
    vehicle.active && vehicle.status === 'maintenance' && buildAction('endMaintenance'),
    buildAction(vehicle.active ? 'deactivate' : 'reactivate'),
  ];

  return <MenuButton title={getVehicleTitle(vehicle)} items={items} />;
};
