import Archive from 'lucide-react-native/icons/archive';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { usePermission } from '../../../contexts/AuthContext';
import { useVehicleStatusAction } from './useVehicleStatusAction';

const MAINTENANCE = { icon: Wrench, messageKey: 'maintenanceNotice', actionKey: 'endMaintenance' };
const INACTIVE = { icon: Archive, messageKey: 'inactiveNotice', actionKey: 'reactivate' };

/** Says why `vehicle` cannot be booked, and lets a manager return it to service. */
export const OutOfServiceNotice = ({ vehicle }) => {
  const { t } = useTranslation();
  const canManageFleet = usePermission('manageFleet');
  const buildAction = useVehicleStatusAction(vehicle);
  const { icon, messageKey, actionKey } = vehicle.active ? MAINTENANCE : INACTIVE;
  const { label, onPress } = buildAction(actionKey);

  return (
    <Notice
      icon={icon}
      message={t(`fleet.vehicle.${messageKey}`)}
      action={canManageFleet && { label, onPress }}
    />
  );
};
