import { selectSales } from './saleQueries.js';

/** Returns the prospect's one sale that is not voided, or null. */
export async function findProspectSale(transaction, prospectId) {
  const sale = await selectSales(transaction)
    .where('sales.prospect_id', '=', prospectId)
    .where('sales.voided_at', 'is', null)
    .executeTakeFirst();
  return sale ?? null;
}
