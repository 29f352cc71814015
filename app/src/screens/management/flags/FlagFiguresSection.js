import { useNavigation } from '@react-navigation/native';
import { PROCESS_METRICS } from '@showlane/domain/reports/metricSets';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { useReportPeriod } from '../../../hooks/useReportPeriod';
import { useReport } from '../../../hooks/useReports';
import { ProcessMetricRow } from '../../reports/process/ProcessMetricRow';

/** The current value of the flagged area, once it has loaded, and a link to the whole report. */
export const FlagFiguresSection = ({ flag }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useMetricFormatters();
  const { period } = useReportPeriod();
  const orgId = flag.dealer_id;
  const userId = flag.target_user_id ?? undefined;
  const { data: report } = useReport('process-quality', {
    org_id: orgId,
    user_id: userId,
    ...period,
  });

  return (
    <Section title={formatPeriod(period)}>
      <RowGroup>
        {report && PROCESS_METRICS.includes(flag.area) && (
          <ProcessMetricRow metric={flag.area} report={report} />
        )}
        <ListRow
          title={t('flags.seeFigures')}
          subtitle={t('reports.process.title')}
          leading={<IconTile icon={Gauge} tone="teal" />}
          hasChevron
          onPress={() => navigation.push('ProcessQuality', { orgId, userId })}
        />
      </RowGroup>
    </Section>
  );
};
