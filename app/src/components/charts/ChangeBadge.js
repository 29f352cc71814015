import { calculateChange, getMetricUnit, isLowerBetter } from '@showlane/domain/reports/metrics';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../common/Badge';

// Growth from almost nothing gives a percentage that says little and does not fit.
const MAX_CHANGE = 999;

/** "+8%" or "−3 pts", green when that is an improvement. Hidden with nothing to compare. */
export const ChangeBadge = ({ metric, value, previousValue }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const change = calculateChange(metric, value, previousValue);
  if (change === null || change > MAX_CHANGE) return null;

  const absoluteChange = Math.abs(change);
  const label =
    getMetricUnit(metric) === 'rate'
      ? t('metricUnits.points', { count: absoluteChange })
      : formatPercent(absoluteChange);
  if (change === 0) return <Badge label={label} />;

  const signedLabel = `${change > 0 ? '+' : '−'}${label}`;
  const isImprovement = isLowerBetter(metric) ? change < 0 : change > 0;
  return <Badge label={signedLabel} tone={isImprovement ? 'success' : 'danger'} />;
};
