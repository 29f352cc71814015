import { onlineManager } from '@tanstack/react-query';
import { fetchCalendarItems } from '../api/agendaApi';
import { sendOutboxEntry } from '../api/outboxApi';
import { createJsonStorage } from '../storage/createJsonStorage';
import { invalidateAfterWrite } from '../storage/createQueryClient';
import { createCalendarSync } from './createCalendarSync';
import { openOutbox } from './openOutbox';
import { purgeErasedProspects } from './purgeErasedProspects';

/** Resolves to every item that may have an event, or to null if the server cannot say. */
async function tryFetchCalendarItems(api) {
  if (!onlineManager.isOnline()) return null;
  try {
    return (await fetchCalendarItems(api)).items;
  } catch (error) {
    // A role with no agenda, which the user may have been given since signing in.
    return error.code === 'forbidden' ? [] : null;
  }
}

/** Connects one user's outbox, drafts and calendar sync to the API and the device. */
export async function startSync({ services, api, queryClient, user }) {
  const { storage, calendar, fileSharing, crashReporter } = services;
  const userStorage = createJsonStorage(storage, `users.${user.id}.`);
  const drafts = createJsonStorage(storage, `users.${user.id}.drafts.`);

  const outbox = await openOutbox({
    storage: createJsonStorage(storage, `users.${user.id}.outbox.`),
    isOnline: () => onlineManager.isOnline(),
    sendEntry: (entry) => sendOutboxEntry(api, entry),
    onSent: () => invalidateAfterWrite(queryClient),
    onProspectErased: (prospectId) => purgeProspects([prospectId]),
    onError: crashReporter.reportError,
  });

  const calendarSync = createCalendarSync({
    user,
    apiUrl: api.defaults.baseURL,
    calendar,
    outbox,
    userStorage,
    deviceStorage: createJsonStorage(storage, 'device.'),
    fetchItems: () => tryFetchCalendarItems(api),
    onError: crashReporter.reportError,
  });

  function purgeProspects(prospectIds) {
    const stores = { outbox, drafts, queryClient, fileSharing, calendarSync };
    return purgeErasedProspects(stores, prospectIds).catch(crashReporter.reportError);
  }

  return { drafts, outbox, calendarSync, purgeProspects };
}
