import sortBy from 'lodash/sortBy';

const ENTRY_FORMAT_VERSION = 1;
const MAX_SENT_ENTRY_COUNT = 200;

/**
 * Holds outbox entries in memory and in `storage`, one key each. The state is
 * `{ entries, sentEntries }`. Sent entries stay in memory, with `sentAt`, so that a record does
 * not vanish between the server's acknowledgement and the next fetch.
 */
export async function openOutboxStore(storage) {
  const storedEntries = await Promise.all((await storage.listKeys()).map(storage.readValue));
  const listeners = new Set();
  let state = { entries: sortBy(storedEntries, 'sequence'), sentEntries: [] };
  let lastSequence = state.entries.at(-1)?.sequence ?? 0;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const listOtherEntries = ({ sequence }) =>
    state.entries.filter((entry) => entry.sequence !== sequence);

  async function putEntry(entry) {
    await storage.writeValue(entry.sequence, entry);
    setState({ entries: sortBy([...listOtherEntries(entry), entry], 'sequence') });
    return entry;
  }

  async function removeEntry(entry) {
    await storage.removeValue(entry.sequence);
    setState({ entries: listOtherEntries(entry) });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    putEntry,
    removeEntry,

    addEntry(write) {
      lastSequence += 1;
      return putEntry({
        ...write,
        version: ENTRY_FORMAT_VERSION,
        sequence: lastSequence,
        savedAt: new Date().toISOString(),
      });
    },

    async markEntrySent(entry) {
      await storage.removeValue(entry.sequence);
      const sentEntries = [...state.sentEntries, { ...entry, sentAt: Date.now() }];
      setState({
        entries: listOtherEntries(entry),
        sentEntries: sentEntries.slice(-MAX_SENT_ENTRY_COUNT),
      });
    },

    async removeProspectEntries(prospectIds) {
      const isAffected = (entry) => prospectIds.includes(entry.prospectId);
      await Promise.all(state.entries.filter(isAffected).map(removeEntry));
      setState({ sentEntries: state.sentEntries.filter((entry) => !isAffected(entry)) });
    },
  };
}
