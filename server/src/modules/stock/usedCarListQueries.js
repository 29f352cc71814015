import { sumAmounts } from '@showlane/domain/common/money';
import { normaliseSearchText } from '@showlane/domain/common/searchText';
import { expandUsedCarStatusFilter, isForSale } from '@showlane/domain/stock/usedCarStatus';
import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import omit from 'lodash/omit.js';
import { z } from 'zod';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';
import { selectUsedCars } from './usedCarQueries.js';

const priceCursorField = z.string().regex(/^(\d{1,10}\.\d{2}|-?Infinity)$/);

// A keyset cannot compare nulls, so an infinite price puts unpriced cars last in both directions.
const SORT_DEFINITIONS = {
  newest_arrival: { value: sql`arrived_at`, direction: 'desc', cursorField: instantField },
  oldest_arrival: { value: sql`arrived_at`, direction: 'asc', cursorField: instantField },
  lowest_price: {
    value: sql`coalesce(asking, 'Infinity')`,
    direction: 'asc',
    cursorField: priceCursorField,
  },
  highest_price: {
    value: sql`coalesce(asking, '-Infinity')`,
    direction: 'desc',
    cursorField: priceCursorField,
  },
  lowest_mileage: { value: sql`mileage_km`, direction: 'asc', cursorField: z.int32() },
  newest_year: { value: sql`year`, direction: 'desc', cursorField: z.int32() },
};

function applySearch(query, searchText) {
  let filtered = query;
  for (const term of normaliseSearchText(searchText).match(/\S+/g) ?? []) {
    filtered = filtered.where('used_cars.search_text', 'like', buildContainsPattern(term));
  }
  return filtered;
}

async function fetchSortedPage(transaction, query, { sort, cursor, limit }) {
  const { value, direction, cursorField } = SORT_DEFINITIONS[sort];
  const page = await fetchPage(
    transaction.selectFrom(query.select(value.as('sort_value')).as('cars')).selectAll(),
    {
      columns: ['cars.sort_value', 'cars.id'],
      direction,
      cursorSchema: z.tuple([cursorField, idField]),
    },
    { cursor, limit },
  );
  return { ...page, items: page.items.map((car) => omit(car, 'sort_value')) };
}

async function summariseStock(transaction, searchText) {
  const statusTotals = await applySearch(transaction.selectFrom('used_cars'), searchText)
    .select(({ fn }) => ['status', fn.countAll().as('car_count'), fn.sum('asking').as('asking')])
    .groupBy('status')
    .execute();
  return {
    status_counts: Object.fromEntries(statusTotals.map((row) => [row.status, row.car_count])),
    stock_value: sumAmounts(statusTotals.filter(isForSale).map((row) => row.asking)),
  };
}

/**
 * Returns a page of cars. The first page also has `status_counts` and `stock_value`, at asking
 * prices, for all the cars that match `search_text`.
 */
export async function listUsedCars(transaction, user, { search_text, status, ...paging }) {
  let query = applySearch(selectUsedCars(transaction, user), search_text);
  if (status) query = query.where('used_cars.status', 'in', expandUsedCarStatusFilter(status));

  const page = await fetchSortedPage(transaction, query, paging);
  return paging.cursor ? page : { ...page, ...(await summariseStock(transaction, search_text)) };
}
