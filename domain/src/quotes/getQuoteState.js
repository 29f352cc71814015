/** Returns "accepted", "superseded", "expired" or "valid" on `date`. `valid_until` is inclusive. */
export function getQuoteState(quote, date) {
  if (quote.is_accepted) return 'accepted';
  if (quote.superseded_by_id) return 'superseded';
  return date > quote.valid_until ? 'expired' : 'valid';
}
