import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns `text` as E.164, or null if it is not a valid number. `country` is an ISO 3166 code. */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number nationally if it belongs to `country`, otherwise internationally. */
export function formatPhone(phone, country) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
