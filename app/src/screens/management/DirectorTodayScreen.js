import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useGreeting } from '../../hooks/useGreeting';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useReport } from '../../hooks/useReports';
import { useToday } from '../../hooks/useToday';
import { NewsTodaySection } from '../news/NewsTodaySection';
import { RelatedReports } from '../reports/dashboard/RelatedReports';
import { OpenFlagsSection } from './flags/OpenFlagsSection';
import { HeadlineFigures } from './HeadlineFigures';

export const DirectorTodayScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const { organisation } = useCurrentUser();
  const { selectPeriod } = useReportPeriod();
  const todayQuery = useToday();
  const headlineQuery = useReport('headline');

  const openReport = (routeName) => {
    selectPeriod({ period_preset: 'this_month' });
    navigation.navigate(routeName);
  };

  const actions = (
    <>
      <RoundButton
        icon={Search}
        label={t('prospects.findProspect')}
        onPress={() => navigation.navigate('ProspectSearch')}
      />
      <RoundButton
        icon={Flag}
        variant="accent"
        label={t('flags.raise')}
        onPress={() => navigation.navigate('FlagForm')}
      />
    </>
  );

  return (
    <ScrollScreen
      {...greeting}
      actions={actions}
      hero={<HeadlineFigures query={headlineQuery} onOpenReports={() => openReport('Reports')} />}
      onRefresh={() => Promise.all([todayQuery.refetch(), headlineQuery.refetch()])}
    >
      <QueryContent query={todayQuery} skeleton={<DashboardSkeleton />}>
        {(today) => (
          <TwoColumns
            start={<OpenFlagsSection today={today} />}
            end={
              <>
                <RelatedReports subject={organisation} onOpenReport={openReport} />
                <NewsTodaySection today={today} />
              </>
            }
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
