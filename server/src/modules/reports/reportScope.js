import { getCurrentDate } from '@showlane/domain/common/dates';
import { getPresetPeriod, getPreviousPeriod } from '@showlane/domain/reports/periods';
import { listLevelsBelow } from '@showlane/domain/reports/reportSchemas';
import { sql } from 'kysely';
import orderBy from 'lodash/orderBy.js';
import { NotFoundError } from '../../http/errors.js';
import { getMetricTable } from './getMetricTable.js';
import { listMetricGroups, listPeriodTotals } from './measureQueries.js';

/** Lists the organisations from the user's own down to `orgId`. Answers 404 for any other. */
export async function listOrganisationPath(transaction, user, orgId) {
  const ancestors = await transaction
    .selectFrom(sql`list_organisation_ancestors(${orgId})`.as('ancestor'))
    .innerJoin('organisations', 'organisations.id', 'ancestor.id')
    .select(['organisations.id', 'name', 'level', 'time_zone', 'parent_id'])
    .orderBy('distance', 'desc')
    .execute();

  const ownIndex = ancestors.findIndex(({ id }) => id === user.org_id);
  if (ownIndex === -1) throw new NotFoundError('organisation', orgId);
  return ancestors.slice(ownIndex);
}

const getPerson = (transaction, userId) =>
  transaction
    .selectFrom('users')
    .select(['id', 'name', 'active', sql.lit('user').as('level')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));

/**
 * Resolves a report's query string. `path` leads from the user's organisation to the report's
 * subject, which is an organisation or a person. `filters` selects the subject's records.
 */
export async function resolveReportScope(transaction, user, query) {
  const filters = { org_id: query.org_id ?? user.org_id, user_id: query.user_id };
  const path = await listOrganisationPath(transaction, user, filters.org_id);
  const today = getCurrentDate(path.at(-1).time_zone);
  const period = query.from
    ? { from: query.from, to: query.to }
    : getPresetPeriod('this_month', today);
  if (filters.user_id) path.push(await getPerson(transaction, filters.user_id));

  return { filters, path, today, period, previousPeriod: getPreviousPeriod(period, today) };
}

/** Returns the subject's `totals`, and its `rows` one level down. A person has no rows. */
export async function getDrillDown(transaction, { filters, path, period }, metrics) {
  const [level] = listLevelsBelow(path.at(-1).level);
  if (!level) {
    const [totals] = await listPeriodTotals(transaction, { filters, periods: [period], metrics });
    return { path, period, row_level: null, totals, rows: [] };
  }
  const table = await getMetricTable(transaction, { filters, period, level, metrics });
  return { path, period, row_level: level, ...table };
}

export async function getPreviousTotals(transaction, { filters, previousPeriod }, metrics) {
  const [totals] = await listPeriodTotals(transaction, {
    filters,
    periods: [previousPeriod],
    metrics,
  });
  return totals;
}

/** Returns `{ key, [metric] }` for each value of `dimension`, largest first. */
export async function listBreakdown(transaction, { filters, period }, metric, dimension) {
  const groups = await listMetricGroups(transaction, {
    filters,
    periods: [period],
    metrics: [metric],
    dimension,
  });
  return orderBy(groups, [metric, 'key'], ['desc', 'asc']);
}
