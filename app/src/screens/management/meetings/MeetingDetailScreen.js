import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { RowGroup } from '../../../components/common/RowGroup';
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
import { TaskRow } from '../TaskRow';
import { ActionOwnerLine } from './ActionOwnerLine';
import { MetricRow, MetricTable } from './MetricTable';
import { ResultsTable } from './ResultsTable';

const ReviewedActions = ({ meeting }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  if (meeting.actions.length === 0)
    return <EmptyCard icon={ListChecks} message={t('meetings.noActions')} />;

  const renderAction = (action) => (
    <TaskRow key={action.id} title={action.text}>
      <ActionOwnerLine action={action} meetingDate={meeting.date} />
      {action.done_at ? (
        <IconLabel
          icon={Check}
          colour="success"
          label={t('meetings.actionDone', { day: formatRelativeDay(action.done_at) })}
        />
      ) : (
        <IconLabel icon={Clock} colour="warning" label={t('meetings.actionOpen')} />
      )}
    </TaskRow>
  );

  return <RowGroup>{meeting.actions.map(renderAction)}</RowGroup>;
};

const SavedTargets = ({ targets }) => {
  const { t } = useTranslation();
  if (targets.length === 0)
    return <EmptyCard icon={Users} message={t('meetings.noTargetsThatDay')} />;

  const renderCell = (target, metric) => (
    <AppText
      variant="row"
      aria-label={t('meetings.result', {
        metric: t(`metrics.${metric}`),
        value: target[metric] ?? t('common.none'),
      })}
    >
      {target[metric] ?? '–'}
    </AppText>
  );

  return (
    <MetricTable>
      {targets.map((target) => (
        <MetricRow
          key={target.user_id}
          name={getUserName(target.name)}
          renderCell={(metric) => renderCell(target, metric)}
        />
      ))}
    </MetricTable>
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
      <QueryContent query={query}>
        {({ results, targets }) => (
          <TwoColumns
            start={
              <Section title={t('meetings.resultsFor', { date: formatWeekdayDate(results.date) })}>
                <ResultsTable results={results} />
              </Section>
            }
            end={
              <>
                <Section title={t('meetings.actions')}>
                  <ReviewedActions meeting={meeting} />
                </Section>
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
