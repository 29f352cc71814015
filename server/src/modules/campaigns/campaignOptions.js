import { CAMPAIGN_CHANNELS } from '@showlane/domain/campaigns/campaignSchemas';
import { sql } from 'kysely';
import { buildSampleOptOutUrl } from './optOutUrl.js';

/**
 * Returns the `{ name, postal_address }` at the foot of an organisation's e-mails: its own, or
 * that of the nearest organisation above it that has an address. Returns null if none has.
 */
export async function findPostalSender(transaction, orgId) {
  const { rows } = await sql`
    SELECT name, postal_address
    FROM list_organisation_ancestors(${orgId})
    JOIN organisations USING (id)
    WHERE postal_address IS NOT NULL
    ORDER BY distance
  `.execute(transaction);
  return rows[0] ?? null;
}

/** Returns the error code that says why `channel` cannot be sent, or null if it can. */
export function findChannelError(channel, { emailSender, smsSender }, postalSender) {
  if (channel === 'sms' && !smsSender) return 'sms_not_configured';
  if (channel === 'email' && !emailSender) return 'email_not_configured';
  if (channel === 'email' && !postalSender) return 'sender_address_missing';
  return null;
}

const listRegionsBelow = (transaction, orgId) =>
  transaction
    .selectFrom('organisations')
    .select(['id', 'name'])
    .where('parent_id', '=', orgId)
    .where('level', '=', 'region')
    .orderBy('name')
    .execute();

/** Returns what the campaign builder needs besides the catalogue. */
export async function getCampaignOptions(transaction, user, dependencies) {
  const postalSender = await findPostalSender(transaction, user.org_id);
  return {
    channel_errors: Object.fromEntries(
      CAMPAIGN_CHANNELS.map((channel) => [
        channel,
        findChannelError(channel, dependencies, postalSender),
      ]),
    ),
    regions: await listRegionsBelow(transaction, user.org_id),
    postal_sender: postalSender,
    sample_opt_out_url: buildSampleOptOutUrl(dependencies.config),
  };
}
