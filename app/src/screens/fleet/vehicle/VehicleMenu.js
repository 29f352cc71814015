import { useNavigation } from '@react-navigation/native';
import { isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { useUpdateVehicle } from '../../../hooks/useVehicles';
import { describeError } from '../../../utils/describeError';
import { getVehicleTitle } from '../fleetTitles';

/** What a manager can do to a vehicle. */
export const VehicleMenu = ({ vehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const { mutate: updateVehicle } = useUpdateVehicle(vehicle.id);

  const buildItem = (key, { icon, tone, changes, needsConfirmation }) => {
    const getText = (part) => t(`fleet.vehicle.${key}.${part}`);
    const question = needsConfirmation && {
      title: getText('question'),
      message: getText('message'),
      confirmLabel: getText('label'),
      isDestructive: tone === 'danger',
    };

    const onPress = async () => {
      if (question && !(await askConfirmation(question))) return;
      updateVehicle(changes, {
        onSuccess: () => showToast(getText('done')),
        onError: (error) => showToast(describeError(error)),
      });
    };
    return { icon, tone, label: getText('label'), onPress };
  };

  const items = [
    {
      icon: Pencil,
      label: t('fleet.vehicle.edit'),
      onPress: () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }),
    },
    isVehicleBookable(vehicle) &&
      vehicle.status !== 'out' &&
      buildItem('startMaintenance', {
        icon: Wrench,
        changes: { status: 'maintenance' },
        needsConfirmation: Boolean(vehicle.next_booking),
      }),
    vehicle.status === 'maintenance' &&
      buildItem('endMaintenance', { icon: CircleCheck, changes: { status: 'available' } }),
    vehicle.active
      ? buildItem('deactivate', {
          icon: Archive,
          tone: 'danger',
          changes: { active: false },
          needsConfirmation: true,
        })
      : buildItem('reactivate', { icon: ArchiveRestore, changes: { active: true } }),
  ];

  return <MenuButton title={getVehicleTitle(vehicle)} items={items} />;
};
