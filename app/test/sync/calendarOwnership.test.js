import fc from 'fast-check';
import omit from 'lodash/omit';
import { buildActivity } from '../support/records';
import {
  setUpActivity,
  setUpSyncedActivity,
  shiftInstant,
  startDevice,
} from './calendarTestSupport';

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
      omit(phone.listEvents()[0], 'id'),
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

  it('loses the other events at sign-out when one cannot be deleted', async () => {
    const { fakeApi, phone, activity } = await setUpActivity();
    const otherActivity = buildActivity({ user_id: activity.user_id, sync_to_calendar: true });
    fakeApi.activities.set(otherActivity.id, otherActivity);
    await phone.runSync();
    jest.spyOn(phone.calendar, 'deleteEvent').mockRejectedValueOnce(new Error('Event is locked'));

    await phone.appProcess.signOut();

    expect(phone.listEvents()).toHaveLength(1);
  });

  it("hands its events to the user's phone at sign-out", async () => {
    const { fakeApi, phone } = await setUpActivity();
    const tablet = await startDevice(fakeApi);
    await tablet.runSync();

    await tablet.appProcess.signOut();
    await phone.runSync();

    expect(phone.listEvents()).toHaveLength(1);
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
