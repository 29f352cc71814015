import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/common/StatTile';
import { Row } from '../../components/layout/Row';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';

export const TodayTiles = ({ day }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatNumber } = useFormatters();
  const formatCount = (count) => (day ? formatNumber(count) : '–');

  return (
    <Row gap="sm">
      <StatTile
        label={t('today.open')}
        value={formatCount(day?.openCount)}
        icon={Users}
        gradient="violet"
        onPress={() =>
          navigation.navigate('OwnerPipeline', { ownerId: user.id, ownerName: user.name })
        }
      />
      <StatTile
        label={t('tabs.TodayTab')}
        value={formatCount(day?.appointments.length)}
        icon={Calendar}
        gradient="blue"
        onPress={() => navigation.navigate('Agenda')}
      />
      <StatTile
        label={t('today.overdue')}
        value={formatCount(day?.overdueCount)}
        icon={AlarmClock}
        gradient="rose"
        onPress={() => navigation.navigate('Overdue')}
      />
    </Row>
  );
};
