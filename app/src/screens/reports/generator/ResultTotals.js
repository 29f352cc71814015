import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { SPACING } from '../../../constants/theme';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';

const MIN_CARD_WIDTH = 104;

/** A card for the total of each of `metrics`. Pressing one calls `onSelect(metric)`. */
export const ResultTotals = ({ metrics, totals, selectedMetric, onSelect }) => {
  const { t } = useTranslation();
  const { formatCompactMetric } = useMetricFormatters();

  return (
    <HorizontalScroll
      role="radiogroup"
      aria-label={t('reports.generator.metrics')}
      contentContainerStyle={styles.cards}
    >
      {metrics.map((metric) => (
        <Card
          key={metric}
          role="radio"
          aria-checked={metric === selectedMetric}
          isSelected={metric === selectedMetric}
          isPadded={false}
          onPress={() => onSelect(metric)}
          style={styles.card}
        >
          <AppText variant="caption" colour="secondary">
            {t(`metrics.${metric}`)}
          </AppText>
          <AppText variant="figure">{formatCompactMetric(metric, totals[metric])}</AppText>
        </Card>
      ))}
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  card: { flexGrow: 1, minWidth: MIN_CARD_WIDTH, padding: SPACING.md },
});
