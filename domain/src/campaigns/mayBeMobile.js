import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

// Some numbering plans, such as North America's, do not tell mobiles from landlines.
const MOBILE_NUMBER_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** `phone` is a valid E.164 number. */
export const mayBeMobile = (phone) =>
  MOBILE_NUMBER_TYPES.includes(parsePhoneNumberFromString(phone).getType());
