import deburr from 'lodash/deburr.js';

const APOSTROPHES = /['’‘ʼ`´]/g;
const PHONE_QUERY = /^[\s+().-]*\d[\d\s+().-]*$/;

/** Folds case, accents and apostrophes, so that "obrien" matches "O’Brien". */
export const normaliseSearchText = (text) =>
  deburr(text.replace(APOSTROPHES, '').normalize('NFKD'))
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ');

/** Splits a query into terms that must all occur. A phone number is one term of digits. */
export function splitSearchTerms(query) {
  if (PHONE_QUERY.test(query)) {
    return [query.replace('(0)', '').replace(/\D/g, '').replace(/^00/, '')];
  }
  return normaliseSearchText(query).split(/\s+/).filter(Boolean);
}
