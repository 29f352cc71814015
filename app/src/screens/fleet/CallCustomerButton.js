import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { useContactLauncher } from '../../hooks/useContactLauncher';

/** Renders nothing when the booking has no visible phone number. */
export const CallCustomerButton = ({ booking, variant }) => {
  const { t } = useTranslation();
  const launchContact = useContactLauncher();
  if (!booking.customer_phone) return null;

  return (
    <RoundButton
      icon={Phone}
      label={t('fleet.callCustomer', { name: booking.customer_name })}
      variant={variant}
      onPress={() => launchContact('call', booking.customer_phone)}
    />
  );
};
