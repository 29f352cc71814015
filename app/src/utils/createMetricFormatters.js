import { getMetricUnit } from '@showlane/domain/reports/metrics';
import { isWholeMonths } from '@showlane/domain/reports/periods';
import { minutesInDay } from 'date-fns/constants';
import round from 'lodash/round';
import { i18n } from '../locales/i18n';

const NO_VALUE = '–';
const MILLION = 1_000_000;

export function createMetricFormatters(formatters) {
  const { formatDatePattern, formatDuration, formatNumber, formatPercent, formatPrice } =
    formatters;

  const formatRate = (rate) => (rate === null ? NO_VALUE : formatPercent(round(rate * 100)));

  const formatByUnit = {
    count: formatNumber,
    rate: formatRate,
    amount: formatPrice,
    minutes: (minuteCount) =>
      minuteCount < minutesInDay
        ? formatDuration(round(minuteCount))
        : i18n.t('time.days', { count: round(minuteCount / minutesInDay, 1) }),
  };

  /** "412", "31%", "€36,900", "2 h 10", or a dash for null. */
  const formatMetric = (metric, value) =>
    value === null ? NO_VALUE : formatByUnit[getMetricUnit(metric)](value);

  /** As formatMetric, with amounts rounded to fit: "€14.25M". Hermes has no compact notation. */
  function formatCompactMetric(metric, value) {
    if (getMetricUnit(metric) !== 'amount') return formatMetric(metric, value);
    if (Number(value) < MILLION) return formatPrice(round(value));
    return formatPrice(round(value / MILLION, 2)).replace(/\d(.*\d)?/, (number) =>
      i18n.t('metricUnits.millions', { number }),
    );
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
