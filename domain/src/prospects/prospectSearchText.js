import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normaliseSearchText } from '../common/searchText.js';

// The second spelling contains both "085 012" and the commonly written "+353 085 012".
function listPhoneSpellings(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return [phone, phoneNumber.countryCallingCode + phoneNumber.formatNational()].map((spelling) =>
    spelling.replace(/\D/g, ''),
  );
}

/** Builds the text that search terms are matched against. `phone` is E.164. */
export function buildProspectSearchText({ name, email, phone }) {
  const phoneSpellings = phone ? listPhoneSpellings(phone) : [];
  return normaliseSearchText([name, email, ...phoneSpellings].filter(Boolean).join(' '));
}
