import omit from 'lodash/omit.js';
import { TRADE_IN_OFFER_COLUMN, USED_CAR_COLUMNS } from './usedCarQueries.js';

const LINK_COLUMNS = ['trade_in_prospect_id', 'reserved_prospect_id'];

export const selectLinkedCars = (transaction, prospectId) =>
  transaction
    .selectFrom('used_cars')
    .where(({ eb, or }) => or(LINK_COLUMNS.map((column) => eb(column, '=', prospectId))));

/** Returns the cars of a prospect that the caller can see. No role receives an appraisal here. */
export async function getProspectCars(transaction, prospectId) {
  const cars = await selectLinkedCars(transaction, prospectId)
    .select([...USED_CAR_COLUMNS, ...LINK_COLUMNS, TRADE_IN_OFFER_COLUMN])
    .orderBy('arrived_at')
    .execute();

  // A car's other link may name a colleague's prospect.
  const listLinkedCars = (column) =>
    cars.filter((car) => car[column] === prospectId).map((car) => omit(car, LINK_COLUMNS));

  return {
    trade_ins: listLinkedCars('trade_in_prospect_id'),
    // A reserved car's trade_in_offer belongs to its previous owner's deal.
    reserved_cars: listLinkedCars('reserved_prospect_id').map((car) => omit(car, 'trade_in_offer')),
  };
}
