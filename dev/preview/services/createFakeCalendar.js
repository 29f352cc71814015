const FAKE_CALENDAR_KEY = 'fake-calendar';

const INITIAL_STATE = {
  permission: 'undetermined',
  permissionAnswer: 'granted',
  calendars: [
    { id: 'personal', title: 'Personal', accountName: 'On this device' },
    { id: 'work', title: 'Work', accountName: 'Aurel' },
  ],
  events: [],
  nextEventNumber: 1,
};

/** The calendar service, kept in `storage` (localStorage's interface) so that it outlives the app. */
export function createFakeCalendar(storage) {
  const getState = () => ({ ...INITIAL_STATE, ...JSON.parse(storage.getItem(FAKE_CALENDAR_KEY)) });
  const setState = (changes) =>
    storage.setItem(FAKE_CALENDAR_KEY, JSON.stringify({ ...getState(), ...changes }));

  return {
    getState,
    setState,
    getPermission: async () => getState().permission,
    async requestPermission() {
      const { permission, permissionAnswer } = getState();
      if (permission === 'undetermined') setState({ permission: permissionAnswer });
      return getState().permission;
    },
    listWritableCalendars: async () => getState().calendars,
    async listEvents({ from, to }) {
      const { calendars, events } = getState();
      return events.filter(
        ({ calendarId, startsAt, endsAt }) =>
          calendars.some(({ id }) => id === calendarId) && startsAt >= from && endsAt <= to,
      );
    },
    async createEvent(calendarId, details) {
      const { events, nextEventNumber } = getState();
      const event = { id: `event-${nextEventNumber}`, calendarId, ...details };
      setState({ events: [...events, event], nextEventNumber: nextEventNumber + 1 });
      return event.id;
    },
    updateEvent: async ({ id }, details) =>
      setState({
        events: getState().events.map((event) =>
          event.id === id ? { ...event, ...details } : event,
        ),
      }),
    deleteEvent: async ({ id }) =>
      setState({ events: getState().events.filter((event) => event.id !== id) }),
  };
}
