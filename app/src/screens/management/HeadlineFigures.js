import { HEADLINE_METRICS } from '@showlane/domain/reports/metricSets';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { KpiGrid } from '../../components/charts/KpiGrid';
import { KpiGridSkeleton } from '../../components/charts/KpiGridSkeleton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';

const CARD_GRADIENTS = ['violet', 'blue', 'rose', 'violet'];

const FigureGrid = ({ query, onCardPress }) => {
  const { t } = useTranslation();

  if (query.data) {
    return (
      <KpiGrid
        metrics={HEADLINE_METRICS}
        report={query.data}
        gradients={CARD_GRADIENTS}
        onCardPress={onCardPress}
      />
    );
  }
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
  return <KpiGridSkeleton />;
};

export const HeadlineFigures = ({ query, onOpenReports }) => {
  const { t } = useTranslation();
  return (
    <Section
      title={t('management.thisMonth')}
      action={{ label: t('management.openReports'), onPress: onOpenReports }}
    >
      <FigureGrid query={query} onCardPress={onOpenReports} />
    </Section>
  );
};
