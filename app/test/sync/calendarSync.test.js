import { buildEventDetails, buildEventNotes } from '../../src/services/sync/calendarEvents';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { buildActivity } from '../support/records';
import { startFakeApi } from '../support/startFakeApi';
import {
  setUpActivity,
  setUpSyncedActivity,
  shiftInstant,
  startDevice,
} from './calendarTestSupport';

afterEach(() => jest.restoreAllMocks());

describe('from the app to the calendar', () => {
  it("creates an event with the prospect's name, the type and a link", async () => {
    const { fakeApi, phone, activity } = await setUpSyncedActivity();

    expect(phone.listEvents()).toMatchObject([
      {
        id: activity.calendar_event_id,
        title: 'Call · Priya Raman',
        startsAt: activity.due_at,
        notes: expect.stringContaining(`${fakeApi.url}/open/prospects/${activity.prospect_id}`),
      },
    ]);
  });

  it('moves the event of a rescheduled activity', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    activity.due_at = shiftInstant(activity.due_at, 2);

    await phone.runSync();

    expect(phone.listEvents()).toMatchObject([{ startsAt: activity.due_at }]);
  });

  it('removes the event of an activity that the server no longer lists', async () => {
    const { fakeApi, phone } = await setUpSyncedActivity();
    fakeApi.activities.clear();

    await phone.runSync();

    expect(phone.listEvents()).toEqual([]);
  });

  it('removes the events of a user whose new role has no agenda', async () => {
    const { fakeApi, phone } = await setUpSyncedActivity();
    fakeApi.setHandler('GET /calendar-items', () => {
      throw new FakeApiError(403, 'forbidden');
    });

    await phone.runSync();

    expect(phone.listEvents()).toEqual([]);
  });

  it('prefers the fetched time to a write that was sent in the same millisecond', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await phone.moveEvent(3);
    await phone.runSync();
    activity.due_at = shiftInstant(activity.due_at, 1);

    await phone.runSync();

    expect(phone.listEvents()).toMatchObject([{ startsAt: activity.due_at }]);
  });

  it('removes nothing when the fetch fails', async () => {
    const { fakeApi, phone } = await setUpSyncedActivity();
    fakeApi.setHandler('GET /calendar-items', () => DROP_CONNECTION);

    await phone.runSync();

    expect(phone.listEvents()).toHaveLength(1);
  });

  it("leaves other events and another user's events alone", async () => {
    const phone = await startDevice(await startFakeApi());
    const colleagueActivity = buildActivity({ user_id: 'other' });
    const colleagueEvent = {
      id: 'colleague',
      calendarId: 'personal',
      notes: buildEventNotes(colleagueActivity, 'https://api.example.com'),
      ...buildEventDetails(colleagueActivity),
    };
    const events = [colleagueEvent, { ...colleagueEvent, id: 'dentist', notes: 'Dentist' }];
    phone.calendar.setState({ events });

    await phone.runSync();

    expect(phone.listEvents()).toEqual(events);
  });

  it.each([
    ['denied', { permission: 'blocked' }],
    ['no_calendar', { calendars: [] }],
  ])('reports %s and stores no event id', async (expected, calendarState) => {
    const { phone, activity } = await setUpActivity();
    phone.calendar.setState(calendarState);

    expect(await phone.runSync()).toBe(expected);
    expect(activity.calendar_event_id).toBeNull();
  });

  it('reports a calendar error as failed', async () => {
    const { phone } = await setUpActivity();
    phone.calendar.createEvent = () => Promise.reject(new Error('Calendar is unavailable'));

    expect(await phone.runSync()).toBe('failed');
  });
});

describe('from the calendar to the app', () => {
  it('reschedules the activity of a moved event', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    const expectedDueAt = shiftInstant(activity.due_at, 3);
    await phone.moveEvent(3);

    await phone.runSync();

    expect(activity.due_at).toBe(expectedDueAt);
  });

  it("keeps the app's time when both have moved", async () => {
    const { phone, activity } = await setUpSyncedActivity();
    const expectedDueAt = shiftInstant(activity.due_at, 1);
    activity.due_at = expectedDueAt;
    await phone.moveEvent(3);

    await phone.runSync();

    expect([activity.due_at, phone.listEvents()[0].startsAt]).toEqual([
      expectedDueAt,
      expectedDueAt,
    ]);
  });

  it('turns sync off, and keeps the activity, when its event is deleted', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    phone.calendar.setState({ events: [] });

    await phone.runSync();

    expect(activity).toMatchObject({
      sync_to_calendar: false,
      calendar_event_id: null,
      cancelled_at: null,
    });
  });

  it('changes nothing while the calendar of an event is hidden', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    phone.calendar.setState({ calendars: [{ id: 'work' }] });

    await phone.runSync();

    expect(activity.sync_to_calendar).toBe(true);
    expect(phone.listEvents()).toMatchObject([{ calendarId: 'personal' }]);
  });

  it('puts a moved test drive back', async () => {
    const {
      fakeApi,
      phone,
      activity: testDrive,
    } = await setUpActivity({ type: 'test_drive', state: 'open' });
    const expectedStart = testDrive.due_at;
    fakeApi.setHandler('PATCH /bookings/:id', ({ body }) => Object.assign(testDrive, body));
    await phone.runSync();
    await phone.moveEvent(3);

    await phone.runSync();

    expect(phone.listEvents()).toMatchObject([{ startsAt: expectedStart }]);
  });
});
