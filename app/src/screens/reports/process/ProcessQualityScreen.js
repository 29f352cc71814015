import { hasFigures } from '@showlane/domain/reports/metrics';
import { PROCESS_METRICS } from '@showlane/domain/reports/metricSets';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { useLayout } from '../../../hooks/useLayout';
import { DrillDownScreen } from '../DrillDownScreen';
import { useDrillDown } from '../useDrillDown';
import { ProcessMetricRow } from './ProcessMetricRow';
import { RaiseFlagButton } from './RaiseFlagButton';
import { WeakestAreaCard } from './WeakestAreaCard';
import { WeakestAreaList } from './WeakestAreaList';

export const ProcessQualityScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const drillDown = useDrillDown('process-quality');

  const renderReport = (report) => {
    const hasRows = report.rows.length > 0;
    return (
      <>
        <Column style={isWide && styles.wideSummary}>
          {report.weakest && <WeakestAreaCard report={report} />}
          <RaiseFlagButton subject={report.path.at(-1)} weakest={report.weakest} />
        </Column>
        <Grid columnCount={isWide && hasRows ? 2 : 1}>
          <Section title={t('reports.process.areas')}>
            <RowGroup>
              {PROCESS_METRICS.map((metric) => (
                <ProcessMetricRow key={metric} metric={metric} report={report} />
              ))}
            </RowGroup>
          </Section>
          {hasRows && <WeakestAreaList report={report} onOpen={drillDown.openChild} />}
        </Grid>
      </>
    );
  };

  return (
    <DrillDownScreen
      title={t('reports.process.title')}
      drillDown={drillDown}
      hasContent={({ totals }) => hasFigures(totals, PROCESS_METRICS)}
      emptyState={{ icon: Gauge }}
    >
      {renderReport}
    </DrillDownScreen>
  );
};

const styles = StyleSheet.create({
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
});
