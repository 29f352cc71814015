import { HEADLINE_METRICS } from '@showlane/domain/reports/metricSets';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { KpiGrid } from '../../components/charts/KpiGrid';
import { KpiGridSkeleton } from '../../components/charts/KpiGridSkeleton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { useLayout } from '../../hooks/useLayout';

const FigureGrid = ({ query }) => {
  const { t } = useTranslation();
  const columnCount = useLayout().isWide ? HEADLINE_METRICS.length : 2;

  if (query.data)
    return <KpiGrid metrics={HEADLINE_METRICS} report={query.data} columnCount={columnCount} />;
  if (query.isPaused) return <EmptyCard icon={WifiOff} message={t('management.figuresOffline')} />;
  if (query.isError) {
    return (
      <EmptyCard
        icon={CloudAlert}
        tone="danger"
        message={t('management.figuresFailed')}
        action={{ label: t('common.tryAgain'), onPress: query.rerunReport }}
      />
    );
  }
  return <KpiGridSkeleton columnCount={columnCount} />;
};

export const HeadlineFigures = ({ query, onOpenReports }) => {
  const { t } = useTranslation();
  return (
    <Section
      title={t('management.thisMonth')}
      action={{ label: t('management.openReports'), onPress: onOpenReports }}
    >
      <FigureGrid query={query} />
    </Section>
  );
};
