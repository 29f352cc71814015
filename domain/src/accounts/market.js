export { isSupportedCountry } from 'libphonenumber-js/max';
