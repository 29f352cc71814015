import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';
import { deviceCalendar } from '../../src/services/device/deviceCalendar';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  createCalendar: jest.fn(async ({ title }) => ({ id: 'local', title })),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(() => ({ id: 'default' })),
}));

const DETAILS = {
  title: 'Visit · Priya Raman',
  notes: 'Open in Showlane',
  startsAt: '2027-03-01T10:00:00.000Z',
  endsAt: '2027-03-01T10:30:00.000Z',
  timeZone: 'Europe/Dublin',
};

const buildCalendar = (values) => ({
  id: 'default',
  isPrimary: true,
  isVisible: true,
  allowsModifications: true,
  ...values,
});

async function listCalendarIds() {
  return (await deviceCalendar.listWritableCalendars()).map(({ id }) => id);
}

describe('deviceCalendar', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['blocked', { granted: false, canAskAgain: false }],
  ])('reports the permission as %s', async (expected, response) => {
    ExpoCalendar.getCalendarPermissions.mockResolvedValue(response);

    expect(await deviceCalendar.getPermission()).toBe(expected);
  });

  it('lists only writable calendars, with the default first', async () => {
    ExpoCalendar.getCalendars.mockResolvedValue([
      buildCalendar({ id: 'holidays', isPrimary: false, allowsModifications: false }),
      buildCalendar({ id: 'family', isPrimary: false }),
      buildCalendar(),
    ]);

    expect(await listCalendarIds()).toEqual(['default', 'family']);
  });

  it('omits a hidden calendar only on Android, which cannot list its events', async () => {
    ExpoCalendar.getCalendars.mockResolvedValue([buildCalendar({ isVisible: false })]);

    expect(await listCalendarIds()).toEqual(Platform.select({ android: [], ios: ['default'] }));
  });

  it('asks for event calendars only', async () => {
    ExpoCalendar.getCalendars.mockResolvedValue([buildCalendar()]);

    await listCalendarIds();

    expect(ExpoCalendar.getCalendars).toHaveBeenLastCalledWith('event');
  });

  it('creates a local calendar only on Android when none is writable', async () => {
    ExpoCalendar.getCalendars.mockResolvedValue([]);

    expect(await listCalendarIds()).toEqual(Platform.select({ android: ['local'], ios: [] }));
  });

  it('creates an event with both time zones and a reminder', async () => {
    const createEvent = jest.fn().mockResolvedValue({ id: 'event-1' });
    ExpoCalendar.getCalendars.mockResolvedValue([buildCalendar({ createEvent })]);

    await deviceCalendar.createEvent('default', DETAILS);

    expect(createEvent.mock.lastCall[0]).toMatchObject({
      startDate: new Date(DETAILS.startsAt),
      timeZone: 'Europe/Dublin',
      endTimeZone: 'Europe/Dublin',
      alarms: [{ relativeOffset: -15 }],
    });
  });

  it('deletes an event through the native object that listed it', async () => {
    const nativeEvent = {
      notes: DETAILS.notes,
      startDate: DETAILS.startsAt,
      endDate: DETAILS.endsAt,
      delete: jest.fn(),
    };
    ExpoCalendar.getCalendars.mockResolvedValue([
      buildCalendar({ listEvents: async () => [nativeEvent] }),
    ]);
    const [event] = await deviceCalendar.listEvents({ from: DETAILS.startsAt, to: DETAILS.endsAt });

    await deviceCalendar.deleteEvent(event);

    expect(nativeEvent.delete).toHaveBeenCalledTimes(1);
  });
});
