import { isTestDrive } from '@showlane/domain/activities/agendaItemState';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { i18n } from '../../locales/i18n';
import { buildRecordLink } from '../../navigation/deepLinks';

// The app link in an event's notes opens the record, and also marks the event as ours and says whose.
const MARKER_PATTERN = /showlane:\/\/\w+\/[\w-]+\/events\/([\w-]+)\/([\w-]+)/;

/** Returns `{ title, startsAt, endsAt }` for an agenda item. Calendars keep whole minutes. */
export function buildEventDetails(item) {
  const startTime = startOfMinute(item.due_at);
  return {
    title: i18n.t('calendar.eventTitle', {
      type: i18n.t(`activityTypes.${item.type}`),
      name: item.prospect_name,
    }),
    startsAt: startTime.toISOString(),
    endsAt: addMinutes(startTime, item.duration_minutes).toISOString(),
  };
}

/** Some calendar apps make only web links tappable, so the server redirects one to the app. */
export function buildEventNotes(item, apiUrl) {
  const [resource, id] = isTestDrive(item)
    ? ['bookings', item.id]
    : ['prospects', item.prospect_id];
  return i18n.t('calendar.eventNotes', {
    webLink: `${apiUrl}/open/${resource}/${id}`,
    appLink: `${buildRecordLink(resource, id)}/events/${item.user_id}/${item.id}`,
  });
}

/** Keeps the events that Showlane made for `userId`, and adds each one's `itemId`. */
export const selectOwnEvents = (events, userId) =>
  events.flatMap((event) => {
    const [, markedUserId, itemId] = MARKER_PATTERN.exec(event.notes) ?? [];
    return markedUserId === userId ? [{ ...event, itemId }] : [];
  });
