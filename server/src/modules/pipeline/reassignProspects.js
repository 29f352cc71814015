import { assertActiveTeamMember } from '../team/teamQueries.js';
import { lockWritableProspects } from './lockWritableProspects.js';

/**
 * Gives all of `prospect_ids` to `owner_id`, or none of them. Foreign keys and triggers move their
 * open activities and bookings. Returns how many prospects changed owner.
 */
export async function reassignProspects(
  transaction,
  manager,
  { prospect_ids: prospectIds, owner_id: ownerId },
) {
  await assertActiveTeamMember(transaction, { dealerId: manager.org_id, userId: ownerId });
  await lockWritableProspects(transaction, prospectIds);

  const { numUpdatedRows } = await transaction
    .updateTable('prospects')
    .set({ owner_id: ownerId })
    .where('id', 'in', prospectIds)
    .where('owner_id', '<>', ownerId)
    .executeTakeFirstOrThrow();
  return { reassigned_count: Number(numUpdatedRows) };
}
