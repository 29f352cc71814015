import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/**
 * Returns `updateCalendar({ isEventRequested })`, to call after saving an appointment. When the
 * user expects an event, it asks for permission, and a toast explains why if none was made.
 */
export function useCalendarUpdate() {
  const { t } = useTranslation();
  const { calendar, crashReporter } = useServices();
  const { calendarSync } = useSession();
  const showToast = useToast();

  return async ({ isEventRequested }) => {
    if (isEventRequested && (await calendarSync.readSettings()).isEnabled) {
      await calendar.requestPermission().catch(crashReporter.reportError);
    }
    const outcome = await calendarSync.syncCalendar();
    if (isEventRequested && outcome !== 'synced') showToast(t(`calendar.outcomes.${outcome}`));
  };
}
