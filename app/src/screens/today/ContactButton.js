import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { ACTIVITY_APPEARANCE } from '../../constants/prospectAppearance';

/** Offers `preferredType` if `contact` has an address for it, otherwise a call or else an e-mail. */
export const ContactButton = ({ contact, preferredType, variant, onPress }) => {
  const { t } = useTranslation();
  const addressByType = { call: contact.phone, sms: contact.phone, email: contact.email };
  const type = [preferredType, 'call', 'email'].find((candidate) => addressByType[candidate]);
  if (!type) return null;

  return (
    <RoundButton
      icon={ACTIVITY_APPEARANCE[type].icon}
      label={t(`today.contactLabels.${type}`, { name: contact.name })}
      variant={variant}
      onPress={() => onPress(type)}
    />
  );
};
