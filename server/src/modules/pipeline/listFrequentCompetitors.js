import { sql } from 'kysely';

const MAX_COMPETITOR_COUNT = 6;

/** Lists the competitors that the user's prospects were most often lost to, as `{ name }`. */
export const listFrequentCompetitors = (transaction) =>
  transaction
    .selectFrom('prospects')
    .select(sql`mode() WITHIN GROUP (ORDER BY lost_competitor)`.as('name'))
    .where('status', '=', 'lost')
    .where('duplicate_of_id', 'is', null)
    .where('lost_competitor', 'is not', null)
    .groupBy(sql`lower(lost_competitor)`)
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('name')
    .limit(MAX_COMPETITOR_COUNT)
    .execute();
