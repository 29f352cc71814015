import deburr from 'lodash/deburr.js';

const APOSTROPHES = /['’‘ʼ`´]/g;
// U+2010 to U+2015 are dashes. The other escapes are direction marks, as around a copied number.
const TERM_SEPARATORS = /[\s,/+()\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069-]+/;

/** Folds case, accents and apostrophes, so that "obrien" matches "O’Brien". */
export const normaliseSearchText = (text) =>
  deburr(text.replace(APOSTROPHES, '').normalize('NFKD'))
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ');

/** Splits a query into terms that must all occur. A phone number is one term of digits. */
export function splitSearchTerms(query) {
  const terms = normaliseSearchText(query.replace('(0)', ' '))
    .split(TERM_SEPARATORS)
    .filter(Boolean);
  const joinedTerms = terms.join('').replaceAll('.', '');
  const isPhoneNumber = /^\d+$/.test(joinedTerms);
  return isPhoneNumber ? [joinedTerms.replace(/^00/, '')] : terms;
}
