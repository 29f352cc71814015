import { jsonArrayFrom } from 'kysely/helpers/postgres';

/**
 * Runs several select queries in one round trip, and returns each one's rows under its name.
 * The rows travel as JSON, so a query must cast any amount of money to text.
 */
export const fetchLists = (transaction, queriesByName) =>
  transaction
    .selectNoFrom(
      Object.entries(queriesByName).map(([name, query]) => jsonArrayFrom(query).as(name)),
    )
    .executeTakeFirstOrThrow();
