import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const SOLD_AT_KEYSET = {
  columns: ['sales.sold_at', 'sales.id'],
  cursorSchema: z.tuple([instantField, idField]),
};

const selectShowcaseColour = ({ selectFrom }) =>
  selectFrom('options')
    .select('options.colour_hex')
    .whereRef('options.model_id', '=', 'sales.model_id')
    .where('options.kind', '=', 'colour')
    .orderBy('options.sort_index')
    .limit(1);

/** Selects sales as the API returns them, each with its car's title, body style and paint. */
export const selectSales = (transaction) =>
  transaction
    .selectFrom('sales')
    .leftJoin('quotes', 'quotes.id', 'sales.quote_id')
    .leftJoin('models', 'models.id', 'sales.model_id')
    .leftJoin('used_cars', 'used_cars.id', 'sales.used_car_id')
    .selectAll('sales')
    .select(({ fn, selectFrom }) => [
      fn
        .coalesce(
          'quotes.title',
          'models.name',
          sql`concat_ws(' ', used_cars.year, used_cars.make, used_cars.model)`,
        )
        .as('title'),
      fn
        .coalesce('quotes.body_style', 'models.body_style', 'used_cars.body_style')
        .as('body_style'),
      fn
        .coalesce('quotes.colour_hex', 'used_cars.colour_hex', selectShowcaseColour)
        .as('colour_hex'),
      'used_cars.vin',
      selectFrom('prospects')
        .select('name')
        .whereRef('prospects.id', '=', 'sales.prospect_id')
        .as('prospect_name'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'sales.user_id').as('user_name'),
    ]);

export const getSale = (transaction, id) =>
  selectSales(transaction)
    .where('sales.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('sale', id));

function applyFilters(query, { prospect_id: prospectId, registration }) {
  let filtered = query.where('sales.voided_at', 'is', null);
  if (prospectId) filtered = filtered.where('sales.prospect_id', '=', prospectId);
  if (registration) {
    const operator = registration === 'awaiting' ? 'is' : 'is not';
    filtered = filtered.where('sales.registered_at', operator, null);
  }
  return filtered;
}

/**
 * Returns a page of the sales that are not voided: newest first, or longest waiting first for
 * those awaiting registration. The first page also has `awaiting_registration_count`.
 */
export async function listSales(transaction, { cursor, limit, ...filters }) {
  const direction = filters.registration === 'awaiting' ? 'asc' : 'desc';
  const query = applyFilters(selectSales(transaction), filters);
  const page = await fetchPage(query, { ...SOLD_AT_KEYSET, direction }, { cursor, limit });
  if (cursor) return page;

  const counts = await applyFilters(transaction.selectFrom('sales'), {
    ...filters,
    registration: 'awaiting',
  })
    .select(({ fn }) => fn.countAll().as('awaiting_registration_count'))
    .executeTakeFirstOrThrow();
  return { ...page, ...counts };
}
