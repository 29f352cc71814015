import { DEFAULT_ACCENT_COLOUR } from '@showlane/domain/accounts/branding';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';
import { REMINDER_MINUTES } from '../../constants/calendar';

const LOCAL_CALENDAR_NAME = 'Showlane';

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

// An Android device with no account has no calendar at all.
const createLocalAndroidCalendar = () =>
  createCalendar({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    color: DEFAULT_ACCENT_COLOUR,
    source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME },
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });

async function getWritableCalendars() {
  // Without the entity type, iOS would also ask for access to reminders.
  const allCalendars = await getCalendars(EntityTypes.EVENT);
  const calendars = allCalendars.filter((calendar) => calendar.allowsModifications);

  if (Platform.OS === 'android') {
    // Android lists no events for a hidden calendar.
    const visibleCalendars = calendars.filter((calendar) => calendar.isVisible);
    return calendars.length > 0
      ? sortBy(visibleCalendars, ({ isPrimary }) => !isPrimary)
      : [await createLocalAndroidCalendar()];
  }
  const defaultId = calendars.length > 0 ? getDefaultCalendarSync().id : null;
  return sortBy(calendars, ({ id }) => id !== defaultId);
}

// ExpoCalendarEvent.get cannot find an event by its id on iOS, so listing keeps each native event.
const toEvent = (nativeEvent) => ({
  id: nativeEvent.id,
  calendarId: nativeEvent.calendarId,
  notes: nativeEvent.notes,
  startsAt: new Date(nativeEvent.startDate).toISOString(),
  endsAt: new Date(nativeEvent.endDate).toISOString(),
  nativeEvent,
});

/** Permissions are "granted", "undetermined" (the user can be asked) or "blocked". Times are ISO. */
export const deviceCalendar = {
  getPermission: async () => toPermission(await getCalendarPermissions()),

  requestPermission: async () => toPermission(await requestCalendarPermissions()),

  /** The device's default calendar comes first. */
  listWritableCalendars: async () =>
    (await getWritableCalendars()).map(({ id, title, source }) => ({
      id,
      title,
      accountName: source?.name,
    })),

  async listEvents({ from, to }) {
    // Parallel calls would share one SimpleDateFormat on Android, which is not thread-safe.
    const eventLists = [];
    for (const calendar of await getWritableCalendars()) {
      eventLists.push(await calendar.listEvents(new Date(from), new Date(to)));
    }
    return eventLists
      .flat()
      .filter(({ notes, endDate }) => notes && endDate)
      .map(toEvent);
  },

  /** Returns the new event's id. */
  async createEvent(calendarId, { title, notes, startsAt, endsAt, timeZone }) {
    const calendar = (await getWritableCalendars()).find(({ id }) => id === calendarId);
    const nativeEvent = await calendar.createEvent({
      title,
      notes,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
      endTimeZone: timeZone,
      alarms: [{ relativeOffset: -REMINDER_MINUTES }],
    });
    return nativeEvent.id;
  },

  updateEvent: ({ nativeEvent }, { title, startsAt, endsAt }) =>
    nativeEvent.update({ title, startDate: new Date(startsAt), endDate: new Date(endsAt) }),

  deleteEvent: ({ nativeEvent }) => nativeEvent.delete(),
};
