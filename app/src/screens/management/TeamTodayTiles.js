import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/common/StatTile';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../hooks/useFormatters';

const TILES = [
  { countName: 'uncontacted_count', icon: UserPlus, gradient: 'violet' },
  { countName: 'appointment_count', icon: Calendar, gradient: 'blue' },
  { countName: 'overdue_count', icon: AlarmClock, gradient: 'rose' },
];

/** The totals of a non-empty `team`. A tile opens the day of the person with the highest count. */
export const TeamTodayTiles = ({ team }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <Row gap="sm">
      {TILES.map(({ countName, ...appearance }) => (
        <StatTile
          key={countName}
          label={t(`management.tiles.${countName}`)}
          value={formatNumber(sumBy(team, countName))}
          onPress={() =>
            navigation.navigate('TeamMemberDay', { member: maxBy(team, countName), countName })
          }
          {...appearance}
        />
      ))}
    </Row>
  );
};
