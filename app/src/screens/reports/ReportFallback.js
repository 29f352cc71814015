import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { KpiGridSkeleton } from '../../components/charts/KpiGridSkeleton';
import { Card } from '../../components/common/Card';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SkeletonBlock } from '../../components/feedback/SkeletonBlock';
import { Column } from '../../components/layout/Column';
import { useColours } from '../../contexts/ThemeContext';

const RunningReport = ({ onCancel }) => {
  const { t } = useTranslation();
  const { accentText } = useColours();

  return (
    <Column>
      <RowGroup>
        <ListRow
          title={t('reports.running')}
          leading={<ActivityIndicator color={accentText} />}
          trailingControl={<LinkButton label={t('common.cancel')} onPress={onCancel} />}
        />
      </RowGroup>
      <KpiGridSkeleton />
      <Card>
        <Column>
          <SkeletonBlock width="40%" height={16} />
          <SkeletonBlock height={160} />
        </Column>
      </Card>
    </Column>
  );
};

/** QueryFallback for a report, which can also be running or cancelled. */
export const ReportFallback = ({ query }) => {
  const { t } = useTranslation();

  if (query.isCancelled) {
    return (
      <EmptyState
        icon={CircleStop}
        title={t('reports.cancelledTitle')}
        message={t('reports.cancelledMessage')}
        action={{ label: t('reports.runAgain'), onPress: query.rerunReport }}
      />
    );
  }
  return <QueryFallback query={query} skeleton={<RunningReport onCancel={query.cancelReport} />} />;
};
