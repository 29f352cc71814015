// Lays outbox entries over fetched records, so that a refetch cannot hide a user's own writes.
import { isOpenItem } from '@showlane/domain/activities/agendaItemState';
import { advanceStatus } from '@showlane/domain/prospects/prospectStatus';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isFailedEntry } from './outboxEntries';

/** Lists, oldest first, the entries that data requested at `fetchedAt` (ms) may not include. */
export const listUnfetchedEntries = ({ entries, sentEntries }, fetchedAt) => [
  ...sentEntries.filter((entry) => entry.sentAt >= fetchedAt),
  ...entries,
];

function getSyncState(ownEntries, entries) {
  const waitingEntries = ownEntries.filter((entry) => !entry.sentAt && !entry.isAutomatic);
  if (waitingEntries.length === 0) return null;
  return waitingEntries.some((entry) => isFailedEntry(entry, entries)) ? 'failed' : 'pending';
}

function applyEntries(record, entries) {
  const ownEntries = entries.filter((entry) => entry.recordId === record.id);
  if (ownEntries.length === 0) return record;

  return Object.assign({ ...record }, ...ownEntries.map((entry) => entry.changes), {
    sync_state: getSyncState(ownEntries, entries),
    is_unsent: ownEntries.some((entry) => entry.operation === 'create' && !entry.sentAt),
  });
}

/** Returns `items` and every other activity that the user has written in `entries`, by due_at. */
export function mergeAgendaItems(items, entries) {
  const queuedItems = entries
    .filter((entry) => entry.resource === 'activities' && !entry.isAutomatic)
    .map((entry) => entry.record);
  const mergedItems = uniqBy([...items, ...queuedItems], 'id').map((item) =>
    applyEntries(item, entries),
  );
  return sortBy(mergedItems, (item) => new Date(item.due_at));
}

/** Applies a prospect's own entries, and what its queued activities do to its status and next step. */
export function mergeProspect(prospect, entries) {
  const relatedEntries = entries.filter((entry) => entry.prospectId === prospect.id);
  if (relatedEntries.length === 0) return prospect;

  const knownItems = prospect.agenda_items ?? [prospect.next_step].filter(Boolean);
  const agendaItems = mergeAgendaItems(knownItems, relatedEntries);
  const reachedStatus = agendaItems.some((item) => item.done_at) ? 'contacted' : 'new';
  return {
    ...applyEntries(prospect, relatedEntries),
    agenda_items: agendaItems,
    next_step: agendaItems.find(isOpenItem) ?? null,
    status: advanceStatus(prospect.status, reachedStatus),
    sync_state: getSyncState(relatedEntries, entries),
  };
}

/** Lists the prospects that `entries` create, newest first. */
export const listQueuedProspects = (entries) =>
  entries
    .filter((entry) => entry.resource === 'prospects' && entry.operation === 'create')
    .map((entry) => entry.record)
    .reverse();
