import { getCurrentDate } from '@showlane/domain/common/dates';
import { resolvePeriod } from '@showlane/domain/reports/periods';
import { sql } from 'kysely';
import { FieldError } from '../../http/errors.js';
import { getMetricTable } from './getMetricTable.js';
import { listOrganisationPath } from './reportScope.js';

async function getModelName(transaction, modelId) {
  const { name } = await transaction
    .selectFrom('models')
    .select('name')
    .where('id', '=', modelId)
    .executeTakeFirstOrThrow(() => new FieldError({ 'filters.model_id': 'unknown_record' }));
  return name;
}

/** Runs a report generator `definition`: metrics, grouping, period and filters. */
export async function getCustomReport(transaction, user, definition) {
  const { metrics, group_by: level } = definition;
  const filters = { ...definition.filters, org_id: definition.filters.org_id ?? user.org_id };
  const path = await listOrganisationPath(transaction, user, filters.org_id);
  const period = resolvePeriod(definition, getCurrentDate(path.at(-1).time_zone));

  return {
    path,
    period,
    model_name: filters.model_id ? await getModelName(transaction, filters.model_id) : null,
    ...(await getMetricTable(transaction, { filters, period, level, metrics })),
  };
}

/** Lists what the user can filter by. Models that are no longer sold still have past figures. */
export const getFilterOptions = async (transaction, user) => ({
  organisations: await transaction
    .selectFrom(sql`list_organisation_descendants(${user.org_id})`.as('descendant'))
    .innerJoin('organisations', 'organisations.id', 'descendant.id')
    .select(['organisations.id', 'name', 'level'])
    .where('organisations.id', '<>', user.org_id)
    .orderBy('level', 'desc')
    .orderBy('name')
    .execute(),
  models: await transaction.selectFrom('models').select(['id', 'name']).orderBy('name').execute(),
});
