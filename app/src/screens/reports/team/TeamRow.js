import { TEAM_METRICS } from '@showlane/domain/reports/metricSets';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { TeamColumns } from './TeamColumns';

export const TeamRow = ({ title, subtitle, figures, sortedMetric, onPress }) => {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatters();
  const descriptions = TEAM_METRICS.map(
    (metric) => `${t(`metrics.${metric}`)} ${formatMetric(metric, figures[metric])}`,
  );

  const name = (
    <Row gap="sm">
      <View style={styles.cell}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" colour="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {onPress && <AppIcon icon={ChevronRight} colour="secondary" />}
    </Row>
  );

  return (
    <Card
      accessible
      aria-label={`${joinDetails(title, subtitle)}: ${descriptions.join(', ')}`}
      isPadded={false}
      onPress={onPress}
      style={styles.card}
    >
      <TeamColumns name={name}>
        {TEAM_METRICS.map((metric) => (
          <AppText
            key={metric}
            variant={metric === sortedMetric ? 'row' : 'input'}
            colour={metric === sortedMetric ? 'accentText' : 'text'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.cell, styles.figure]}
          >
            {formatMetric(metric, figures[metric])}
          </AppText>
        ))}
      </TeamColumns>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  cell: { flex: 1 },
  figure: { alignSelf: 'center', paddingVertical: SPACING.xs },
});
