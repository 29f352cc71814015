import { profileSchema } from '@showlane/domain/accounts/userSchemas';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useAppForm } from '../../hooks/useAppForm';

export const ProfileSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const showToast = useToast();
  const updateMutation = useUpdateProfile();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { name },
    onSubmit: updateMutation.mutateAsync,
    onSaved: () => {
      showToast(t('settings.profileSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.editProfile')}
      submitLabel={t('common.saveChanges')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('users.name')}
        hint={t('settings.profileHint')}
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
};
