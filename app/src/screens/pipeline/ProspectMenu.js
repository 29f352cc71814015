import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/layout/MenuButton';
import { usePermission } from '../../contexts/AuthContext';
import { ReassignSheet } from './ReassignSheet';
import { useSentProspectGuard } from './useSentProspectGuard';

export const ProspectMenu = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('writeProspects');
  const canManage = usePermission('manageProspects');
  const requireSent = useSentProspectGuard(prospect);
  const [isReassigning, setIsReassigning] = useState(false);
  if (prospect.erased_at || prospect.duplicate_of_id) return null;

  const openRoute = (routeName) => navigation.navigate(routeName, { prospectId: prospect.id });
  const items = [
    canWrite && {
      icon: Pencil,
      label: t('pipeline.editDetails'),
      onPress: () => openRoute('ProspectForm'),
    },
    canManage && {
      icon: ArrowRightLeft,
      label: t('reassign.action'),
      description: t('reassign.actionDescription'),
      onPress: requireSent(() => setIsReassigning(true)),
    },
    {
      icon: UserX,
      label: t(prospect.deletion_requested_at ? 'privacy.request' : 'privacy.requestDeletion'),
      tone: 'danger',
      onPress: requireSent(() => openRoute('ProspectDeletion')),
    },
  ];

  return (
    <>
      <MenuButton title={prospect.name} items={items} />
      {isReassigning && (
        <ReassignSheet
          subtitle={prospect.name}
          prospectIds={[prospect.id]}
          currentOwnerId={prospect.owner_id}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </>
  );
};
