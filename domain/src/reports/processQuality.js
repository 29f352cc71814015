import minBy from 'lodash/minBy.js';
import { calculateRatio, isLowerBetter } from './metrics.js';
import { PROCESS_METRICS } from './metricSets.js';

// From -1 (far behind) to 1 (far ahead), so that minutes and rates can be ranked together.
function calculateLead(metric, value, benchmarkValue) {
  const difference = isLowerBetter(metric) ? benchmarkValue - value : value - benchmarkValue;
  return calculateRatio(difference, Math.max(value, benchmarkValue)) ?? 0;
}

/**
 * Returns `{ metric, is_behind }` for the process metric in which `figures` compare worst with
 * `benchmark`, or null if no metric has a value on both sides.
 */
export function findWeakestMetric(figures, benchmark) {
  const leads = PROCESS_METRICS.filter(
    (metric) => figures[metric] !== null && benchmark[metric] !== null,
  ).map((metric) => ({ metric, lead: calculateLead(metric, figures[metric], benchmark[metric]) }));

  const weakest = minBy(leads, 'lead');
  return weakest ? { metric: weakest.metric, is_behind: weakest.lead < 0 } : null;
}
