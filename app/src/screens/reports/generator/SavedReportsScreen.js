import { reportDefinitionSchema } from '@showlane/domain/reports/reportSchemas';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RoundButton } from '../../../components/common/RoundButton';
import { RowGroup } from '../../../components/common/RowGroup';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { useSavedReportList } from '../../../hooks/useSavedReports';
import { joinDetails } from '../../../utils/joinDetails';

const SavedReportCard = ({ savedReport, onPress }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useMetricFormatters();
  const { name, metrics, group_by: level, period_preset: preset } = savedReport;
  const periodLabel = preset ? t(`reports.period.presets.${preset}`) : formatPeriod(savedReport);

  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={joinDetails(t(`reports.generator.groupings.${level}`), periodLabel)}
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        hasChevron
        onPress={onPress}
      >
        <AppText variant="caption" colour="secondary" numberOfLines={1}>
          {metrics.map((metric) => t(`metrics.${metric}`)).join(', ')}
        </AppText>
      </ListRow>
    </RowGroup>
  );
};

export const SavedReportsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useSavedReportList();
  const newReportAction = {
    icon: Plus,
    label: t('reports.generator.newReport'),
    onPress: () => navigation.navigate('ReportBuilder'),
  };

  const openReport = ({ id, name, ...values }) =>
    navigation.navigate('ReportResult', {
      savedReport: { id, name },
      definition: reportDefinitionSchema.parse(values),
    });

  return (
    <Screen
      title={t('reports.generator.title')}
      actions={<RoundButton variant="accent" {...newReportAction} />}
      offlineBehaviour="blocked"
    >
      <PagedList
        query={query}
        columnCount={1}
        renderItem={(savedReport) => (
          <SavedReportCard savedReport={savedReport} onPress={() => openReport(savedReport)} />
        )}
        emptyState={
          <EmptyState
            icon={FileSpreadsheet}
            title={t('reports.generator.emptyTitle')}
            message={t('reports.generator.emptyMessage')}
            action={newReportAction}
          />
        }
      />
    </Screen>
  );
};
