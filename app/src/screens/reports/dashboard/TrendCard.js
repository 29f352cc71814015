import { getMetricUnit } from '@showlane/domain/reports/metrics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../../components/charts/ChartCard';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { LineChart } from '../../../components/charts/LineChart';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { translateOptions } from '../../../utils/translateOptions';

/** Charts one of `metrics` by month. Several metrics are a total and its new and used parts. */
export const TrendCard = ({ title, caption, metrics, months }) => {
  const { t } = useTranslation();
  const { formatDatePattern, formatMetric, formatNumber } = useMetricFormatters();
  const [metric, setMetric] = useState(metrics[0]);
  const isRate = getMetricUnit(metric) === 'rate';
  const Chart = isRate ? LineChart : ColumnChart;
  const options = translateOptions(metrics, 'reports.dashboard.splits');
  // Without their per cent signs, twelve rates fit a phone.
  const formatMark = (value) =>
    isRate && value !== null ? formatNumber(Math.round(value * 100)) : formatMetric(metric, value);
  const points = months.map((month) => ({
    key: month.from,
    label: formatDatePattern(month.from, 'MMM'),
    value: month[metric],
    valueLabel: formatMetric(metric, month[metric]),
    markLabel: formatMark(month[metric]),
  }));

  return (
    <ChartCard title={title} caption={caption}>
      <Chart
        title={t('reports.dashboard.byMonth', { name: t(`metrics.${metric}`) })}
        points={points}
      />
      {options.length > 1 && (
        <ChipGroup label={title} options={options} value={metric} onChange={setMetric} />
      )}
    </ChartCard>
  );
};
