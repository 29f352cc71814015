import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { buildEventDetails } from '../../src/services/sync/calendarEvents';
import { createFakeServices } from '../support/createFakeServices';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { buildActivity } from '../support/records';
import { startSignedInProcess } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

const shiftInstant = (instant, hourCount) => addHours(instant, hourCount).toISOString();

async function startDevice(fakeApi, serviceOverrides) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  const { calendar } = services;
  calendar.setState({ permission: 'granted' });
  const appProcess = await startSignedInProcess(fakeApi, services);
  const listEvents = () => calendar.getState().events;

  return {
    appProcess,
    calendar,
    listEvents,
    async runSync() {
      const outcome = await appProcess.session.calendarSync.syncCalendar();
      await appProcess.session.outbox.flushOutbox();
      return outcome;
    },
    moveEvent(hourCount) {
      const [event] = listEvents();
      return calendar.updateEvent(event, {
        startsAt: shiftInstant(event.startsAt, hourCount),
        endsAt: shiftInstant(event.endsAt, hourCount),
      });
    },
  };
}

/** `activity` is the fake server's own record, so changing it is a change made on another device. */
async function setUpActivity(values) {
  const fakeApi = await startFakeApi();
  const phone = await startDevice(fakeApi);
  const activity = buildActivity({
    user_id: phone.appProcess.user.id,
    sync_to_calendar: true,
    ...values,
  });
  fakeApi.activities.set(activity.id, activity);
  return { fakeApi, phone, activity };
}

async function setUpSyncedActivity() {
  const setup = await setUpActivity();
  await setup.phone.runSync();
  return setup;
}

describe('from the app to the calendar', () => {
  it("creates an event with the prospect's name, the type and a link", async () => {
    const { phone, activity } = await setUpSyncedActivity();

    expect(phone.listEvents()).toMatchObject([
      {
        id: activity.calendar_event_id,
        title: 'Call · Priya Raman',
        startsAt: activity.due_at,
        notes: expect.stringContaining(`showlane://prospects/${activity.prospect_id}`),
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

  it('removes nothing when the fetch fails', async () => {
    const { fakeApi, phone } = await setUpSyncedActivity();
    fakeApi.setHandler('GET /calendar-items', () => DROP_CONNECTION);

    await phone.runSync();

    expect(phone.listEvents()).toHaveLength(1);
  });

  it("leaves other events and another user's events alone", async () => {
    const phone = await startDevice(await startFakeApi());
    const colleagueEvent = {
      id: 'colleague',
      ...buildEventDetails(buildActivity({ user_id: 'other' })),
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

describe('one event remains', () => {
  it('with two devices on one calendar account', async () => {
    const { fakeApi, phone } = await setUpSyncedActivity();
    const tablet = await startDevice(fakeApi, { calendar: phone.calendar });

    await tablet.runSync();

    expect(phone.listEvents()).toHaveLength(1);
  });

  it('when two devices each made one before their calendar account synced', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    activity.calendar_event_id = await phone.calendar.createEvent(
      'personal',
      buildEventDetails(activity),
    );

    await phone.runSync();

    expect(phone.listEvents()).toMatchObject([{ id: activity.calendar_event_id }]);
  });

  it('after a reinstall, and still follows its activity', async () => {
    const { fakeApi, phone, activity } = await setUpSyncedActivity();
    const reinstalledPhone = await startDevice(fakeApi, { calendar: phone.calendar });
    activity.due_at = shiftInstant(activity.due_at, 2);

    await reinstalledPhone.runSync();

    expect(phone.listEvents()).toMatchObject([{ startsAt: activity.due_at }]);
  });

  it('after signing out and in again', async () => {
    const { phone, activity } = await setUpSyncedActivity();
    await phone.appProcess.signOut();
    await phone.appProcess.signIn();

    await phone.runSync();

    expect(phone.listEvents()).toMatchObject([{ id: activity.calendar_event_id }]);
  });

  it('in the newly chosen calendar', async () => {
    const { phone } = await setUpSyncedActivity();

    await phone.appProcess.session.calendarSync.changeSettings({ calendarId: 'work' });

    expect(phone.listEvents()).toMatchObject([{ calendarId: 'work' }]);
  });

  it("at the activity's time, after any sequence of moves and sign-outs", async () => {
    const actionNames = fc.array(
      fc.constantFrom('moveActivity', 'moveEvent', 'runSync', 'signInAgain'),
      { maxLength: 6 },
    );

    const property = fc.asyncProperty(actionNames, async (names) => {
      const { phone, activity } = await setUpSyncedActivity();
      const actions = {
        moveActivity: () => Object.assign(activity, { due_at: shiftInstant(activity.due_at, 1) }),
        moveEvent: () => phone.moveEvent(5),
        runSync: phone.runSync,
        signInAgain: () =>
          phone.appProcess.signOut().then(phone.appProcess.signIn).then(phone.runSync),
      };

      for (const name of [...names, 'runSync']) await actions[name]();

      expect(phone.listEvents()).toMatchObject([
        { id: activity.calendar_event_id, startsAt: activity.due_at },
      ]);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('a shared device', () => {
  it("loses the user's events at sign-out", async () => {
    const { phone } = await setUpSyncedActivity();

    await phone.appProcess.signOut();

    expect(phone.listEvents()).toEqual([]);
  });

  it("leaves the event to the user's phone when sync is off", async () => {
    const { fakeApi, phone } = await setUpActivity();
    const tablet = await startDevice(fakeApi);
    await tablet.appProcess.session.calendarSync.changeSettings({ isEnabled: false });

    await tablet.runSync();
    await phone.runSync();

    expect([tablet.listEvents().length, phone.listEvents().length]).toEqual([0, 1]);
  });
});
