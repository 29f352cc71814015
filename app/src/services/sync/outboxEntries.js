/**
 * A write is `{ resource, operation, recordId, prospectId, changes, previousValues, record }`.
 * - `resource` is "prospects", "activities" or "bookings"; `operation` is "create" or "update".
 * - `record` is how the record looks after the write, for showing it before the server has it.
 * - `isAutomatic` marks a write made by calendar sync. It never shows as Pending or as failed.
 *
 * An entry is a stored write. It adds `version`, `sequence`, `savedAt` and, once the server has
 * refused it, `failure`: `{ status, code, fieldErrors, details }`.
 */
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { pickChangedValues } from '../../utils/pickChangedValues';

const getProspectId = (resource, record) =>
  resource === 'prospects' ? record.id : record.prospect_id;

// A prospect's detail includes its whole history, which an entry has no need to store.
const pickOwnFields = (record) =>
  pickBy(omit(record, 'sync_state', 'is_unsent'), (value) => !Array.isArray(value));

/** `displayedValues` are the fields that the server will add, as far as the device knows them. */
export const buildCreateWrite = (resource, { id, ...changes }, displayedValues) => ({
  resource,
  operation: 'create',
  recordId: id,
  prospectId: getProspectId(resource, { id, ...changes }),
  changes,
  record: { ...displayedValues, ...changes, id },
});

/** Keeps only the `values` that differ from `record`, so that edits to other fields survive. */
export function buildUpdateWrite(resource, record, values) {
  const changes = pickChangedValues(values, record);
  return {
    resource,
    operation: 'update',
    recordId: record.id,
    prospectId: getProspectId(resource, record),
    changes,
    previousValues: pick(record, Object.keys(changes)),
    record: { ...pickOwnFields(record), ...changes },
  };
}

const isPrerequisite = (earlier, entry) =>
  earlier.sequence < entry.sequence &&
  (earlier.recordId === entry.recordId ||
    (earlier.operation === 'create' && earlier.recordId === entry.prospectId));

/** Whether `entry` waits behind a refused write to its own record or its prospect's creation. */
export const isBlockedEntry = (entry, entries) =>
  entries.some((earlier) => earlier.failure && isPrerequisite(earlier, entry));

export const isFailedEntry = (entry, entries) =>
  Boolean(entry.failure) || isBlockedEntry(entry, entries);

export const isConflictEntry = (entry) => entry.failure?.code === 'edit_conflict';

/** Lists the entries that write to the record of `entry` after it. */
export const listLaterEntries = (entry, entries) =>
  entries.filter((later) => later.recordId === entry.recordId && later.sequence > entry.sequence);

/** Makes `entry` start from the values that `discardedEntry` would have replaced. */
export const rebaseEntry = (entry, discardedEntry) => ({
  ...entry,
  previousValues: mapValues(entry.previousValues, (value, field) =>
    value === discardedEntry.changes[field] ? discardedEntry.previousValues[field] : value,
  ),
});

/** Merges the user's later `write` into the refused entry for the same record. */
export const correctEntry = (entry, write) => ({
  ...entry,
  changes: { ...entry.changes, ...write.changes },
  previousValues: { ...write.previousValues, ...entry.previousValues },
  record: write.record,
  isCorrected: true,
  failure: null,
});

/** Settles an edit conflict. Changes to the fields that did not conflict are kept either way. */
export function resolveConflictEntry(entry, { keepsOwnValues }) {
  const { fieldErrors, details } = entry.failure;
  const storedValues = pick(details.record, Object.keys(fieldErrors));
  return {
    ...entry,
    changes: keepsOwnValues ? entry.changes : { ...entry.changes, ...storedValues },
    previousValues: { ...entry.previousValues, ...storedValues },
    failure: null,
  };
}

export const getEntryCustomerName = ({ record }) => record.prospect_name ?? record.name;
