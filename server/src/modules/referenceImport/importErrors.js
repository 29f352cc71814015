const MAX_STORED_ERRORS = 200;
const MAX_VALUE_LENGTH = 120;

// jsonb stores neither NUL nor an unpaired surrogate.
const toStorableValue = (value) =>
  value.slice(0, MAX_VALUE_LENGTH).replaceAll('\0', '\uFFFD').toWellFormed();

/** Counts every error of a run in `errorCount`, and keeps the first ones in `errors`. */
export const createErrorCollector = () => ({
  errors: [],
  errorCount: 0,
  addError({ file = null, row = null, column = null, code, value }) {
    this.errorCount += 1;
    if (this.errors.length < MAX_STORED_ERRORS) {
      this.errors.push({ file, row, column, code, value: value ? toStorableValue(value) : null });
    }
  },
});

/** A problem that stops a file or directory from being read. `details` is `{ row, column, value }`. */
export class UnreadableInputError extends Error {
  constructor(code, details = {}) {
    super(`Unreadable reference data: ${code}`);
    this.importError = { code, ...details };
  }
}
