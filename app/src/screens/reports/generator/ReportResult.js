import { hasFigures } from '@showlane/domain/reports/metrics';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { ChartCard } from '../../../components/charts/ChartCard';
import { LinkButton } from '../../../components/common/LinkButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column } from '../../../components/layout/Column';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getRowName } from '../getRowName';
import { useSortedRows } from '../useSortedRows';
import { ResultTable } from './ResultTable';
import { ResultTotals } from './ResultTotals';

const MAX_CHART_ROWS = 8;
const ROWS_PER_PAGE = 50;

/** A generated report's totals, its table, and a chart of the column that it is sorted by. */
export const ReportResult = ({ definition, report, onChangePress }) => {
  const { t } = useTranslation();
  const { formatCompactMetric } = useMetricFormatters();
  const { metrics, group_by: level, filters } = definition;
  const { sortedRows, sort, toggleSort } = useSortedRows(report.rows, metrics[0]);
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);

  if (!hasFigures(report.totals, metrics)) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('reports.emptyTitle')}
        message={t('reports.generator.noFigures')}
        action={{
          label: t('reports.generator.change'),
          variant: 'secondary',
          onPress: onChangePress,
        }}
      />
    );
  }

  const chartTitle = t(`reports.generator.chartTitles.${level}`, {
    name: t(`metrics.${sort.metric}`),
  });
  const caption = joinDetails(
    report.path.at(-1).name,
    filters.source && t(`prospectSources.${filters.source}`),
    report.model_name,
    sortedRows.length > MAX_CHART_ROWS &&
      t(`reports.generator.chartLimits.${sort.direction}`, { count: MAX_CHART_ROWS }),
  );
  const points = sortedRows.slice(0, MAX_CHART_ROWS).map((row) => ({
    key: row.id,
    label: getRowName(row),
    value: Number(row[sort.metric]),
    valueLabel: formatCompactMetric(sort.metric, row[sort.metric]),
  }));

  return (
    <Column>
      <ResultTotals
        metrics={metrics}
        totals={report.totals}
        selectedMetric={sort.metric}
        onSelect={toggleSort}
      />
      <ChartCard title={chartTitle} caption={caption}>
        <BarChart title={chartTitle} points={points} />
      </ChartCard>
      <ResultTable
        level={level}
        metrics={metrics}
        rows={sortedRows.slice(0, visibleRowCount)}
        totals={report.totals}
        sort={sort}
        onToggleSort={toggleSort}
      />
      {sortedRows.length > visibleRowCount && (
        <LinkButton
          label={t('reports.generator.showMore')}
          onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
        />
      )}
    </Column>
  );
};
