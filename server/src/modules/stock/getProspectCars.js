import { TRADE_IN_OFFER_COLUMN, USED_CAR_COLUMNS } from './usedCarQueries.js';

/** Returns the cars of a prospect that the caller can see. No role receives an appraisal here. */
export async function getProspectCars(transaction, prospectId) {
  const query = transaction.selectFrom('used_cars').select(USED_CAR_COLUMNS).orderBy('arrived_at');
  return {
    trade_ins: await query
      .select(TRADE_IN_OFFER_COLUMN)
      .where('trade_in_prospect_id', '=', prospectId)
      .execute(),
    // A reserved car's trade_in_offer belongs to its previous owner's deal.
    reserved_cars: await query.where('reserved_prospect_id', '=', prospectId).execute(),
  };
}
