import { updateUserSchema } from '@showlane/domain/accounts/userSchemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useUpdateUser } from '../../../hooks/useUsers';
import { SuccessorField } from './SuccessorField';

export const DeactivateUserSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const showToast = useToast();
  const updateMutation = useUpdateUser(user.id);
  const form = useAppForm({
    schema: updateUserSchema,
    defaultValues: { active: false, successor_id: null },
    onSubmit: updateMutation.mutateAsync,
    onSaved: () => {
      showToast(t('users.deactivated', { name: user.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('users.deactivateTitle', { name: user.name })}
      submitLabel={t('users.deactivate')}
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText variant="input" colour="secondary">
        {t(user.id === currentUser.id ? 'users.deactivateSelfMessage' : 'users.deactivateMessage')}
      </AppText>
      {user.open_prospect_count > 0 && (
        <SuccessorField
          control={form.control}
          user={user}
          label={t('users.successorForOpen', { count: user.open_prospect_count })}
        />
      )}
    </FormSheet>
  );
};
