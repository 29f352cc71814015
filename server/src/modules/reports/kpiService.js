import { buildFunnel } from '@showlane/domain/reports/buildFunnel';
import { HEADLINE_METRICS, KPI_METRICS, TREND_METRICS } from '@showlane/domain/reports/metricSets';
import { listTrendMonths } from '@showlane/domain/reports/periods';
import { listPeriodTotals } from './measureQueries.js';
import { getDrillDown, getPreviousTotals, listBreakdown } from './reportScope.js';

// Used cars have no catalogue model, so they form one entry whose model_id and name are null.
async function listSalesByModel(transaction, scope) {
  const groups = await listBreakdown(transaction, scope, 'sales_count', 'model_id');
  const models = await transaction.selectFrom('models').select(['id', 'name']).execute();
  const namesById = new Map(models.map(({ id, name }) => [id, name]));
  return groups.map(({ key, sales_count }) => ({
    model_id: key,
    name: namesById.get(key) ?? null,
    sales_count,
  }));
}

// A won prospect has exactly one sale that is not voided, and it holds the source.
async function listSalesBySource(transaction, scope) {
  const groups = await listBreakdown(transaction, scope, 'won_count', 'source');
  return groups.map((group) => ({ source: group.key, sales_count: group.won_count }));
}

const getCurrentFigures = (transaction, scope) => getDrillDown(transaction, scope, KPI_METRICS);

const getPreviousFigures = async (transaction, scope) => ({
  previous: await getPreviousTotals(transaction, scope, KPI_METRICS),
});

const getSalesCharts = async (transaction, scope) => ({
  months: await listPeriodTotals(transaction, {
    filters: scope.filters,
    periods: listTrendMonths(scope.period, scope.today),
    metrics: TREND_METRICS,
  }),
  models: await listSalesByModel(transaction, scope),
  sources: await listSalesBySource(transaction, scope),
});

const getFunnel = async (transaction, scope) => ({
  funnel: buildFunnel(await listBreakdown(transaction, scope, 'prospect_count', 'furthest_status')),
});

/** The dashboard's independent parts. Their results merge into one response. */
export const KPI_DASHBOARD_PARTS = [
  getCurrentFigures,
  getPreviousFigures,
  getSalesCharts,
  getFunnel,
];

export async function getHeadlineKpis(transaction, { filters, period, previousPeriod }) {
  const [totals, previous] = await listPeriodTotals(transaction, {
    filters,
    periods: [period, previousPeriod],
    metrics: HEADLINE_METRICS,
  });
  return { period, totals, previous };
}
