import { getMetricUnit } from '@showlane/domain/reports/metrics';
import { isWholeMonths } from '@showlane/domain/reports/periods';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import round from 'lodash/round';
import { i18n } from '../locales/i18n';

const NO_VALUE = '–';
const COMPACT_DIGIT_COUNT = 3;
const COMPACT_SCALES = [
  { divisor: 1e9, textKey: 'metricUnits.billions' },
  { divisor: 1e6, textKey: 'metricUnits.millions' },
  { divisor: 1e3, textKey: 'metricUnits.thousands' },
];

export function createMetricFormatters(formatters) {
  const { formatDatePattern, formatNumber, formatPercent, formatPrice } = formatters;

  const formatRate = (rate) => (rate === null ? NO_VALUE : formatPercent(round(rate * 100)));

  function formatMinutes(minuteCount) {
    if (minuteCount < minutesInHour) return i18n.t('time.minutes', { count: round(minuteCount) });
    if (minuteCount < minutesInDay) {
      return i18n.t('time.hours', { count: round(minuteCount / minutesInHour, 1) });
    }
    return i18n.t('time.days', { count: round(minuteCount / minutesInDay, 1) });
  }

  const formatByUnit = {
    count: formatNumber,
    rate: formatRate,
    amount: (amount) => formatPrice(round(amount)),
    minutes: formatMinutes,
  };

  /** "412", "31%", "€36,900", "2.5 hours", or a dash for null. */
  const formatMetric = (metric, value) =>
    value === null ? NO_VALUE : formatByUnit[getMetricUnit(metric)](value);

  /** As formatMetric, with amounts rounded to fit: "€14.3m". Hermes has no compact notation. */
  function formatCompactMetric(metric, value) {
    const roundedValue = Number(Number(value).toPrecision(COMPACT_DIGIT_COUNT));
    const scale = COMPACT_SCALES.find(({ divisor }) => roundedValue >= divisor);
    if (getMetricUnit(metric) !== 'amount' || !scale) return formatMetric(metric, value);

    const number = formatNumber(roundedValue / scale.divisor);
    // The formatted zero supplies the currency sign and its position.
    return formatPrice(0).replace('0', i18n.t(scale.textKey, { number }));
  }

  /** "January 2027", "July – December 2026" or "1 Dec – 8 Dec 2026". */
  function formatPeriod({ from, to }) {
    const isOneYear = from.slice(0, 4) === to.slice(0, 4);
    const monthPattern = isOneYear ? 'MMMM' : 'MMM';
    const pattern = isWholeMonths({ from, to }) ? monthPattern : 'd MMM';
    const start = formatDatePattern(from, isOneYear ? pattern : `${pattern} yyyy`);
    const end = formatDatePattern(to, `${pattern} yyyy`);
    return start === formatDatePattern(to, pattern) ? end : `${start} – ${end}`;
  }

  return { formatRate, formatMetric, formatCompactMetric, formatPeriod };
}
