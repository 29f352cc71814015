import { addHours } from 'date-fns/addHours';
import { createFakeServices } from '../support/createFakeServices';
import { buildActivity } from '../support/records';
import { startSignedInProcess } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

export const shiftInstant = (instant, hourCount) => addHours(instant, hourCount).toISOString();

export async function startDevice(fakeApi, serviceOverrides) {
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
export async function setUpActivity(values) {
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

export async function setUpSyncedActivity() {
  const setup = await setUpActivity();
  await setup.phone.runSync();
  return setup;
}
