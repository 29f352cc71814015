import { getCurrentDate } from '@showlane/domain/common/dates';
import { resolvePeriod } from '@showlane/domain/reports/periods';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useToast } from '../../../contexts/ToastContext';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { useCustomReport, useShareReport } from '../../../hooks/useReports';
import { describeError } from '../../../utils/describeError';
import { ReportFallback } from '../ReportFallback';
import { ReportMenu } from './ReportMenu';
import { ReportResult } from './ReportResult';
import { SaveReportSheet } from './SaveReportSheet';

export const ReportResultScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatPeriod, timeZone } = useMetricFormatters();
  const showToast = useToast();
  const { definition, savedReport } = route.params;
  const query = useCustomReport(definition);
  const shareMutation = useShareReport();
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const title = savedReport?.name ?? t('reports.generator.untitled');
  const periodLabel = formatPeriod(
    query.data?.period ?? resolvePeriod(definition, getCurrentDate(timeZone)),
  );

  const handleChangePress = () => navigation.navigate('ReportBuilder', { definition });

  const handleSharePress = () =>
    shareMutation.mutate(
      { title: `${title} ${periodLabel}`, definition },
      { onError: (error) => showToast(describeError(error)) },
    );

  const handleSaved = ({ id, name }) => {
    setIsSaveSheetOpen(false);
    navigation.setParams({ savedReport: { id, name } });
    showToast(t('reports.generator.saved'));
  };

  const footer = query.data && (
    <ActionBar>
      <AppButton
        icon={Share}
        label={t('reports.generator.share')}
        variant={savedReport ? 'primary' : 'secondary'}
        isBusy={shareMutation.isPending}
        onPress={handleSharePress}
      />
      {!savedReport && (
        <AppButton label={t('reports.generator.save')} onPress={() => setIsSaveSheetOpen(true)} />
      )}
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={title}
      subtitle={periodLabel}
      actions={
        <ReportMenu
          title={title}
          savedReport={savedReport}
          onRerunPress={query.rerunReport}
          onChangePress={handleChangePress}
        />
      }
      footer={footer}
      onRefresh={query.refetch}
      offlineBehaviour="blocked"
    >
      {query.data ? (
        <ReportResult
          key={definition.metrics.join()}
          definition={definition}
          report={query.data}
          onChangePress={handleChangePress}
        />
      ) : (
        <ReportFallback query={query} />
      )}
      {isSaveSheetOpen && (
        <SaveReportSheet
          definition={definition}
          onSaved={handleSaved}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
};
