import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@showlane/domain/accounts/authSchemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { useToast } from '../../contexts/ToastContext';
import { useChangePassword } from '../../hooks/useAccount';
import { useAppForm } from '../../hooks/useAppForm';

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeMutation = useChangePassword();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { current_password: '', new_password: '' },
    onSubmit: changeMutation.mutateAsync,
    onSaved: () => {
      showToast(t('changePassword.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('changePassword.title')}
      submitLabel={t('changePassword.submit')}
    >
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('changePassword.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('changePassword.new')}
        hint={t('changePassword.hint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Notice tone="info" icon={ShieldCheck} message={t('changePassword.otherDevices')} />
    </FormScreen>
  );
};
