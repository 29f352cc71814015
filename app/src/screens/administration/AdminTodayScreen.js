import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/common/StatTile';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useFormatters } from '../../hooks/useFormatters';
import { useGreeting } from '../../hooks/useGreeting';
import { useToday } from '../../hooks/useToday';
import { DeletionsTodaySection } from '../privacy/DeletionsTodaySection';
import { LastImportSection } from './referenceData/LastImportSection';
import { SetupSection } from './SetupSection';

const NetworkTiles = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const formatCount = (count) => (count === undefined ? '–' : formatNumber(count));

  return (
    <Row gap="sm">
      <StatTile
        label={t('adminToday.users')}
        value={formatCount(today?.user_count)}
        icon={Users}
        gradient="violet"
        onPress={() => navigation.navigate('UsersTab')}
      />
      <StatTile
        label={t('adminToday.dealers')}
        value={formatCount(today?.dealer_count)}
        icon={Store}
        gradient="blue"
        onPress={() => navigation.navigate('NetworkTab')}
      />
      <StatTile
        label={t('adminToday.models')}
        value={formatCount(today?.model_count)}
        icon={Car}
        gradient="rose"
        onPress={() => navigation.navigate('ReferenceData')}
      />
    </Row>
  );
};

export const AdminTodayScreen = () => {
  const greeting = useGreeting();
  const todayQuery = useToday();

  return (
    <ScrollScreen
      {...greeting}
      hero={<NetworkTiles today={todayQuery.data} />}
      onRefresh={todayQuery.refetch}
    >
      <QueryContent query={todayQuery} skeleton={<DashboardSkeleton />}>
        {(today) => (
          <TwoColumns
            start={
              <>
                <SetupSection today={today} />
                <LastImportSection run={today.last_import} />
              </>
            }
            end={<DeletionsTodaySection today={today} />}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
