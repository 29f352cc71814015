import { signInSchema } from '@showlane/domain/accounts/authSchemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { LinkButton } from '../../components/common/LinkButton';
import { Notice } from '../../components/feedback/Notice';
import { EmailField } from '../../components/forms/EmailField';
import { FormError } from '../../components/forms/FormError';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Column } from '../../components/layout/Column';
import { useAuth } from '../../contexts/AuthContext';
import { useAppForm } from '../../hooks/useAppForm';

export const SignInForm = ({ onForgotPassword, style }) => {
  const { t } = useTranslation();
  const { signIn, hasSessionEnded } = useAuth();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <Column gap="lg" style={style}>
      <AppText role="heading" variant="figure">
        {t('auth.signIn')}
      </AppText>
      {hasSessionEnded && <Notice message={t('errors.session_ended')} />}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <FormError control={form.control} />
      <Column gap="xs">
        <SubmitButton form={form} label={t('auth.signIn')} />
        <LinkButton
          label={t('auth.forgotPassword')}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      </Column>
    </Column>
  );
};
