import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { usePermission } from '../../contexts/AuthContext';

export const NoVehiclesState = ({ kind, onAddVehicle }) => {
  const { t } = useTranslation();
  const canManageFleet = usePermission('manageFleet');

  return (
    <EmptyState
      icon={KeyRound}
      title={t(`fleet.empty.${kind}`)}
      message={t(canManageFleet ? 'fleet.empty.managerMessage' : 'fleet.empty.message')}
      action={canManageFleet && { icon: Plus, label: t('fleet.addVehicle'), onPress: onAddVehicle }}
    />
  );
};
