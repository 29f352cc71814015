import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { DashboardSkeleton } from '../../../components/feedback/DashboardSkeleton';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeeting } from '../../../hooks/useMeetings';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { getUserName } from '../../../utils/getUserName';
import { joinDetails } from '../../../utils/joinDetails';
import { MetricRow } from './MetricTable';
import { ResultsTable } from './ResultsTable';
import { ReviewedActionsSection } from './ReviewedActionsSection';
import { TargetCell } from './TargetCell';
import { TargetTable } from './TargetTable';

const SavedTargets = ({ targets }) => {
  const { t } = useTranslation();
  if (targets.length === 0)
    return <EmptyCard icon={Users} message={t('meetings.noTargetsThatDay')} />;

  return (
    <TargetTable targets={targets}>
      {targets.map((target) => (
        <MetricRow
          key={target.user_id}
          name={getUserName(target.name)}
          renderCell={(metric) => <TargetCell metric={metric} targets={target} />}
        />
      ))}
    </TargetTable>
  );
};

export const MeetingDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const query = useMeeting(route.params.meetingId);
  const meeting = getQueryRecord(query);

  return (
    <ScrollScreen
      title={
        meeting
          ? t('meetings.detailTitle', { date: formatWeekdayDate(meeting.date) })
          : t('meetings.title')
      }
      subtitle={
        meeting && joinDetails(getUserName(meeting.created_by_name), formatTime(meeting.created_at))
      }
      offlineBehaviour="blocked"
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {({ results, targets }) => (
          <TwoColumns
            start={
              <Section title={t('meetings.resultsFor', { date: formatWeekdayDate(results.date) })}>
                <ResultsTable results={results} />
              </Section>
            }
            end={
              <>
                <ReviewedActionsSection meeting={meeting} />
                <Section title={t('meetings.targetsSet')}>
                  <SavedTargets targets={targets} />
                </Section>
              </>
            }
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
