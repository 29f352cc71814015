import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useGreeting } from '../../hooks/useGreeting';
import { useSalesDay } from '../../hooks/useSalesDay';
import { FleetTodaySection } from '../fleet/FleetTodaySection';
import { TasksTodaySection } from '../management/TasksTodaySection';
import { TeamTodaySection } from '../management/TeamTodaySection';
import { TeamTodayTiles } from '../management/TeamTodayTiles';
import { NewsTodaySection } from '../news/NewsTodaySection';
import { OutboxNotice } from '../outbox/OutboxNotice';
import { StockTodaySection } from '../stock/StockTodaySection';
import { AppointmentsSection } from './AppointmentsSection';
import { NoNextStepSection } from './NoNextStepSection';
import { OverdueSection } from './OverdueSection';
import { TodayTiles } from './TodayTiles';
import { UncontactedLeads } from './UncontactedLeads';

export const TodayScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const followUp = useFollowUp();
  const { query, day } = useSalesDay();
  const team = query.data?.team ?? [];

  const actions = (
    <>
      <RoundButton
        icon={Search}
        label={t('prospects.findProspect')}
        onPress={() => navigation.navigate('ProspectSearch')}
      />
      <RoundButton
        icon={UserPlus}
        variant="accent"
        label={t('prospects.newProspect')}
        onPress={() => navigation.navigate('ProspectForm')}
      />
    </>
  );

  return (
    <ScrollScreen
      {...greeting}
      actions={actions}
      hero={team.length > 0 ? <TeamTodayTiles team={team} /> : <TodayTiles day={day} />}
      onRefresh={query.refetch}
    >
      <OutboxNotice />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(today) => (
          <TwoColumns
            start={
              <>
                <TeamTodaySection today={today} />
                <UncontactedLeads day={day} followUp={followUp} />
                <StockTodaySection today={today} />
                <AppointmentsSection day={day} followUp={followUp} />
                <OverdueSection day={day} followUp={followUp} />
              </>
            }
            end={
              <>
                <FleetTodaySection today={today} />
                <TasksTodaySection today={today} />
                <NoNextStepSection day={day} followUp={followUp} />
                <NewsTodaySection today={today} />
              </>
            }
          />
        )}
      </QueryContent>
      {followUp.followUpSheet}
    </ScrollScreen>
  );
};
