import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normaliseSearchText } from '../common/searchText.js';

function listPhoneSpellings(phone) {
  const nationalPhone = parsePhoneNumberFromString(phone).formatNational();
  return [phone, nationalPhone].map((spelling) => spelling.replace(/\D/g, ''));
}

/** Builds the text that search terms are matched against. `phone` is E.164. */
export function buildProspectSearchText({ name, email, phone }) {
  const phoneSpellings = phone ? listPhoneSpellings(phone) : [];
  return normaliseSearchText([name, email, ...phoneSpellings].filter(Boolean).join(' '));
}
