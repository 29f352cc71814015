import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';

export const CheckOutButton = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppButton
      icon={KeyRound}
      label={t('fleet.checkOut.title')}
      onPress={() => navigation.navigate('BookingCheckOut', { bookingId: booking.id })}
    />
  );
};
