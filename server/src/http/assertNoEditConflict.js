import { findConflictingFields } from '@showlane/domain/validation/previousValues';
import { ConflictError } from './errors.js';

/** Answers 409 with the stored `record` when `changes` were made from a stale copy of a field. */
export function assertNoEditConflict(record, changes, previousValues) {
  const fields = findConflictingFields(record, changes, previousValues);
  if (fields.length === 0) return;

  throw new ConflictError('edit_conflict', `Stale previous_values for ${fields.join(', ')}`, {
    field_errors: Object.fromEntries(fields.map((field) => [field, 'changed_elsewhere'])),
    record,
  });
}
