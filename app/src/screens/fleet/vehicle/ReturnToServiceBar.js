import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useVehicleStatusAction } from './useVehicleStatusAction';

/** A manager's next step with a `vehicle` that is in maintenance or deactivated. */
export const ReturnToServiceBar = ({ vehicle }) => {
  const buildAction = useVehicleStatusAction(vehicle);
  const { icon, label, onPress } = buildAction(vehicle.active ? 'endMaintenance' : 'reactivate');

  return (
    <ActionBar>
      <AppButton icon={icon} label={label} onPress={onPress} />
    </ActionBar>
  );
};
