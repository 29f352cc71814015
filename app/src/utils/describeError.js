import { i18n } from '../locales/i18n';

/** Translates an error by its `code`. The API's error details are available to the text. */
export const describeError = (error) =>
  i18n.t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details });

export const describeFieldError = (code) => i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
