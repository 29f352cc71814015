import { calculateMetrics } from '@showlane/domain/reports/metrics';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import unionBy from 'lodash/unionBy.js';
import { listMetricGroups } from './measureQueries.js';

const SALES_ROLES = ['sales', 'used_sales'];

const selectDescendantIds = (orgId) =>
  sql`(SELECT id FROM list_organisation_descendants(${orgId}))`;

const listOrganisations = (transaction, { orgId, level, creditedIds }) =>
  transaction
    .selectFrom('organisations')
    .select(['id', 'name'])
    .where('level', '=', level)
    .where((eb) =>
      eb('id', 'in', selectDescendantIds(orgId)).or('id', '=', sql`ANY (${creditedIds})`),
    )
    .orderBy('name')
    .execute();

const listPeople = (transaction, { orgId, creditedIds }) =>
  transaction
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .select(['users.id', 'users.name', 'users.active', 'organisations.name as org_name'])
    .where((eb) =>
      eb.or([
        eb('users.id', '=', sql`ANY (${creditedIds})`),
        eb.and([
          eb('users.org_id', 'in', selectDescendantIds(orgId)),
          eb('users.role', 'in', SALES_ROLES),
          eb('users.active', '=', true),
        ]),
      ]),
    )
    .orderBy('users.name')
    .execute();

/**
 * Returns `{ totals, rows }` with one row per region, dealer or user (`level`), ordered by name.
 * The users are the active salespeople and anyone else who has credit in `period`. One who has
 * since moved out of the caller's scope keeps a row, with a null name.
 */
export async function getMetricTable(transaction, { filters, period, level, metrics }) {
  const groups = await listMetricGroups(transaction, {
    filters,
    periods: [period],
    metrics,
    dimension: `${level}_id`,
  });
  const groupsById = keyBy(groups, 'key');
  const creditedIds = groups.map(({ key }) => key);

  const listSubjects = level === 'user' ? listPeople : listOrganisations;
  const subjects = unionBy(
    await listSubjects(transaction, { orgId: filters.org_id, level, creditedIds }),
    creditedIds.map((id) => ({ id, name: null, active: false })),
    'id',
  );

  return {
    totals: calculateMetrics(groups, metrics),
    rows: subjects.map((subject) => ({
      ...subject,
      ...calculateMetrics([groupsById[subject.id] ?? {}], metrics),
    })),
  };
}
