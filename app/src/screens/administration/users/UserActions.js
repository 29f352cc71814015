import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../../components/common/ActionTile';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../contexts/ToastContext';
import { useResendInvitation, useUpdateUser } from '../../../hooks/useUsers';
import { describeError } from '../../../utils/describeError';
import { DeactivateUserSheet } from './DeactivateUserSheet';

export const UserActions = ({ user, onEditPress }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateMutation = useUpdateUser(user.id);
  const resendMutation = useResendInvitation(user.id);
  const [isDeactivating, setIsDeactivating] = useState(false);

  const buildToastCallbacks = (successMessage) => ({
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(describeError(error)),
  });
  const handleResendPress = () => {
    if (resendMutation.isPending) return;
    resendMutation.mutate(
      undefined,
      buildToastCallbacks(t('users.invited', { email: user.email })),
    );
  };
  const handleReactivatePress = () =>
    updateMutation.mutate(
      { active: true },
      buildToastCallbacks(t('users.reactivated', { name: user.name })),
    );

  return (
    <Row gap="sm" align="stretch">
      <ActionTile icon={Pencil} label={t('common.edit')} onPress={onEditPress} />
      {user.status === 'invited' && (
        <ActionTile icon={Send} label={t('users.resendInvitation')} onPress={handleResendPress} />
      )}
      {user.active ? (
        <ActionTile
          icon={UserX}
          label={t('users.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <ActionTile
          icon={UserCheck}
          label={t('users.reactivate')}
          onPress={handleReactivatePress}
        />
      )}
      {isDeactivating && (
        <DeactivateUserSheet user={user} onClose={() => setIsDeactivating(false)} />
      )}
    </Row>
  );
};
