import { forgotPasswordSchema } from '@showlane/domain/accounts/authSchemas';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { LinkButton } from '../../components/common/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { EmailField } from '../../components/forms/EmailField';
import { FormScreen } from '../../components/forms/FormScreen';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { usePasswordResetRequest } from '../../hooks/useAccount';
import { useAppForm } from '../../hooks/useAppForm';

export const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const requestPasswordReset = usePasswordResetRequest();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const form = useAppForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      setRequestedEmail(email);
    },
  });

  if (requestedEmail) {
    return (
      <ScrollScreen title={t('forgotPassword.title')} offlineBehaviour="blocked" isNarrow>
        <EmptyState
          icon={MailCheck}
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: requestedEmail })}
          action={{ label: t('forgotPassword.backToSignIn'), onPress: navigation.goBack }}
        />
        <LinkButton label={t('forgotPassword.tryAgain')} onPress={() => setRequestedEmail(null)} />
      </ScrollScreen>
    );
  }

  // Leaving loses only an address, so it needs no confirmation.
  return (
    <FormScreen
      form={{ ...form, hasUnsavedChanges: false }}
      title={t('forgotPassword.title')}
      submitLabel={t('forgotPassword.submit')}
      dismiss="back"
    >
      <Column gap="sm">
        <AppText role="heading" variant="figure">
          {t('forgotPassword.heading')}
        </AppText>
        <AppText variant="input" colour="secondary">
          {t('forgotPassword.introduction')}
        </AppText>
      </Column>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
};
