/**
 * Selects, as `other`, the records that the enclosing query's `prospects` row may duplicate: same
 * dealer, same phone or e-mail, and open at the same time. A returning buyer's old record was
 * closed before the new one began, so it does not match.
 */
export const selectPossibleDuplicates = ({ selectFrom }) =>
  selectFrom('prospects as other')
    .where('prospects.closed_at', 'is', null)
    .whereRef('other.id', '<>', 'prospects.id')
    .whereRef('other.dealer_id', '=', 'prospects.dealer_id')
    .where('other.duplicate_of_id', 'is', null)
    .where(({ eb, ref }) =>
      eb('other.phone', '=', ref('prospects.phone')).or('other.email', '=', ref('prospects.email')),
    )
    .where(({ eb, ref }) =>
      eb('other.closed_at', 'is', null).or('other.closed_at', '>', ref('prospects.created_at')),
    );
