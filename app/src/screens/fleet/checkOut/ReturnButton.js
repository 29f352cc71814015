import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';

export const ReturnButton = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppButton
      icon={Undo2}
      label={t('fleet.return.title')}
      onPress={() => navigation.navigate('BookingReturn', { bookingId: booking.id })}
    />
  );
};
