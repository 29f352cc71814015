import { mergeCompetitors } from '@showlane/domain/reports/mergeCompetitors';
import { LOST_SALE_METRICS } from '@showlane/domain/reports/metricSets';
import sumBy from 'lodash/sumBy.js';
import { getDrillDown, getPreviousTotals, listBreakdown } from './reportScope.js';

const MAX_NAMED_COMPETITORS = 10;

export async function getLostSalesReport(transaction, scope) {
  const reasons = await listBreakdown(transaction, scope, 'lost_count', 'lost_reason');
  const competitors = mergeCompetitors(
    await listBreakdown(transaction, scope, 'lost_count', 'lost_competitor'),
  );

  return {
    ...(await getDrillDown(transaction, scope, LOST_SALE_METRICS)),
    previous: await getPreviousTotals(transaction, scope, LOST_SALE_METRICS),
    reasons: reasons.map(({ key, lost_count }) => ({ lost_reason: key, lost_count })),
    competitors: competitors.slice(0, MAX_NAMED_COMPETITORS),
    other_competitors_lost_count: sumBy(competitors.slice(MAX_NAMED_COMPETITORS), 'lost_count'),
  };
}
