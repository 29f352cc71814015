import { hasFigures } from '@showlane/domain/reports/metrics';
import { HEADLINE_METRICS, KPI_METRICS, SALES_METRICS } from '@showlane/domain/reports/metricSets';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { KpiGrid } from '../../../components/charts/KpiGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { DrillDownScreen } from '../DrillDownScreen';
import { RankingSection } from '../RankingSection';
import { useDrillDown } from '../useDrillDown';
import { DashboardCharts } from './DashboardCharts';
import { RelatedReports } from './RelatedReports';
import { TrendCard } from './TrendCard';

const VOLUME_METRICS = ['sales_amount', 'prospect_count'];

const hasHistory = ({ totals, previous, months }) =>
  [totals, previous, ...months].some((figures) => hasFigures(figures, KPI_METRICS));

export const DashboardScreen = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const drillDown = useDrillDown('kpis');

  return (
    <DrillDownScreen
      title={t('reports.dashboard.title')}
      drillDown={drillDown}
      hasContent={hasHistory}
      emptyState={{ icon: ChartColumn }}
    >
      {(report) => (
        <>
          <KpiGrid metrics={HEADLINE_METRICS} report={report} />
          <TrendCard
            title={t('reports.dashboard.salesByMonth')}
            caption={t('reports.dashboard.salesSplit', {
              newCount: formatNumber(report.totals.new_sales_count),
              usedCount: formatNumber(report.totals.used_sales_count),
            })}
            metrics={SALES_METRICS}
            months={report.months}
          />
          <RankingSection report={report} metric="sales_count" onOpen={drillDown.openChild} />
          <KpiGrid metrics={VOLUME_METRICS} report={report} />
          <DashboardCharts report={report} />
          <RelatedReports subject={report.path.at(-1)} onOpenReport={drillDown.openRelatedReport} />
        </>
      )}
    </DrillDownScreen>
  );
};
