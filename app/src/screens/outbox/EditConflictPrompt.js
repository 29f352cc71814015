import { useState } from 'react';
import { useWaitingEntries } from '../../hooks/useOutbox';
import { isConflictEntry } from '../../services/sync/outboxEntries';
import { EditConflictSheet } from './EditConflictSheet';

/** Asks about each edit conflict once. A dismissed one stays under Waiting to send. */
export const EditConflictPrompt = () => {
  const [dismissedEntries, setDismissedEntries] = useState([]);
  const entry = useWaitingEntries().find(
    (candidate) => isConflictEntry(candidate) && !dismissedEntries.includes(candidate),
  );
  if (!entry) return null;

  return (
    <EditConflictSheet
      entry={entry}
      onClose={() => setDismissedEntries([...dismissedEntries, entry])}
    />
  );
};
