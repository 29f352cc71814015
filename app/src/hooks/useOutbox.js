import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../contexts/AuthContext';
import { listUnfetchedEntries } from '../services/sync/mergeOutbox';

function useOutboxState() {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.getState);
}

/** The user's own writes that the server does not have yet, oldest first. */
export const useWaitingEntries = () =>
  useOutboxState().entries.filter((entry) => !entry.isAutomatic);

/** The entries to merge into a query's data. `fetchedAt` is its `dataUpdatedAt`. */
export function useUnfetchedEntries(fetchedAt) {
  const outboxState = useOutboxState();
  return useMemo(() => listUnfetchedEntries(outboxState, fetchedAt), [outboxState, fetchedAt]);
}
