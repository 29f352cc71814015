import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCurrentDate, getLocalDate, getLocalTime } from './dates.js';
import { formatPhone } from './phone.js';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/**
 * Formats values for one market and time zone. The app, the quote PDF and e-mails all use these.
 * The date functions take a YYYY-MM-DD date or an instant.
 */
export function createFormatters({ country, currency, locale }, timeZone) {
  const currencyOptions = { style: 'currency', currency };
  const centsFormat = new Intl.NumberFormat(locale, {
    ...currencyOptions,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const wholeFormat = new Intl.NumberFormat(locale, {
    ...currencyOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  const resolveDate = (value) => (DATE_PATTERN.test(value) ? value : getLocalDate(value, timeZone));
  const formatDatePattern = (value, pattern) => format(parseISO(resolveDate(value)), pattern);

  function formatWithOtherYear(value, pattern) {
    const isCurrentYear = resolveDate(value).slice(0, 4) === getCurrentDate(timeZone).slice(0, 4);
    return formatDatePattern(value, isCurrentYear ? pattern : `${pattern} yyyy`);
  }

  return {
    /** "€41,657.50", always with cents. */
    formatMoney: (amount) => centsFormat.format(Number(amount)),
    /** "€36,900", with cents only when the amount has some. */
    formatPrice: (amount) =>
      (Number.isInteger(Number(amount)) ? wholeFormat : centsFormat).format(Number(amount)),
    formatNumber: (value) => numberFormat.format(Number(value)),
    /** "9.5%" for a `percentage` of 9.5. */
    formatPercent: (percentage) => `${numberFormat.format(Number(percentage))}%`,
    formatPhone: (phone) => formatPhone(phone, country),
    formatTime: (instant) => getLocalTime(instant, timeZone),
    /** "22 Jan", with the year unless it is the current one. */
    formatShortDate: (value) => formatWithOtherYear(value, 'd MMM'),
    /** "Fri 22 Jan", with the year unless it is the current one. */
    formatWeekdayDate: (value) => formatWithOtherYear(value, 'EEE d MMM'),
    /** "22 January 2027". */
    formatLongDate: (value) => formatDatePattern(value, 'd MMMM yyyy'),
    formatDatePattern,
  };
}
