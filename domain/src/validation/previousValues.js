import { z } from './zod.js';

/** The values that an edit started from, exactly as the API returned them. */
export const previousValuesField = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
  .optional();

// Comparing as JSON makes a stored Date equal to the ISO string that the client received.
const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Lists the changed fields whose stored value is neither the previous value nor the new one. */
export const findConflictingFields = (storedRecord, changes, previousValues = {}) =>
  Object.keys(changes).filter(
    (field) =>
      field in previousValues &&
      !isSameValue(storedRecord[field], previousValues[field]) &&
      !isSameValue(storedRecord[field], changes[field]),
  );
