import { getMetricUnit } from '@showlane/domain/reports/metrics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangeBadge } from '../../../components/charts/ChangeBadge';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { CHART_COLOURS } from '../../../constants/chartColours';
import { SPACING } from '../../../constants/theme';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { getBenchmarkTextOptions } from './getBenchmarkTextOptions';

// Leaves room after the longer of two durations, which have no natural maximum.
const DURATION_SCALE = 1.25;

export const ProcessMetricRow = ({ metric, report }) => {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatters();
  const value = report.totals[metric];
  const benchmarkValue = report.benchmark[metric];
  const isFurthestBehind = metric === report.weakest?.metric && report.weakest.is_behind;
  const maxValue =
    getMetricUnit(metric) === 'rate' ? 1 : Math.max(value, benchmarkValue) * DURATION_SCALE;

  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row align="flex-start">
        <View style={styles.text}>
          <AppText variant="row">{t(`metrics.${metric}`)}</AppText>
          <AppText variant="caption" colour="secondary">
            {t(`reports.process.definitions.${metric}`)}
          </AppText>
        </View>
        <AppText variant="section">{formatMetric(metric, value)}</AppText>
      </Row>
      <HorizontalBar
        value={value}
        maxValue={maxValue}
        markerValue={benchmarkValue}
        colour={isFurthestBehind ? 'accent' : CHART_COLOURS.bar}
      />
      {benchmarkValue !== null && (
        <Row>
          <AppText colour="secondary" style={styles.text}>
            {t('reports.process.benchmark', {
              ...getBenchmarkTextOptions(report.benchmark),
              value: formatMetric(metric, benchmarkValue),
            })}
          </AppText>
          <ChangeBadge metric={metric} value={value} previousValue={benchmarkValue} />
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  text: { flex: 1 },
});
