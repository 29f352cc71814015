import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Row } from '../../../components/layout/Row';
import { CHART_COLOURS } from '../../../constants/chartColours';
import { getRowName } from '../../reports/getRowName';
import { MetricRow, MetricTable } from './MetricTable';

const ResultCell = ({ metric, figures, isTotal = false }) => {
  const { t } = useTranslation();
  const value = figures[metric];
  const target = figures.targets[metric];
  const hasTarget = target !== null;
  const isMet = target > 0 && value >= target;
  const label = t(hasTarget ? 'meetings.resultAgainstTarget' : 'meetings.result', {
    metric: t(`metrics.${metric}`),
    value,
    target,
  });

  return (
    <View accessible role="group" aria-label={label}>
      <Row gap="xs">
        <AppText
          variant={isTotal ? 'figure' : 'row'}
          colour={isMet ? 'success' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figure}
        >
          {value}
          {hasTarget && <AppText variant="caption" colour="secondary">{` / ${target}`}</AppText>}
        </AppText>
        {isMet && !isTotal && <AppIcon icon={Check} size="small" colour="success" />}
      </Row>
      {target > 0 && (
        <HorizontalBar
          value={Math.min(value, target)}
          maxValue={target}
          colour={isMet ? 'success' : CHART_COLOURS.bar}
        />
      )}
    </View>
  );
};

/** The team's figures for one day, then each person's, against the targets set for it. */
export const ResultsTable = ({ results }) => {
  const { t } = useTranslation();
  const hasTargets = Object.values(results.totals.targets).some((target) => target !== null);

  return (
    <>
      {!hasTargets && <IconLabel icon={Info} label={t('meetings.noTargetsThatDay')} />}
      <MetricTable
        renderTotalCell={(metric) => (
          <ResultCell metric={metric} figures={results.totals} isTotal />
        )}
      >
        {results.rows.map((row) => (
          <MetricRow
            key={row.id}
            name={getRowName(row)}
            renderCell={(metric) => <ResultCell metric={metric} figures={row} />}
          />
        ))}
      </MetricTable>
      {results.rows.length === 0 && <EmptyCard icon={Users} message={t('management.noTeam')} />}
    </>
  );
};

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
