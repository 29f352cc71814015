// The key under which dev/preview/services/createFakeCalendar.js keeps its state.
const STORAGE_KEY = 'fake-calendar';

export const listCalendarEvents = (page) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.events ?? [], STORAGE_KEY);

export const setCalendarState = (page, state) =>
  page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORAGE_KEY, JSON.stringify(state)],
  );
