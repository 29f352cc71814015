import { isOpenItem } from '@showlane/domain/activities/agendaItemState';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useSession } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import { buildCreateWrite, buildUpdateWrite } from '../services/sync/outboxEntries';
import { pickCustomerFields } from '../utils/pickCustomerFields';
import { useCalendarUpdate } from './useCalendarUpdate';

const NEW_ACTIVITY_VALUES = {
  duration_minutes: 30,
  note: '',
  done_at: null,
  cancelled_at: null,
  no_answer_count: 0,
  sync_to_calendar: false,
  calendar_event_id: null,
};

// No device makes an event for an activity that still has the calendar_event_id of a removed one.
const clearUnsyncedEventId = (values) =>
  values.sync_to_calendar === false ? { ...values, calendar_event_id: null } : values;

/**
 * Saves activities through the outbox and then updates the calendar. The activity is stored
 * first, so no calendar problem can lose it; a toast explains the problem.
 */
export function useActivityWrites() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const user = useCurrentUser();
  const showToast = useToast();
  const updateCalendar = useCalendarUpdate();

  async function saveWrite(write, toastKey) {
    const { isPending } = await outbox.saveWrite(write);
    showToast(t(isPending ? 'outbox.savedOnDevice' : toastKey));
    const { record } = write;
    updateCalendar({
      isEventRequested: record.sync_to_calendar && record.user_id === user.id && isOpenItem(record),
    });
  }

  return {
    /** `prospect` needs its id, owner_id, name, phone and email. `values` includes the new id. */
    createActivity: (prospect, values, toastKey = 'activities.saved') =>
      saveWrite(
        buildCreateWrite(
          'activities',
          { ...values, prospect_id: prospect.id },
          {
            ...NEW_ACTIVITY_VALUES,
            user_id: values.done_at ? user.id : prospect.owner_id,
            ...pickCustomerFields(prospect),
          },
        ),
        toastKey,
      ),

    editActivity: (activity, values, toastKey = 'activities.saved') =>
      saveWrite(buildUpdateWrite('activities', activity, clearUnsyncedEventId(values)), toastKey),
  };
}
