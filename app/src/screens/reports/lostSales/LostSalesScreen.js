import { LOST_SALE_METRICS } from '@showlane/domain/reports/metricSets';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { KpiGrid } from '../../../components/charts/KpiGrid';
import { Grid } from '../../../components/layout/Grid';
import { useLayout } from '../../../hooks/useLayout';
import { BreakdownCard } from '../BreakdownCard';
import { DrillDownScreen } from '../DrillDownScreen';
import { RankingSection } from '../RankingSection';
import { useDrillDown } from '../useDrillDown';

const LossBreakdowns = ({ report }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  const reasons = report.reasons.map(({ lost_reason, lost_count }) => ({
    key: lost_reason,
    label: t(`lostReasons.${lost_reason}`),
    value: lost_count,
  }));
  const competitors = [
    ...report.competitors,
    {
      name: t('reports.lostSales.otherCompetitors'),
      lost_count: report.other_competitors_lost_count,
    },
  ]
    .filter(({ lost_count }) => lost_count > 0)
    .map(({ name, lost_count }, rank) => ({ key: rank, label: name, value: lost_count }));

  return (
    <Grid columnCount={isWide ? 2 : 1}>
      <BreakdownCard title={t('reports.lostSales.byReason')} parts={reasons} />
      <BreakdownCard
        title={t('reports.lostSales.byCompetitor')}
        parts={competitors}
        emptyMessage={t('reports.lostSales.noCompetitors')}
      />
    </Grid>
  );
};

export const LostSalesScreen = () => {
  const { t } = useTranslation();
  const drillDown = useDrillDown('lost-sales');

  return (
    <DrillDownScreen
      title={t('reports.lostSales.title')}
      drillDown={drillDown}
      hasContent={({ totals }) => totals.lost_count > 0}
      emptyState={{
        icon: TrendingDown,
        title: t('reports.lostSales.emptyTitle'),
        message: t('reports.lostSales.emptyMessage'),
      }}
    >
      {(report) => (
        <>
          <KpiGrid metrics={LOST_SALE_METRICS} report={report} />
          <LossBreakdowns report={report} />
          <RankingSection report={report} metric="lost_count" onOpen={drillDown.openChild} />
        </>
      )}
    </DrillDownScreen>
  );
};
