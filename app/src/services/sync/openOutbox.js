import isEmpty from 'lodash/isEmpty';
import { waitAtMost } from '../../utils/waitAtMost';
import { ApiError } from '../api/ApiError';
import { createOutboxSender } from './createOutboxSender';
import { openOutboxStore } from './openOutboxStore';
import { correctEntry, isConflictEntry, resolveConflictEntry } from './outboxEntries';

const ANSWER_TIMEOUT_MS = 2500;

/** One user's durable queue of writes. outboxEntries.js describes a write. */
export async function openOutbox({ storage, isOnline, ...senderOptions }) {
  const store = await openOutboxStore(storage);
  const { flushOutbox, stopSending } = createOutboxSender({ store, ...senderOptions });

  async function flushBriefly() {
    if (isOnline()) await waitAtMost(flushOutbox(), ANSWER_TIMEOUT_MS);
  }

  function storeWrite(write) {
    const refusedEntry = store
      .getState()
      .entries.find((entry) => entry.failure && entry.recordId === write.recordId);
    return refusedEntry ? store.putEntry(correctEntry(refusedEntry, write)) : store.addEntry(write);
  }

  async function resendEntry(entry) {
    await store.putEntry(entry);
    await flushOutbox();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    removeProspectEntries: store.removeProspectEntries,
    flushOutbox,
    flushBriefly,
    stopSending,

    /**
     * Stores a user's write and, if online, waits briefly for the answer. Resolves to
     * `{ isPending }`. A prompt refusal is thrown instead, for the form that still holds the
     * values. An edit conflict stays in the outbox, where the user is asked to settle it.
     */
    async saveWrite(write) {
      if (isEmpty(write.changes)) return { isPending: false };
      const { sequence, isCorrected } = await storeWrite(write);
      await flushBriefly();

      const { entries, sentEntries } = store.getState();
      const entry = [...entries, ...sentEntries].find(
        (candidate) => candidate.sequence === sequence,
      );
      if (!entry) throw new ApiError({ status: 410, code: 'prospect_erased' });
      if (!entry.failure || isConflictEntry(entry)) return { isPending: !entry.sentAt };

      if (!isCorrected) await store.removeEntry(entry);
      throw new ApiError(entry.failure);
    },

    async queueAutomaticWrite(write) {
      await store.addEntry({ ...write, isAutomatic: true });
      if (isOnline()) flushOutbox();
    },

    retryEntry: (entry) =>
      entry.failure ? resendEntry({ ...entry, failure: null }) : flushOutbox(),

    resolveConflict: (entry, choice) => resendEntry(resolveConflictEntry(entry, choice)),

    /** Discarding a create also discards every write to that record or under it. */
    async discardEntry(discarded) {
      const isDiscarded = (entry) =>
        entry.sequence === discarded.sequence ||
        (discarded.operation === 'create' &&
          [entry.recordId, entry.prospectId].includes(discarded.recordId));
      await Promise.all(store.getState().entries.filter(isDiscarded).map(store.removeEntry));
      flushOutbox();
    },
  };
}
