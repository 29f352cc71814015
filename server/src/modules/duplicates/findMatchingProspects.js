import { sql } from 'kysely';

const MAX_MATCH_COUNT = 3;

/**
 * Lists the dealer's prospects with this phone or e-mail, open ones first. For a record that the
 * user cannot see, `id`, `name` and `status` are null and only `owner_name` is set.
 */
export const findMatchingProspects = (transaction, { phone, email, prospect_id: excludedId }) =>
  transaction
    .selectFrom(sql`find_matching_prospects(${phone}, ${email}, ${excludedId})`.as('matches'))
    .leftJoin('prospects', 'prospects.id', 'matches.id')
    .leftJoin('users', 'users.id', 'matches.owner_id')
    .select(['prospects.id', 'prospects.name', 'prospects.status', 'users.name as owner_name'])
    .orderBy('matches.is_open', 'desc')
    .orderBy('prospects.created_at', (order) => order.desc().nullsLast())
    .limit(MAX_MATCH_COUNT)
    .execute();
