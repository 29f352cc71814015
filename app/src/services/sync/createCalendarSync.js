import { addDays } from 'date-fns/addDays';
import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import { applyCalendarSteps } from './applyCalendarSteps';
import { selectOwnEvents } from './calendarEvents';
import { mergeAgendaItems } from './mergeOutbox';
import { planCalendarSync } from './planCalendarSync';

const LINKS_KEY = 'calendar-links';
const DEFAULT_SETTINGS = { isEnabled: true, calendarId: null };

// iOS searches at most four years at a time.
const SEARCH_PAST_DAY_COUNT = 365;
const SEARCH_FUTURE_DAY_COUNT = 2 * 365;

const getSearchRange = () => ({
  from: addDays(new Date(), -SEARCH_PAST_DAY_COUNT).toISOString(),
  to: addDays(new Date(), SEARCH_FUTURE_DAY_COUNT).toISOString(),
});

/**
 * Keeps one user's agenda and this device's calendar in step. Links are the user's, in
 * `userStorage`. Settings are the device's, in `deviceStorage`, so a shared tablet is set once.
 */
export function createCalendarSync({
  user,
  apiUrl,
  calendar,
  outbox,
  userStorage,
  deviceStorage,
  fetchItems,
  onError,
}) {
  let lastTask = Promise.resolve();
  let isStopped = false;

  function runExclusively(task) {
    lastTask = lastTask.then(task).catch((error) => {
      onError(error);
      return 'failed';
    });
    return lastTask;
  }

  const readSettings = async () => (await deviceStorage.readValue('calendar')) ?? DEFAULT_SETTINGS;

  const applySteps = (steps, links, calendarId) =>
    applyCalendarSteps(steps, links, {
      calendar,
      calendarId,
      outbox,
      apiUrl,
      timeZone: user.organisation.time_zone,
      writeLinks: (changedLinks) => userStorage.writeValue(LINKS_KEY, changedLinks),
    });

  // Without the server's list, only the items that this device has changed are known to be current.
  async function loadItems() {
    const previouslySentEntries = outbox.getState().sentEntries;
    const fetchedItems = await fetchItems();
    const { entries, sentEntries } = outbox.getState();
    const unfetchedEntries = [...difference(sentEntries, previouslySentEntries), ...entries];
    return {
      items: mergeAgendaItems(fetchedItems ?? [], unfetchedEntries),
      isComplete: Boolean(fetchedItems),
    };
  }

  async function reconcileCalendar() {
    const settings = await readSettings();
    if (isStopped || !settings.isEnabled) return 'disabled';
    if ((await calendar.getPermission()) !== 'granted') return 'denied';

    const calendars = await calendar.listWritableCalendars();
    const targetCalendar = calendars.find(({ id }) => id === settings.calendarId) ?? calendars[0];
    if (!targetCalendar) return 'no_calendar';

    const { items, isComplete } = await loadItems();
    const range = getSearchRange();
    const links = (await userStorage.readValue(LINKS_KEY)) ?? {};
    const steps = planCalendarSync({
      userId: user.id,
      items: items.filter(({ due_at: dueAt }) => dueAt > range.from && dueAt < range.to),
      events: await calendar.listEvents(range),
      calendarIds: calendars.map(({ id }) => id),
      links,
      isComplete,
      isFirstSync: !(await userStorage.readValue('has-synced-calendar')),
    });

    await applySteps(steps, links, targetCalendar.id);
    if (isComplete) await userStorage.writeValue('has-synced-calendar', true);
    return 'synced';
  }

  /** Removes this device's events, and frees their items for whichever device syncs next. */
  async function releaseEvents() {
    const links = await userStorage.readValue(LINKS_KEY);
    if (!links || (await calendar.getPermission()) !== 'granted') return;

    const ownEvents = selectOwnEvents(await calendar.listEvents(getSearchRange()), user.id);
    // Future items go first, in case a sign-out ends before every release is sent.
    const steps = orderBy(links, 'startsAt', 'desc').map(({ item }) => ({
      itemId: item.id,
      item,
      remove: ownEvents.find((event) => event.itemId === item.id),
      itemChanges: { calendar_event_id: null },
    }));
    // The links go first: a link that outlived its event would read as the user deleting it.
    await userStorage.removeValue(LINKS_KEY);
    await applySteps(steps, {});
  }

  return {
    readSettings,

    /** Resolves to "synced", "disabled", "denied", "no_calendar" or "failed". It never rejects. */
    syncCalendar: () => runExclusively(reconcileCalendar),

    changeSettings: (changes) =>
      runExclusively(async () => {
        await releaseEvents();
        await deviceStorage.writeValue('calendar', { ...(await readSettings()), ...changes });
        return reconcileCalendar();
      }),

    stopSync() {
      isStopped = true;
      return runExclusively(releaseEvents);
    },
  };
}
