import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/layout/Row';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { getBenchmarkTextOptions } from './getBenchmarkTextOptions';

export const WeakestAreaCard = ({ report }) => {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatters();
  const { metric, is_behind: isBehind } = report.weakest;
  const comparison = t('reports.process.comparison', {
    value: formatMetric(metric, report.totals[metric]),
    benchmark: formatMetric(metric, report.benchmark[metric]),
    ...getBenchmarkTextOptions(report.benchmark),
  });

  return (
    <Card accessible style={styles.card}>
      <Row>
        <IconTile icon={Target} tone={isBehind ? 'warning' : 'success'} size={48} />
        <View style={styles.text}>
          <AppText variant="captionStrong" colour={isBehind ? 'warning' : 'success'}>
            {t(isBehind ? 'reports.process.weakest' : 'reports.process.smallestLead')}
          </AppText>
          <AppText variant="section">{t(`metrics.${metric}`)}</AppText>
          <AppText colour="secondary">{comparison}</AppText>
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
