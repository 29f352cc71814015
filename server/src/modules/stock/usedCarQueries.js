import { hasPermission } from '@showlane/domain/accounts/permissions';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { NotFoundError } from '../../http/errors.js';

/** The columns that everyone who sees a car may receive. */
export const USED_CAR_COLUMNS = [
  'used_cars.id',
  'used_cars.dealer_id',
  'used_cars.vin',
  'used_cars.make',
  'used_cars.model',
  'used_cars.year',
  'used_cars.mileage_km',
  'used_cars.body_style',
  'used_cars.colour_hex',
  'used_cars.asking',
  'used_cars.status',
  'used_cars.is_awaiting_appraisal',
  'used_cars.trade_in_owner_id',
  'used_cars.reserved_owner_id',
  'used_cars.arrived_at',
];

// The database grants these two columns only through functions that check the caller.
const APPRAISAL_COLUMN = sql`get_used_car_appraisal(used_cars.id)`.as('appraisal');
export const TRADE_IN_OFFER_COLUMN = sql`get_trade_in_offer(used_cars.id)`.as('trade_in_offer');

/** Selects `column` of the row that `foreignKey` names: null if row-level security hides it. */
const selectLinkedValue = (table, column, foreignKey) =>
  sql`(SELECT ${sql.ref(column)} FROM ${sql.table(table)} WHERE id = used_cars.${sql.ref(foreignKey)})`;

const LINKED_COLUMNS = [
  selectLinkedValue('organisations', 'name', 'dealer_id').as('dealer_name'),
  selectLinkedValue('prospects', 'id', 'trade_in_prospect_id').as('trade_in_prospect_id'),
  selectLinkedValue('prospects', 'name', 'trade_in_prospect_id').as('trade_in_prospect_name'),
  selectLinkedValue('users', 'name', 'trade_in_owner_id').as('trade_in_owner_name'),
  selectLinkedValue('prospects', 'id', 'reserved_prospect_id').as('reserved_prospect_id'),
  selectLinkedValue('prospects', 'name', 'reserved_prospect_id').as('reserved_prospect_name'),
  selectLinkedValue('users', 'name', 'reserved_owner_id').as('reserved_owner_name'),
];

/** Selects used cars as the API returns them to `user`. */
export const selectUsedCars = (transaction, user) =>
  transaction
    .selectFrom('used_cars')
    .select([...USED_CAR_COLUMNS, ...LINKED_COLUMNS, TRADE_IN_OFFER_COLUMN])
    .$if(hasPermission(user, 'readAppraisals'), (query) => query.select(APPRAISAL_COLUMN));

const selectVisibleSales = ({ selectFrom }) =>
  jsonArrayFrom(
    selectFrom('sales')
      .innerJoin('prospects', 'prospects.id', 'sales.prospect_id')
      .select(['sales.id', 'sales.prospect_id', 'prospects.name as prospect_name', 'sales.sold_at'])
      .select(sql`sales.amount::text`.as('amount'))
      .whereRef('sales.used_car_id', '=', 'used_cars.id')
      .where('sales.voided_at', 'is', null)
      .orderBy('sales.sold_at', 'desc'),
  ).as('sales');

export const getUsedCar = (transaction, user, id) =>
  selectUsedCars(transaction, user)
    .select(selectLinkedValue('organisations', 'phone', 'dealer_id').as('dealer_phone'))
    .select(selectVisibleSales)
    .where('used_cars.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('used car', id));

/**
 * Locks a car and returns it with an unmasked `reserved_prospect_id`, so not for a response.
 * Lock the prospect first. The lock mode lets quotes and sales reference the car meanwhile.
 */
export const lockUsedCar = (transaction, id) =>
  transaction
    .selectFrom('used_cars')
    .select([...USED_CAR_COLUMNS, 'used_cars.reserved_prospect_id'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('used car', id));

export async function insertUsedCar(transaction, values) {
  const { id } = await transaction
    .insertInto('used_cars')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Sets `values` on the cars whose columns equal all of `conditions`, and returns their count. */
export async function updateUsedCars(transaction, conditions, values) {
  let query = transaction.updateTable('used_cars').set(values);
  for (const [column, value] of Object.entries(conditions)) query = query.where(column, '=', value);
  const { numUpdatedRows } = await query.executeTakeFirst();
  return Number(numUpdatedRows);
}

export const releaseUsedCars = (transaction, conditions, values) =>
  updateUsedCars(transaction, conditions, {
    status: 'in_stock',
    reserved_prospect_id: null,
    buyer_prospect_id: null,
    ...values,
  });
