import { REGISTRATION_METRICS } from '@showlane/domain/reports/metricSets';
import { useTranslation } from 'react-i18next';
import { FunnelChart } from '../../../components/charts/FunnelChart';
import { Column } from '../../../components/layout/Column';
import { Grid } from '../../../components/layout/Grid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { BreakdownCard } from '../BreakdownCard';
import { TrendCard } from './TrendCard';

export const DashboardCharts = ({ report }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isWide } = useLayout();
  const { totals, months } = report;

  const stages = report.funnel.map(({ status, prospect_count }) => ({
    key: status,
    label: t(`prospectStatuses.${status}`),
    value: prospect_count,
  }));
  const models = report.models.map(({ model_id, name, sales_count }) => ({
    key: model_id ?? 'used',
    label: name ?? t('reports.dashboard.usedCars'),
    value: sales_count,
  }));
  const sources = report.sources.map(({ source, sales_count }) => ({
    key: source,
    label: t(`prospectSources.${source}`),
    value: sales_count,
  }));

  return (
    <Column>
      <Grid columnCount={isWide ? 2 : 1}>
        <BreakdownCard
          title={t('reports.dashboard.salesByModel')}
          parts={models}
          emptyMessage={t('reports.dashboard.noSales')}
        />
        <BreakdownCard
          title={t('reports.dashboard.salesBySource')}
          parts={sources}
          emptyMessage={t('reports.dashboard.noSales')}
        />
      </Grid>
      <BreakdownCard
        title={t('reports.dashboard.funnel')}
        caption={t('reports.dashboard.funnelCaption')}
        chart={FunnelChart}
        parts={stages}
        total={totals.prospect_count}
        emptyMessage={t('reports.dashboard.noProspects')}
      />
      <TrendCard
        title={t('reports.dashboard.conversionByMonth')}
        caption={t('reports.dashboard.conversionCaption')}
        metrics={['conversion_rate']}
        months={months}
      />
      <TrendCard
        title={t('reports.dashboard.registrations')}
        caption={t('reports.dashboard.unregistered', {
          count: totals.unregistered_count,
          value: formatNumber(totals.unregistered_count),
        })}
        metrics={REGISTRATION_METRICS}
        months={months}
      />
    </Column>
  );
};
