import { calculateMetrics } from '@showlane/domain/reports/metrics';
import { PROCESS_METRICS } from '@showlane/domain/reports/metricSets';
import { findWeakestMetric } from '@showlane/domain/reports/processQuality';
import { sql } from 'kysely';
import { listPeriodTotals } from './measureQueries.js';
import { getDrillDown, getPreviousTotals } from './reportScope.js';

// next_step_rate describes the present, so an earlier period has no value for it.
const HISTORICAL_METRICS = PROCESS_METRICS.filter((metric) => metric !== 'next_step_rate');

async function getVisibleParentBenchmark(transaction, parent, period) {
  const [totals] = await listPeriodTotals(transaction, {
    filters: { org_id: parent.id },
    periods: [period],
    metrics: PROCESS_METRICS,
  });
  return { name: parent.name, ...totals };
}

async function getOwnParentBenchmark(transaction, parentId, period) {
  const { name, measures } = await transaction
    .selectFrom('organisations')
    .select(['name', sql`sum_parent_process_measures(${period.from}, ${period.to})`.as('measures')])
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
  return { name, ...period, ...calculateMetrics([measures], PROCESS_METRICS) };
}

// The national organisation has no parent, so its benchmark is its previous period, with no name.
async function getBenchmark(transaction, scope) {
  const { path, period } = scope;
  if (path.length > 1) return getVisibleParentBenchmark(transaction, path.at(-2), period);
  if (path[0].parent_id) return getOwnParentBenchmark(transaction, path[0].parent_id, period);

  const previousTotals = await getPreviousTotals(transaction, scope, HISTORICAL_METRICS);
  return { name: null, ...previousTotals, next_step_rate: null };
}

export async function getProcessQualityReport(transaction, scope) {
  const drillDown = await getDrillDown(transaction, scope, PROCESS_METRICS);
  const benchmark = await getBenchmark(transaction, scope);

  return {
    ...drillDown,
    benchmark,
    weakest: findWeakestMetric(drillDown.totals, benchmark),
    rows: drillDown.rows.map((row) => ({
      ...row,
      weakest: findWeakestMetric(row, drillDown.totals),
    })),
  };
}
