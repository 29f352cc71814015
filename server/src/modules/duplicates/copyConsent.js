import { CONSENT_CHANNELS } from '@showlane/domain/prospects/consent';

/**
 * Gives prospect `keptId` each consent of `duplicate` for an address that both have, unless it has
 * since been withdrawn. Campaigns already reach that address, so the kept record must show it.
 */
export async function copyConsent(transaction, duplicate, keptId) {
  const grantedChannels = CONSENT_CHANNELS.filter(({ consentField }) => duplicate[consentField]);

  for (const { channel, consentField } of grantedChannels) {
    const keyColumn = `${channel}_address_key`;
    const consentedKey = transaction
      .selectFrom('contact_addresses')
      .select('address_key')
      .where('channel', '=', channel)
      .where('address_key', '=', duplicate[keyColumn])
      .where('is_consented', '=', true);
    await transaction
      .updateTable('prospects')
      .set({ [consentField]: true })
      .where('id', '=', keptId)
      .where(keyColumn, '=', consentedKey)
      .execute();
  }
}
