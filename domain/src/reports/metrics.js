// A measure is a count or amount that adds up across people, dealers and periods; the metric_*
// database views define them. A metric is a measure, or a ratio of summed measures.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { sumAmounts } from '../common/money.js';

const RATIOS = {
  conversion_rate: { numerator: 'won_count', denominator: ['won_count', 'lost_count'] },
  test_drive_rate: { numerator: 'test_driven_count', denominator: ['prospect_count'] },
  follow_up_rate: { numerator: 'on_time_count', denominator: ['follow_up_count'] },
  next_step_rate: { numerator: 'next_step_count', denominator: ['open_count'] },
  first_contact_minutes: { numerator: 'contact_delay_minutes', denominator: ['contacted_count'] },
};

const LOWER_IS_BETTER_METRICS = ['first_contact_minutes', 'lost_count'];

/** Returns the last word of a metric's name: "count", "amount", "rate" (0 to 1) or "minutes". */
export const getMetricUnit = (metric) => metric.split('_').pop();

export const isLowerBetter = (metric) => LOWER_IS_BETTER_METRICS.includes(metric);

/** Returns null when `denominator` is 0. */
export const calculateRatio = (numerator, denominator) =>
  denominator === 0 ? null : numerator / denominator;

/** Lists the measures from which `metrics` are calculated. */
export const listMeasures = (metrics) =>
  uniq(
    metrics.flatMap((metric) => {
      const ratio = RATIOS[metric];
      return ratio ? [ratio.numerator, ...ratio.denominator] : metric;
    }),
  );

const sumMeasure = (records, measure) => sumBy(records, (record) => Number(record[measure] ?? 0));

function calculateMetric(records, metric) {
  const ratio = RATIOS[metric];
  if (ratio) {
    return calculateRatio(
      sumMeasure(records, ratio.numerator),
      sumBy(ratio.denominator, (measure) => sumMeasure(records, measure)),
    );
  }
  if (getMetricUnit(metric) === 'amount') {
    return sumAmounts(records.map((record) => record[metric] ?? 0));
  }
  return sumMeasure(records, metric);
}

/**
 * Sums the measures of `records`, in which an absent measure is 0. Returns `metrics` together with
 * their measures, so that results can be summed again without averaging a rate.
 */
export const calculateMetrics = (records, metrics) =>
  Object.fromEntries(
    [...metrics, ...listMeasures(metrics)].map((metric) => [
      metric,
      calculateMetric(records, metric),
    ]),
  );

/** Tells whether any measure behind `metrics` is above zero in `figures`. */
export const hasFigures = (figures, metrics) =>
  listMeasures(metrics).some((measure) => Number(figures[measure]) > 0);

/**
 * Returns the change from `previousValue` as a whole number: percentage points for a rate, percent
 * for any other metric. Returns null when there is nothing to compare with.
 */
export function calculateChange(metric, value, previousValue) {
  if (value === null || previousValue === null) return null;
  // Rates are rounded first, so that the change agrees with the two percentages on screen.
  if (getMetricUnit(metric) === 'rate') {
    return Math.round(value * 100) - Math.round(previousValue * 100);
  }
  const ratio = calculateRatio(Number(value), Number(previousValue));
  return ratio === null ? null : Math.round(ratio * 100) - 100;
}
