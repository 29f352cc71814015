import { TARGET_METRICS } from './meetingSchemas.js';

const mapMetrics = (getValue) =>
  Object.fromEntries(TARGET_METRICS.map((metric) => [metric, getValue(metric)]));

/** Returns one person's target for each metric in a meeting's `targets`, or null where none is set. */
export function getUserTargets(targets, userId) {
  const userTargets = targets.find((target) => target.user_id === userId);
  return mapMetrics((metric) => userTargets?.[metric] ?? null);
}

/** Returns the team's target for each metric, or null where nobody has one. */
export const sumTargets = (targets) =>
  mapMetrics((metric) => {
    const values = targets.map((target) => target[metric]).filter(Number.isInteger);
    return values.length > 0 ? values.reduce((sum, value) => sum + value) : null;
  });
