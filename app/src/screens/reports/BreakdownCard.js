import { calculateRatio } from '@showlane/domain/reports/metrics';
import sumBy from 'lodash/sumBy';
import { BarChart } from '../../components/charts/BarChart';
import { ChartCard } from '../../components/charts/ChartCard';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';

/** Charts `parts`, each `{ key, label, value }`, with its share of `total`. */
export const BreakdownCard = ({
  title,
  parts,
  total = sumBy(parts, 'value'),
  chart: Chart = BarChart,
  ...cardProps
}) => {
  const { formatNumber, formatRate } = useMetricFormatters();
  const points = parts.map((part) => ({
    ...part,
    valueLabel: formatNumber(part.value),
    shareLabel: formatRate(calculateRatio(part.value, total)),
  }));

  return (
    <ChartCard title={title} isEmpty={total === 0} {...cardProps}>
      <Chart title={title} points={points} />
    </ChartCard>
  );
};
