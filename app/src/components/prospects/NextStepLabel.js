import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { IconLabel } from '../common/IconLabel';

export const NextStepLabel = ({ prospect }) => {
  const { t } = useTranslation();
  const { getDayOffset, formatDayAndTime, formatRelativeDay } = useFormatters();
  const { status, closed_at: closedAt, next_step: nextStep } = prospect;

  if (!isOpenStatus(status)) {
    return (
      <IconLabel
        icon={Flag}
        label={t('prospects.closedOn', { day: formatRelativeDay(closedAt) })}
      />
    );
  }
  if (!nextStep) return <IconLabel icon={CircleAlert} label={t('prospects.noNextStep')} />;

  const type = t(`activityTypes.${nextStep.type}`);
  const lateDayCount = -getDayOffset(nextStep.due_at);
  return lateDayCount > 0 ? (
    <IconLabel
      icon={AlarmClock}
      colour="danger"
      label={`${type} ${t('activities.daysLate', { count: lateDayCount })}`}
    />
  ) : (
    <IconLabel
      icon={Calendar}
      colour="text"
      label={`${type} ${formatDayAndTime(nextStep.due_at)}`}
    />
  );
};
