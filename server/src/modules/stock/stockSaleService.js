// What a prospect's deal does to stock. Each caller has already locked the prospect.
import { sql } from 'kysely';
import { ConflictError, RuleError } from '../../http/errors.js';
import { lockUsedCar, releaseUsedCars, updateUsedCars } from './usedCarQueries.js';

/**
 * Locks and returns a car that is in stock or reserved for `prospectId`, without its appraisal.
 * Answers 409 if it is sold or reserved for someone else, and 422 if it is not in stock yet.
 */
export async function getQuotableUsedCar(transaction, { usedCarId, prospectId }) {
  const car = await lockUsedCar(transaction, usedCarId);
  if (car.status === 'appraised') {
    throw new RuleError('car_not_in_stock', `Used car ${usedCarId} has status appraised`);
  }
  if (car.status === 'sold') {
    throw new ConflictError('car_sold', `Used car ${usedCarId} has status sold`);
  }
  if (car.status === 'reserved' && car.reserved_prospect_id !== prospectId) {
    throw new ConflictError('car_reserved', `Used car ${usedCarId} has another reservation`);
  }
  return car;
}

/** Marks a car sold to `prospectId`, or fails as getQuotableUsedCar does. */
export async function sellUsedCar(transaction, { usedCarId, prospectId }) {
  await getQuotableUsedCar(transaction, { usedCarId, prospectId });
  await updateUsedCars(
    transaction,
    { id: usedCarId },
    { status: 'sold', reserved_prospect_id: null, buyer_prospect_id: prospectId },
  );
}

/** Returns the car of a voided `sale` to stock, unless it has been restocked since that sale. */
export async function releaseSoldCar(transaction, sale) {
  if (!sale.used_car_id) return;
  const conditions = { id: sale.used_car_id, buyer_prospect_id: sale.prospect_id };
  // A sold car's asking price may have been cleared, and a car in stock requires one.
  await releaseUsedCars(transaction, conditions, { asking: sql`coalesce(asking, ${sale.amount})` });
}

/** Returns the cars reserved for `prospectId` to stock, and resolves to their count. */
export const releaseReservedCars = (transaction, prospectId) =>
  releaseUsedCars(transaction, { reserved_prospect_id: prospectId });

/** Moves a duplicate prospect's trade-ins and reservations to the prospect that is kept. */
export async function moveProspectCars(transaction, { fromProspectId, toProspectId }) {
  for (const column of ['trade_in_prospect_id', 'reserved_prospect_id']) {
    await updateUsedCars(transaction, { [column]: fromProspectId }, { [column]: toProspectId });
  }
}
