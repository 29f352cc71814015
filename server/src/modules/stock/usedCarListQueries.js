import { sumAmounts } from '@showlane/domain/common/money';
import { normaliseSearchText } from '@showlane/domain/common/searchText';
import { expandUsedCarStatusFilter, isForSale } from '@showlane/domain/stock/usedCarStatus';
import { amountField, idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import omit from 'lodash/omit.js';
import { z } from 'zod';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';
import { selectUsedCars } from './usedCarQueries.js';

// `isKnown` is false for a car that lacks the value. An appraised car has not arrived yet.
const ARRIVAL_KEY = {
  value: sql`arrived_at`,
  isKnown: sql`status <> 'appraised'`,
  cursorField: instantField,
};
const PRICE_KEY = {
  value: sql`coalesce(asking, 0)`,
  isKnown: sql`asking IS NOT NULL`,
  cursorField: amountField,
};
const MILEAGE_KEY = { value: sql`mileage_km`, isKnown: sql`true`, cursorField: z.int32() };
const YEAR_KEY = { value: sql`year`, isKnown: sql`true`, cursorField: z.int32() };

const SORT_DEFINITIONS = {
  newest_arrival: { ...ARRIVAL_KEY, direction: 'desc' },
  oldest_arrival: { ...ARRIVAL_KEY, direction: 'asc' },
  lowest_price: { ...PRICE_KEY, direction: 'asc' },
  highest_price: { ...PRICE_KEY, direction: 'desc' },
  lowest_mileage: { ...MILEAGE_KEY, direction: 'asc' },
  newest_year: { ...YEAR_KEY, direction: 'desc' },
};

function applySearch(query, searchText) {
  let filtered = query;
  for (const term of normaliseSearchText(searchText).match(/\S+/g) ?? []) {
    filtered = filtered.where('used_cars.search_text', 'like', buildContainsPattern(term));
  }
  return filtered;
}

async function fetchSortedPage(transaction, query, { sort, cursor, limit }) {
  const { value, isKnown, direction, cursorField } = SORT_DEFINITIONS[sort];
  // False sorts before true, so this puts the cars that lack the value last in both directions.
  const group = direction === 'desc' ? isKnown : sql`NOT (${isKnown})`;
  const cars = query.select([group.as('sort_group'), value.as('sort_value')]).as('cars');
  const page = await fetchPage(
    transaction.selectFrom(cars).selectAll(),
    {
      columns: ['cars.sort_group', 'cars.sort_value', 'cars.id'],
      direction,
      cursorSchema: z.tuple([z.boolean(), cursorField, idField]),
    },
    { cursor, limit },
  );
  return { ...page, items: page.items.map((car) => omit(car, 'sort_group', 'sort_value')) };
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
