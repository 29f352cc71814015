import { RuleError } from '../../http/errors.js';
import { getCampaign } from './campaignQueries.js';
import { buildStillConsentedCondition, selectMessagesWithProspects } from './messageQueries.js';
import { selectOrganisationRecipients } from './recipientQueries.js';

const CURSOR_ROW_COUNT = 2000;

const selectAddressees = (transaction, campaign) =>
  campaign.state === 'draft'
    ? selectOrganisationRecipients(transaction, campaign)
    : selectMessagesWithProspects(transaction, 'post')
        .where('messages.campaign_id', '=', campaign.id)
        .where(buildStillConsentedCondition('post'));

// A cursor parses the result in parts, which lowers the peak memory of a large file.
async function listAddressRows(transaction, campaign) {
  const addressees = selectAddressees(transaction, campaign)
    .select(['prospects.name', 'prospects.postal_address'])
    .stream(CURSOR_ROW_COUNT);
  const rows = [];
  for await (const addressee of addressees) rows.push([addressee.name, addressee.postal_address]);
  return rows;
}

/**
 * Returns, for sendCsv, the recipients of a post campaign who still consent. All rows are read
 * first, so that a slow or abandoned download holds no database connection.
 */
export async function getAddressFile(transaction, campaignId) {
  const campaign = await getCampaign(transaction, campaignId);
  if (campaign.channel !== 'post') {
    throw new RuleError('invalid_input', `Campaign ${campaignId} has channel ${campaign.channel}`);
  }
  return {
    title: `${campaign.name} addresses`,
    headings: ['Name', 'Address'],
    rows: await listAddressRows(transaction, campaign),
  };
}
