import { forgotPasswordSchema } from '@showlane/domain/accounts/authSchemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppButton } from '../../components/common/AppButton';
import { LinkButton } from '../../components/common/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { EmailField } from '../../components/forms/EmailField';
import { FormError } from '../../components/forms/FormError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { CONTROL_HEIGHT, DIALOG_WIDTH } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { usePasswordResetRequest } from '../../hooks/useAccount';
import { useAppForm } from '../../hooks/useAppForm';

// Keeps the button under the field above the keyboard.
const SUBMIT_BUTTON_CLEARANCE = 2 * CONTROL_HEIGHT;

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

  const requestForm = (
    <>
      <EmptyState
        icon={KeyRound}
        title={t('forgotPassword.heading')}
        message={t('forgotPassword.introduction')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <FormError control={form.control} />
      <SubmitButton form={form} label={t('forgotPassword.submit')} />
    </>
  );
  const confirmation = (
    <>
      <EmptyState
        icon={MailCheck}
        title={t('forgotPassword.sentTitle')}
        message={t('forgotPassword.sentMessage', { email: requestedEmail })}
      />
      <AppButton label={t('forgotPassword.backToSignIn')} onPress={navigation.goBack} />
      <LinkButton label={t('forgotPassword.tryAgain')} onPress={() => setRequestedEmail(null)} />
    </>
  );

  return (
    <Screen title={t('forgotPassword.title')} offlineBehaviour="blocked">
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="lg" style={styles.content}>
          {requestedEmail ? confirmation : requestForm}
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
});
