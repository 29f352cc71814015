import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import Palette from 'lucide-react-native/icons/palette';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/common/ActionTile';
import { Row } from '../../components/layout/Row';
import { useSentProspectGuard } from './useSentProspectGuard';

export const OpenProspectActions = ({ prospect, onMarkLost }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSent = useSentProspectGuard(prospect);
  const openRoute = (routeName) => navigation.navigate(routeName, { prospectId: prospect.id });

  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon={Palette}
        label={t('pipeline.configure')}
        onPress={() => openRoute('ModelPicker')}
      />
      <ActionTile
        icon={KeyRound}
        label={t('pipeline.bookTestDrive')}
        onPress={requireSent(() => openRoute('BookingForm'))}
      />
      <ActionTile
        icon={Trophy}
        label={t('markWon.title')}
        onPress={requireSent(() => openRoute('MarkWon'))}
      />
      <ActionTile icon={CircleX} label={t('markLost.title')} onPress={requireSent(onMarkLost)} />
    </Row>
  );
};
