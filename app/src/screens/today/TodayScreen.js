import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useGreeting } from '../../hooks/useGreeting';
import { useSalesDay } from '../../hooks/useSalesDay';
import { TeamTodayTiles } from '../management/TeamTodayTiles';
import { OutboxNotice } from '../outbox/OutboxNotice';
import { ManagerSections, SalespersonSections } from './TodaySections';
import { TodayTiles } from './TodayTiles';

export const TodayScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const followUp = useFollowUp();
  const { query, day } = useSalesDay();
  const team = query.data?.team;
  const Sections = team ? ManagerSections : SalespersonSections;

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
      hero={team?.length > 0 ? <TeamTodayTiles team={team} /> : <TodayTiles day={day} />}
      onRefresh={query.refetch}
    >
      <OutboxNotice />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(today) => <Sections today={today} day={day} followUp={followUp} />}
      </QueryContent>
      {followUp.followUpSheet}
    </ScrollScreen>
  );
};
