import isEmpty from 'lodash/isEmpty';
import { ApiError } from '../api/ApiError';
import { createOutboxSender } from './createOutboxSender';
import { openOutboxStore } from './openOutboxStore';
import {
  correctEntry,
  isConflictEntry,
  listLaterEntries,
  rebaseEntry,
  resolveConflictEntry,
} from './outboxEntries';
import { waitWithTimeout } from './waitWithTimeout';

const SAVE_FLUSH_TIMEOUT_MS = 2500;

/** One user's durable queue of writes. outboxEntries.js describes a write. */
export async function openOutbox({ storage, isOnline, ...senderOptions }) {
  const store = await openOutboxStore(storage);
  const { flushOutbox, stopSending } = createOutboxSender({ store, ...senderOptions });

  async function flushWithTimeout(timeoutMs) {
    if (isOnline()) await waitWithTimeout(flushOutbox(), timeoutMs);
  }

  function findLatestUserEntry(recordId) {
    const { entries, sentEntries } = store.getState();
    return [...sentEntries, ...entries].findLast(
      (entry) => entry.recordId === recordId && !entry.isAutomatic,
    );
  }

  async function resendEntry(entry) {
    await store.putEntry(entry);
    await flushOutbox();
  }

  function discardCreate({ recordId }) {
    const isDependant = (entry) => entry.recordId === recordId || entry.prospectId === recordId;
    return Promise.all(store.getState().entries.filter(isDependant).map(store.removeEntry));
  }

  async function discardUpdate(entry) {
    const laterEntries = listLaterEntries(entry, store.getState().entries);
    await Promise.all(laterEntries.map((later) => store.putEntry(rebaseEntry(later, entry))));
    await store.removeEntry(entry);
  }

  const hasEntry = ({ sequence }) =>
    store.getState().entries.some((entry) => entry.sequence === sequence);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    removeProspectEntries: store.removeProspectEntries,
    hasEntry,
    flushOutbox,
    flushWithTimeout,
    stopSending,

    /**
     * Stores a user's write and, if online, waits briefly for the answer. Resolves to
     * `{ isPending }`. A prompt refusal is thrown instead, for the form that still holds the
     * values. An edit conflict stays in the outbox, where the user is asked to settle it.
     */
    async saveWrite(write) {
      const previousEntry = findLatestUserEntry(write.recordId);
      if (previousEntry?.failure) await store.putEntry(correctEntry(previousEntry, write));
      else if (isEmpty(write.changes)) return { isPending: false };
      else await store.addEntry(write);
      await flushWithTimeout(SAVE_FLUSH_TIMEOUT_MS);

      // Only an erasure removes an entry without sending it.
      const entry = findLatestUserEntry(write.recordId);
      if (!entry) throw new ApiError({ status: 410, code: 'prospect_erased' });
      if (!entry.failure || isConflictEntry(entry)) return { isPending: !entry.sentAt };

      if (!entry.isCorrected) await store.removeEntry(entry);
      throw new ApiError(entry.failure);
    },

    async queueAutomaticWrite(write) {
      await store.addEntry({ ...write, isAutomatic: true });
      if (isOnline()) flushOutbox();
    },

    retryEntry: (entry) =>
      entry.failure ? resendEntry({ ...entry, failure: null }) : flushOutbox(),

    resolveConflict: (entry, choice) => resendEntry(resolveConflictEntry(entry, choice)),

    /**
     * Discarding a create also discards every write to that record or under it. Nothing is
     * discarded if `entry` was sent while the user was confirming.
     */
    async discardEntry(entry) {
      if (!hasEntry(entry)) return;
      await (entry.operation === 'create' ? discardCreate(entry) : discardUpdate(entry));
      flushOutbox();
    },
  };
}
