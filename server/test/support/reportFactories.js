import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { createModel } from './catalogueFactories.js';
import { createColleague, createDealer, createUser, insertRow } from './factories.js';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 15_000;

/** The period in which these factories date their records. Europe/Dublin is then at UTC+1. */
export const JUNE = { from: '2024-06-01', to: '2024-06-30' };
export const JUNE_INSTANT = '2024-06-10T09:00:00Z';

export const REPORT_DEFINITION = {
  metrics: ['sales_count', 'conversion_rate'],
  group_by: 'user',
  ...JUNE,
};

/** Creates a dealer with a manager and one salesperson. */
export async function createDealerTeam(context, dealerValues) {
  const dealer = await createDealer(context, dealerValues);
  const salesperson = await createUser(context, { org_id: dealer.id });
  const manager = await createColleague(context, salesperson, {
    role: 'manager',
    name: 'Orla Brennan',
  });
  return { dealer, salesperson, manager };
}

export const insertProspect = (context, user, values = {}) =>
  insertRow(context, 'prospects', {
    dealer_id: user.org_id,
    owner_id: user.id,
    first_owner_id: user.id,
    created_by: user.id,
    name: 'Priya Raman',
    search_text: 'priya raman',
    source: 'walk_in',
    created_at: JUNE_INSTANT,
    ...values,
  });

const insertClosedProspect = (context, user, values) =>
  insertProspect(context, user, {
    closed_owner_id: user.id,
    closed_at: JUNE_INSTANT,
    last_open_status: 'new',
    ...values,
  });

export const insertLostProspect = (context, user, values = {}) =>
  insertClosedProspect(context, user, { status: 'lost', lost_reason: 'price', ...values });

/** Inserts a won prospect and its sale: by default a new car for 20,000. */
export async function insertSale(
  context,
  user,
  { source = 'walk_in', sold_at = JUNE_INSTANT, ...values } = {},
) {
  const prospect = await insertClosedProspect(context, user, {
    status: 'won',
    source,
    closed_at: sold_at,
  });
  const hasCar = values.model_id || values.used_car_id;
  return insertRow(context, 'sales', {
    prospect_id: prospect.id,
    dealer_id: user.org_id,
    owner_id: user.id,
    user_id: user.id,
    model_id: hasCar ? null : (await createModel(context)).id,
    amount: '20000.00',
    sold_at,
    ...values,
  });
}

/** Fetches a report as `user`, for JUNE unless `query` says otherwise. */
export async function fetchReport(user, reportType, query = {}) {
  const { status, body } = await user.api.get(`/reports/${reportType}`, { ...JUNE, ...query });
  assert.equal(status, 200, `GET /reports/${reportType} answered ${JSON.stringify(body)}`);
  return body;
}

/** Runs `callback` while any report that reads sales is blocked in PostgreSQL. */
export const runWithSalesLocked = ({ database }, callback) =>
  database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE sales`.execute(transaction);
    await callback();
  });

export async function countBlockedQueries({ database }) {
  const { rows } = await sql`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(database);
  return rows[0].count;
}

/** Rejects unless exactly `expectedCount` queries are blocked within POLL_TIMEOUT_MS. */
export async function waitForBlockedQueries(context, expectedCount) {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);
  while ((await countBlockedQueries(context)) !== expectedCount) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
