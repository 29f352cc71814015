import { getCurrentDate } from '@showlane/domain/common/dates';
import { idField, nameField } from '@showlane/domain/validation/fields';
import { z } from 'zod';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';

const COMPANY_KEYSET = {
  columns: ['fleet_customers.company', 'fleet_customers.id'],
  direction: 'asc',
  cursorSchema: z.tuple([nameField, idField]),
};

const selectActiveModels = (transaction) =>
  transaction
    .selectFrom('models')
    .selectAll()
    .where('active', '=', true)
    .orderBy('base_price')
    .orderBy('name');

const selectActiveOptions = (transaction) =>
  transaction
    .selectFrom('options')
    .innerJoin('models', 'models.id', 'options.model_id')
    .selectAll('options')
    .where('options.active', '=', true)
    .where('models.active', '=', true)
    .orderBy('options.sort_index')
    .orderBy('options.code');

export const findActiveModel = (transaction, modelId) =>
  selectActiveModels(transaction).where('id', '=', modelId).executeTakeFirst();

export const listActiveModelOptions = (transaction, modelId) =>
  selectActiveOptions(transaction).where('options.model_id', '=', modelId).execute();

// Future campaigns are included, so that a cached catalogue prices correctly on later days.
export const listUnexpiredCampaigns = (transaction, currentDate) =>
  transaction
    .selectFrom('sales_campaigns')
    .selectAll()
    .where('active', '=', true)
    .where('ends', '>=', currentDate)
    .orderBy('code')
    .execute();

export const getCatalogue = async (transaction, user) => ({
  models: await selectActiveModels(transaction).execute(),
  options: await selectActiveOptions(transaction).execute(),
  sales_campaigns: await listUnexpiredCampaigns(transaction, getCurrentDate(user.time_zone)),
});

export function listFleetCustomers(transaction, { search_text: searchText, ...page }) {
  const query = transaction
    .selectFrom('fleet_customers')
    .selectAll()
    .where('active', '=', true)
    .where('company', 'ilike', buildContainsPattern(searchText));
  return fetchPage(query, COMPANY_KEYSET, page);
}
