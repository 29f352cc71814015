import { hasPermission } from '@showlane/domain/accounts/permissions';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectMatchSummary } from './selectMatchSummary.js';
import { selectPossibleDuplicates } from './selectPossibleDuplicates.js';

const MAX_DUPLICATE_COUNT = 10;

/** Lists the records that `prospect` may duplicate, oldest first. Only a manager is told. */
export async function listPossibleDuplicates(transaction, user, prospect) {
  if (!hasPermission(user, 'manageProspects')) return [];

  const { duplicates } = await transaction
    .selectFrom('prospects')
    .select((builder) =>
      jsonArrayFrom(
        selectPossibleDuplicates(builder)
          .select(selectMatchSummary)
          .orderBy('other.created_at')
          .limit(MAX_DUPLICATE_COUNT),
      ).as('duplicates'),
    )
    .where('prospects.id', '=', prospect.id)
    .executeTakeFirstOrThrow();
  return duplicates;
}
