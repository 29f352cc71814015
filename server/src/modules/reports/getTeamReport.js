import { TEAM_METRICS } from '@showlane/domain/reports/metricSets';
import { getMetricTable } from './getMetricTable.js';

/** Returns a row for every salesperson at or below the scope's organisation. */
export const getTeamReport = async (transaction, { filters, path, period }) => ({
  path,
  period,
  ...(await getMetricTable(transaction, { filters, period, level: 'user', metrics: TEAM_METRICS })),
});
