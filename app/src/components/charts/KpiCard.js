import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GRADIENTS, RADIUS, SPACING } from '../../constants/theme';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../layout/Row';
import { ChangeBadge } from './ChangeBadge';

/** One metric with its change. `gradient` is an optional key of GRADIENTS, for a dark surface. */
export const KpiCard = ({ metric, value, previousValue, gradient, onPress }) => {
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
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={description}
      isPadded={false}
      onPress={onPress}
      style={styles.card}
    >
      {gradient && (
        <LinearGradient
          colors={GRADIENTS[gradient]}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.gradient}
        />
      )}
      <AppText variant={gradient ? 'label' : 'caption'} colour={gradient ? 'text' : 'secondary'}>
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

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  figures: { flexWrap: 'wrap' },
});
