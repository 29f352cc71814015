import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PeriodPicker } from './PeriodPicker';
import { ReportFallback } from './ReportFallback';
import { ReportScreen } from './ReportScreen';

/**
 * The frame of a report from useDrillDown. Once it has run, calls `children(report)`, or shows an
 * EmptyState with the props in `emptyState` unless `hasContent(report)`.
 */
export const DrillDownScreen = ({ title, drillDown, hasContent, emptyState, children }) => {
  const { t } = useTranslation();
  const { query } = drillDown;

  const renderEmptyState = (buttonProps) => (
    <EmptyState
      title={t('reports.emptyTitle')}
      message={t('reports.emptyMessage')}
      action={{ ...buttonProps, variant: 'secondary' }}
      {...emptyState}
    />
  );

  function renderContent() {
    if (!query.data) return <ReportFallback query={query} />;
    if (!hasContent(query.data)) return <PeriodPicker renderTrigger={renderEmptyState} />;
    return children(query.data);
  }

  return (
    <ReportScreen title={title} drillDown={drillDown}>
      <ScrollContent onRefresh={query.refetch}>{renderContent()}</ScrollContent>
    </ReportScreen>
  );
};
