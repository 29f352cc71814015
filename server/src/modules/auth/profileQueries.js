import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getBranding } from '../branding/brandingQueries.js';

/** Returns all that the app needs to know about its user: role, organisation, branding, market. */
export async function getProfile(transaction, userId, config) {
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'org_id', 'role', 'name', 'email', 'active'])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('organisations')
          .select(['id', 'name', 'level', 'time_zone'])
          .whereRef('organisations.id', '=', 'users.org_id'),
      ).as('organisation'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  return { ...user, branding: await getBranding(transaction, user.org_id), market: config.market };
}
