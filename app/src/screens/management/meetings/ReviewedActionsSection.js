import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components/common/IconLabel';
import { RowSection } from '../../../components/layout/RowSection';
import { useFormatters } from '../../../hooks/useFormatters';
import { TaskRow } from '../TaskRow';
import { ActionOwnerLine } from './ActionOwnerLine';

/** The actions of a past meeting, each with whether it has been done since. */
export const ReviewedActionsSection = ({ meeting }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();

  const getStatusProps = ({ done_at: doneAt }) =>
    doneAt
      ? {
          icon: Check,
          colour: 'success',
          label: t('meetings.actionDone', { day: formatRelativeDay(doneAt) }),
        }
      : { icon: Clock, colour: 'warning', label: t('meetings.actionOpen') };

  return (
    <RowSection
      title={t('meetings.actions')}
      emptyState={{ icon: ListChecks, message: t('meetings.noActions') }}
    >
      {meeting.actions.map((action) => (
        <TaskRow key={action.id} title={action.text}>
          <ActionOwnerLine action={action} meetingDate={meeting.date} />
          <IconLabel {...getStatusProps(action)} />
        </TaskRow>
      ))}
    </RowSection>
  );
};
