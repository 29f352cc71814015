import { isFailedEntry } from './outboxEntries';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const PAUSING_STATUSES = [401, 426];

/**
 * Sends a store's entries in order. An entry leaves only when the server has answered it, and a
 * replay is harmless because the device made the record's id.
 */
export function createOutboxSender({ store, sendEntry, onSent, onProspectErased, onError }) {
  let activeFlush = Promise.resolve();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeoutId;
  let isStopped = false;

  function findNextEntry() {
    const { entries } = store.getState();
    return isStopped ? undefined : entries.find((entry) => !isFailedEntry(entry, entries));
  }

  function scheduleRetry() {
    if (isStopped) return;
    retryTimeoutId = setTimeout(flushOutbox, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function recordRefusal(entry, { status, code, fieldErrors, details }) {
    if (status === 410) {
      await store.removeProspectEntries([entry.prospectId]);
      await onProspectErased(entry.prospectId);
    } else if (entry.isAutomatic) {
      await store.removeEntry(entry);
    } else if (store.getState().entries.includes(entry)) {
      await store.putEntry({ ...entry, failure: { status, code, fieldErrors, details } });
    }
  }

  /** Returns whether the server settled `entry`, by accepting or refusing it. */
  async function deliverEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (error.isTemporary) scheduleRetry();
      if (error.isTemporary || PAUSING_STATUSES.includes(error.status) || isStopped) return false;
      await recordRefusal(entry, error);
      return true;
    }
    // After a stop, the next session owns the stored entries and replays this one.
    if (!isStopped) await store.markEntrySent(entry);
    return true;
  }

  async function deliverEntries() {
    clearTimeout(retryTimeoutId);
    let hasSettledEntry = false;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      if (!(await deliverEntry(entry))) break;
      hasSettledEntry = true;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    if (hasSettledEntry) onSent();
  }

  /** Resolves when nothing more can be sent for now. Flushes never overlap. */
  function flushOutbox() {
    activeFlush = activeFlush.then(deliverEntries).catch(onError);
    return activeFlush;
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { flushOutbox, stopSending };
}
