import { useNavigation } from '@react-navigation/native';
import { isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useUpdateVehicle } from '../../../hooks/useVehicles';
import { getVehicleTitle } from '../fleetTitles';

// Each key names the action's text under fleet.vehicle in the translations.
const STATUS_ACTIONS = [
  {
    key: 'startMaintenance',
    icon: Wrench,
    changes: { status: 'maintenance' },
    isOffered: (vehicle) => isVehicleBookable(vehicle) && vehicle.status !== 'out',
  },
  {
    key: 'endMaintenance',
    icon: CircleCheck,
    changes: { status: 'available' },
    isOffered: (vehicle) => vehicle.active && vehicle.status === 'maintenance',
  },
  {
    key: 'deactivate',
    icon: Archive,
    tone: 'danger',
    changes: { active: false },
    isOffered: (vehicle) => vehicle.active,
  },
  {
    key: 'reactivate',
    icon: ArchiveRestore,
    changes: { active: true },
    isOffered: (vehicle) => !vehicle.active,
  },
];

/** What a manager can do to a vehicle. */
export const VehicleMenu = ({ vehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAndUpdate = useConfirmedMutation(useUpdateVehicle(vehicle.id));

  const buildMenuItem = ({ key, icon, tone, changes }) => {
    const getText = (part) => t(`fleet.vehicle.${key}.${part}`);
    const question = {
      title: getText('question'),
      message: getText('message'),
      confirmLabel: getText('label'),
      isDestructive: tone === 'danger',
    };
    return {
      icon,
      tone,
      label: getText('label'),
      onPress: () =>
        confirmAndUpdate({ question, variables: changes, successMessage: getText('done') }),
    };
  };

  const items = [
    {
      icon: Pencil,
      label: t('fleet.vehicle.edit'),
      onPress: () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }),
    },
    ...STATUS_ACTIONS.filter((action) => action.isOffered(vehicle)).map(buildMenuItem),
  ];

  return <MenuButton title={getVehicleTitle(vehicle)} items={items} />;
};
