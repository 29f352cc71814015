import { ApiError } from '../api/ApiError';
import { correctEntry, isFailedEntry, listLaterEntries } from './outboxEntries';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const PAUSING_STATUSES = [401, 426];

/**
 * Sends a store's entries in order. An entry leaves only when the server has answered it, and a
 * replay is harmless because the device made the record's id.
 */
export function createOutboxSender({ store, sendEntry, onSent, onProspectErased, onError }) {
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;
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

  // The user's next write to the record may already correct it, so the two are retried as one.
  async function correctOrFailEntry(entry, failure) {
    const correction = listLaterEntries(entry, store.getState().entries).find(
      (later) => !later.isAutomatic,
    );
    if (correction) {
      await store.putEntry(correctEntry(entry, correction));
      await store.removeEntry(correction);
    } else {
      await store.putEntry({ ...entry, failure });
    }
  }

  async function recordRefusal(entry, { status, code, fieldErrors, details }) {
    if (status === 410) {
      await store.removeProspectEntries([entry.prospectId]);
      await onProspectErased(entry.prospectId);
    } else if (entry.isAutomatic) {
      await store.removeEntry(entry);
    } else if (store.getState().entries.includes(entry)) {
      await correctOrFailEntry(entry, { status, code, fieldErrors, details });
    }
  }

  /** Returns whether the server settled `entry`, by accepting or refusing it. */
  async function deliverEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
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
    isFlushQueued = false;
    clearTimeout(retryTimeoutId);
    let hasSettledEntry = false;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      if (!(await deliverEntry(entry))) break;
      hasSettledEntry = true;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    if (hasSettledEntry) onSent();
  }

  function handleDeviceError(error) {
    onError(error);
    scheduleRetry();
  }

  /** Resolves when nothing more can be sent for now. Calls during a flush share the next one. */
  function flushOutbox() {
    if (!isFlushQueued) {
      isFlushQueued = true;
      lastFlush = lastFlush.then(deliverEntries).catch(handleDeviceError);
    }
    return lastFlush;
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { flushOutbox, stopSending };
}
