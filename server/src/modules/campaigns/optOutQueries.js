export const findMessageByToken = (database, token) =>
  database
    .selectFrom('messages')
    .innerJoin('marketing_campaigns', 'marketing_campaigns.id', 'messages.campaign_id')
    .select(['messages.channel', 'address_key', 'org_id'])
    .where('opt_out_token', '=', token)
    .executeTakeFirst();

/**
 * Clears the consent of every prospect, at any dealer, who has the address that a message went to.
 * Triggers record the change and apply it to contact_addresses.
 */
export const withdrawAddressConsent = (database, { channel, address_key: addressKey }) =>
  database
    .updateTable('prospects')
    .set(`consent_${channel}`, false)
    .where(`consent_${channel}`, '=', true)
    .where(`${channel}_address_key`, '=', addressKey)
    .execute();
