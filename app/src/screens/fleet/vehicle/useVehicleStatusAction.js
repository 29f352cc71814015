import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useUpdateVehicle } from '../../../hooks/useVehicles';

// Each key also names the action's text under fleet.vehicle in the translations.
const STATUS_ACTIONS = {
  startMaintenance: { icon: Wrench, changes: { status: 'maintenance' } },
  endMaintenance: { icon: CircleCheck, changes: { status: 'available' } },
  deactivate: { icon: Archive, tone: 'danger', changes: { active: false } },
  reactivate: { icon: ArchiveRestore, changes: { active: true } },
};

/** Returns `buildAction(key)`, which gives the menu item for a key of STATUS_ACTIONS. */
export function useVehicleStatusAction(vehicle) {
  const { t } = useTranslation();
  const confirmUpdate = useConfirmedMutation(useUpdateVehicle(vehicle.id));

  return (key) => {
    const { icon, tone, changes } = STATUS_ACTIONS[key];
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
        confirmUpdate({ question, variables: changes, successMessage: getText('done') }),
    };
  };
}
