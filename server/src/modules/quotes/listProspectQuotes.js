import { selectQuotes } from './quoteQueries.js';

export const listProspectQuotes = (transaction, prospectId) =>
  selectQuotes(transaction)
    .where('quotes.prospect_id', '=', prospectId)
    .orderBy('quotes.created_at', 'desc')
    .orderBy('quotes.number', 'desc')
    .execute();
