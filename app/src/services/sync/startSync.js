import { hasPermission } from '@showlane/domain/accounts/permissions';
import { onlineManager } from '@tanstack/react-query';
import { fetchCalendarItems } from '../api/agendaApi';
import { sendOutboxEntry } from '../api/outboxApi';
import { createJsonStorage } from '../storage/createJsonStorage';
import { invalidateAfterWrite } from '../storage/openQueryCache';
import { createCalendarSync } from './createCalendarSync';
import { openOutbox } from './openOutbox';
import { purgeProspects } from './purgeProspects';

/** Connects one user's outbox, drafts and calendar sync to the API and the device. */
export async function startSync({ services, api, queryClient, user }) {
  const { storage, calendar, crashReporter } = services;
  const userStorage = createJsonStorage(storage, `users.${user.id}.`);
  const drafts = createJsonStorage(storage, `users.${user.id}.drafts.`);

  const outbox = await openOutbox({
    storage: createJsonStorage(storage, `users.${user.id}.outbox.`),
    isOnline: () => onlineManager.isOnline(),
    sendEntry: (entry) => sendOutboxEntry(api, entry),
    onSent: () => invalidateAfterWrite(queryClient),
    onProspectErased: (prospectId) => purgeProspects({ outbox, drafts, queryClient }, [prospectId]),
    onError: crashReporter.reportError,
  });

  async function fetchItems() {
    if (!hasPermission(user, 'writeProspects')) return [];
    return onlineManager.isOnline() ? (await fetchCalendarItems(api)).items : null;
  }

  const calendarSync = createCalendarSync({
    user,
    calendar,
    outbox,
    userStorage,
    deviceStorage: createJsonStorage(storage, 'device.'),
    fetchItems,
    onError: crashReporter.reportError,
  });

  return { userStorage, drafts, outbox, calendarSync };
}
