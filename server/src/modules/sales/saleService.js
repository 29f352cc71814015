import { getCurrentDate, getLocalDate } from '@showlane/domain/common/dates';
import { calculateSaleAmount } from '@showlane/domain/sales/calculateSaleAmount';
import { sql } from 'kysely';
import isEmpty from 'lodash/isEmpty.js';
import { assertPermission } from '../../http/assertPermission.js';
import { FieldError, RuleError } from '../../http/errors.js';
import { lockProspect, updateProspect } from '../prospects/prospectQueries.js';
import { releaseSoldCar, sellUsedCar } from '../stock/stockSaleService.js';
import { getSale } from './saleQueries.js';

async function getQuotedSaleTerms(transaction, prospectId, quoteId) {
  const quote = await transaction
    .selectFrom('quotes')
    .select(['model_id', 'used_car_id', 'total', 'dealer_discount'])
    .where('id', '=', quoteId)
    .where('prospect_id', '=', prospectId)
    .executeTakeFirstOrThrow(() => new FieldError({ quote_id: 'unknown_record' }));
  return {
    quote_id: quoteId,
    model_id: quote.model_id,
    used_car_id: quote.used_car_id,
    amount: calculateSaleAmount(quote),
  };
}

/** Records a sale to a locked `prospect`, credited to its owner. `input` is of markWonSchema. */
export async function createSale(transaction, prospect, input) {
  const terms = input.quote_id
    ? await getQuotedSaleTerms(transaction, prospect.id, input.quote_id)
    : input;
  if (terms.used_car_id) {
    await sellUsedCar(transaction, { usedCarId: terms.used_car_id, prospectId: prospect.id });
  }
  await transaction
    .insertInto('sales')
    .values({
      ...terms,
      prospect_id: prospect.id,
      dealer_id: prospect.dealer_id,
      owner_id: prospect.owner_id,
      user_id: prospect.owner_id,
    })
    .execute();
}

/** Voids a locked prospect's sale, if it has one, and returns a used car to stock. */
export async function voidProspectSale(transaction, prospectId) {
  const sale = await transaction
    .updateTable('sales')
    .set({ voided_at: sql`now()` })
    .where('prospect_id', '=', prospectId)
    .where('voided_at', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (sale) await releaseSoldCar(transaction, sale);
}

function assertNoFutureDate({ sold_at: soldAt, registered_at: registeredAt }, timeZone) {
  const currentDate = getCurrentDate(timeZone);
  if (soldAt && getLocalDate(soldAt, timeZone) > currentDate) {
    throw new FieldError({ sold_at: 'after_today' });
  }
  if (registeredAt && registeredAt > currentDate) {
    throw new FieldError({ registered_at: 'after_today' });
  }
}

/** Sets a sale's registration date. A manager may also correct its `amount` and `sold_at`. */
export async function editSale(transaction, user, id, changes) {
  if (changes.amount || changes.sold_at) assertPermission(user, 'manageProspects');
  assertNoFutureDate(changes, user.time_zone);

  // A sale holds no personal data, so it stays editable after its prospect is erased.
  const sale = await getSale(transaction, id);
  if (isEmpty(changes)) return sale;
  await lockProspect(transaction, sale.prospect_id);

  await transaction
    .updateTable('sales')
    .set(changes)
    .where('id', '=', id)
    .where('voided_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new RuleError('sale_voided', `Sale ${id} is voided`));
  // Conversion counts by closed_at and sales count by sold_at, so the two stay equal.
  if (changes.sold_at) {
    await updateProspect(transaction, sale.prospect_id, { closed_at: changes.sold_at });
  }
  return getSale(transaction, id);
}
