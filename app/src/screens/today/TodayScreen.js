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
import { NextDaySection } from './NextDaySection';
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
  const hasTeam = team.length > 0;
  const isSelling = !hasTeam || day.openCount > 0 || day.appointments.length > 0;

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
      hero={hasTeam ? <TeamTodayTiles team={team} /> : <TodayTiles day={day} />}
      onRefresh={query.refetch}
    >
      <OutboxNotice />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(today) => (
          <TwoColumns
            start={
              <>
                <TeamTodaySection today={today} />
                {hasTeam && <TasksTodaySection today={today} />}
                <UncontactedLeads day={day} followUp={followUp} />
                <StockTodaySection today={today} />
                {isSelling && <AppointmentsSection day={day} followUp={followUp} />}
                <OverdueSection day={day} followUp={followUp} />
              </>
            }
            end={
              <>
                <FleetTodaySection today={today} />
                {!hasTeam && <TasksTodaySection today={today} />}
                {isSelling && <NoNextStepSection day={day} followUp={followUp} />}
                <NextDaySection day={day} followUp={followUp} />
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
