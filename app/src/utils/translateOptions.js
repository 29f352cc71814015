import { i18n } from '../locales/i18n';

/** Returns a `{ value, label }` for each of `values`, labelled by the text key `keyPrefix.value`. */
export const translateOptions = (values, keyPrefix) =>
  values.map((value) => ({ value, label: i18n.t(`${keyPrefix}.${value}`) }));
