import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { AppText } from '../common/AppText';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';
import { KpiCard } from './KpiCard';

/** A KpiCard for each of `metrics` in `report.totals`, with its change on `report.previous`. */
export const KpiGrid = ({ metrics, report, gradients = [], onCardPress }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useMetricFormatters();
  const { isWide } = useLayout();

  return (
    <Column gap="sm">
      <Grid columnCount={isWide ? metrics.length : 2}>
        {metrics.map((metric, index) => (
          <KpiCard
            key={metric}
            metric={metric}
            value={report.totals[metric]}
            previousValue={report.previous[metric]}
            gradient={gradients[index]}
            onPress={onCardPress}
          />
        ))}
      </Grid>
      <AppText variant="caption" colour="secondary">
        {t('reports.comparedWith', { name: formatPeriod(report.previous) })}
      </AppText>
    </Column>
  );
};
