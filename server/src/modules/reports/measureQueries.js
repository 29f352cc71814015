import { calculateMetrics, listMeasures } from '@showlane/domain/reports/metrics';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';

const INSTANT_IN_PERIOD = sql`fact.occurred_at >= dealer.starts_at AND fact.occurred_at < dealer.ends_at`;
const DATE_IN_PERIOD = sql`fact.occurred_on BETWEEN period."from" AND period."to"`;
const ANY_PERIOD = sql`true`;

// The views of 0022_metrics.sql. A view without a model of its own uses the model of interest.
const METRIC_VIEWS = [
  {
    name: 'metric_created_prospects',
    measures: ['prospect_count', 'contacted_count', 'contact_delay_minutes', 'test_driven_count'],
  },
  { name: 'metric_won_prospects', measures: ['won_count'] },
  { name: 'metric_lost_prospects', measures: ['lost_count'] },
  {
    name: 'metric_open_prospects',
    measures: ['open_count', 'next_step_count'],
    periodCondition: ANY_PERIOD,
  },
  {
    name: 'metric_sales',
    measures: [
      'sales_count',
      'new_sales_count',
      'used_sales_count',
      'unregistered_count',
      'sales_amount',
    ],
    hasModel: true,
  },
  {
    name: 'metric_registrations',
    measures: ['registration_count', 'new_registration_count', 'used_registration_count'],
    periodCondition: DATE_IN_PERIOD,
    hasModel: true,
  },
  { name: 'metric_quotes', measures: ['quote_count'], hasModel: true },
  { name: 'metric_test_drives', measures: ['test_drive_count'] },
  { name: 'metric_activities', measures: ['activity_count'] },
  { name: 'metric_follow_ups', measures: ['follow_up_count', 'on_time_count'] },
];

// These dimensions are constant within one dealer and period. Any other is a column of the view.
const OUTER_DIMENSIONS = {
  period: 'period.from',
  region_id: 'dealer.region_id',
  dealer_id: 'dealer.dealer_id',
};

const matchProspects = (column, value) => sql`fact.prospect_id IN (
  SELECT id FROM prospects WHERE dealer_id = dealer.dealer_id AND ${sql.ref(column)} = ${value}
)`;

function buildConditions({ periodCondition = INSTANT_IN_PERIOD, hasModel }, filters) {
  const { user_id: userId, source, model_id: modelId } = filters;
  const conditions = [sql`fact.dealer_id = dealer.dealer_id`, periodCondition];
  if (userId) conditions.push(sql`fact.user_id = ${userId}`);
  if (source) conditions.push(matchProspects('source', source));
  if (modelId) {
    conditions.push(
      hasModel ? sql`fact.model_id = ${modelId}` : matchProspects('model_interest_id', modelId),
    );
  }
  return sql.join(conditions, sql` AND `);
}

// The lateral subquery makes one index-only range scan per dealer and period, so no row's
// timestamp is converted to a time zone.
function buildViewQuery(view, measures, { filters, periods, dimension }) {
  const sums = sql.join(measures.map((name) => sql`sum(${sql.ref(name)}) AS ${sql.ref(name)}`));
  const outerColumn = OUTER_DIMENSIONS[dimension];
  const key = sql.ref(outerColumn ?? `fact.${dimension}`);

  return sql`
    SELECT ${key} AS key, ${sums}
    FROM jsonb_to_recordset(${JSON.stringify(periods)}) AS period ("from" date, "to" date),
      list_dealer_periods(${filters.org_id}, period."from", period."to") AS dealer,
      LATERAL (
        SELECT ${sums} ${outerColumn ? sql`` : sql`, ${key}`}
        FROM ${sql.table(view.name)} AS fact
        WHERE ${buildConditions(view, filters)}
        GROUP BY ${outerColumn ? sql`()` : key}
      ) AS fact
    GROUP BY 1`;
}

/**
 * Returns one `{ key, ...metrics }` for each value of `dimension`.
 *
 * @param query.filters `{ org_id }`, and optionally `user_id`, `source` and `model_id`.
 * @param query.periods The `{ from, to }` periods to cover.
 * @param query.dimension "period" (keyed by `from`), "region_id", "dealer_id", or a column that
 *   every view behind `query.metrics` has, such as "user_id".
 */
export async function listMetricGroups(transaction, { metrics, ...query }) {
  const records = [];
  for (const view of METRIC_VIEWS) {
    const measures = intersection(view.measures, listMeasures(metrics));
    if (measures.length === 0) continue;
    const { rows } = await buildViewQuery(view, measures, query).execute(transaction);
    records.push(rows);
  }

  return Object.values(groupBy(records.flat(), ({ key }) => JSON.stringify(key))).map((group) => ({
    key: group[0].key,
    ...calculateMetrics(group, metrics),
  }));
}

/** Returns one `{ from, to, ...metrics }` for each of `periods`, in the same order. */
export async function listPeriodTotals(transaction, { filters, periods, metrics }) {
  const groups = await listMetricGroups(transaction, {
    filters,
    periods,
    metrics,
    dimension: 'period',
  });
  return periods.map((period) => ({
    ...period,
    ...calculateMetrics(
      groups.filter(({ key }) => key === period.from),
      metrics,
    ),
  }));
}
