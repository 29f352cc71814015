import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { ChangeBadge } from './ChangeBadge';

const KpiCard = ({ metric, value, previousValue }) => {
  const { t } = useTranslation();
  const { formatCompactMetric } = useMetricFormatters();
  const name = t(`metrics.${metric}`);
  const valueLabel = formatCompactMetric(metric, value);
  const description = t('reports.figureDescription', {
    name,
    value: valueLabel,
    previous: formatCompactMetric(metric, previousValue),
  });

  return (
    <Card accessible role="group" aria-label={description} isPadded={false} style={styles.card}>
      <AppText variant="caption" colour="secondary">
        {name}
      </AppText>
      <Row gap="xs" justify="space-between" style={styles.figures}>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {valueLabel}
        </AppText>
        <ChangeBadge metric={metric} value={value} previousValue={previousValue} />
      </Row>
    </Card>
  );
};

/** A card for each of `metrics` in `report.totals`, with its change on `report.previous`. */
export const KpiGrid = ({ metrics, report, columnCount = 2 }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useMetricFormatters();

  return (
    <Column gap="sm">
      <Grid columnCount={columnCount}>
        {metrics.map((metric) => (
          <KpiCard
            key={metric}
            metric={metric}
            value={report.totals[metric]}
            previousValue={report.previous[metric]}
          />
        ))}
      </Grid>
      <AppText variant="caption" colour="secondary">
        {t('reports.comparedWith', { name: formatPeriod(report.previous) })}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  figures: { flexWrap: 'wrap' },
});
