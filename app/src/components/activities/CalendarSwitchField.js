import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { REMINDER_MINUTES } from '../../constants/calendar';
import { useCurrentUser } from '../../contexts/AuthContext';
import { IconTile } from '../common/IconTile';
import { SwitchField } from '../forms/SwitchField';

export const CalendarSwitchField = ({ control, assigneeId }) => {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === assigneeId;
  return (
    <SwitchField
      control={control}
      name="sync_to_calendar"
      label={t('fields.sync_to_calendar')}
      hint={
        isOwn ? t('calendar.reminder', { minutes: REMINDER_MINUTES }) : t('calendar.ownersCalendar')
      }
      leading={<IconTile icon={CalendarCheck} tone="success" />}
    />
  );
};
