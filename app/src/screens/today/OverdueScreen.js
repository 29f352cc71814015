import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useSalesDay } from '../../hooks/useSalesDay';
import { OverdueList } from './OverdueList';

export const OverdueScreen = () => {
  const { t } = useTranslation();
  const followUp = useFollowUp();
  const { query, day } = useSalesDay();
  const omittedCount = query.data?.omitted_overdue_count;

  return (
    <ScrollScreen title={t('today.overdueFollowUps')} isNarrow onRefresh={query.refetch}>
      {!day && <QueryFallback query={query} />}
      {day?.overdueCount === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('today.nothingOverdueTitle')}
          message={t('today.nothingOverdueMessage')}
        />
      )}
      {day?.overdueCount > 0 && (
        <OverdueList activities={day.overdueActivities} day={day} followUp={followUp} />
      )}
      {omittedCount > 0 && (
        <AppText colour="secondary" align="center">
          {t('today.olderOverdue', { count: omittedCount })}
        </AppText>
      )}
      {followUp.followUpSheet}
    </ScrollScreen>
  );
};
