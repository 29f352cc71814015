import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScreenContent } from '../../../components/layout/ScreenContent';
import { ReportFallback } from '../ReportFallback';
import { ReportScreen } from '../ReportScreen';
import { useDrillDown } from '../useDrillDown';
import { OrganisationButton } from './OrganisationButton';
import { TeamTable } from './TeamTable';

export const TeamMonitorScreen = () => {
  const { t } = useTranslation();
  const drillDown = useDrillDown('team');
  const { query } = drillDown;

  const fallback = query.data ? (
    <EmptyState
      icon={Users}
      title={t('reports.team.emptyTitle')}
      message={t('reports.team.emptyMessage')}
    />
  ) : (
    <ReportFallback query={query} />
  );

  return (
    <ReportScreen
      title={t('reports.team.title')}
      drillDown={drillDown}
      extraAction={<OrganisationButton />}
    >
      {query.data?.rows.length > 0 ? (
        <TeamTable query={query} />
      ) : (
        <ScreenContent>{fallback}</ScreenContent>
      )}
    </ReportScreen>
  );
};
