import { sendCsv } from '../../http/csv.js';
import { RuleError } from '../../http/errors.js';
import { getCampaign } from './campaignQueries.js';
import { buildStillConsentedCondition, selectMessagesWithProspects } from './messageQueries.js';
import { selectOrganisationRecipients } from './recipientQueries.js';

const PAGE_SIZE = 5000;
const MIN_ADDRESS_KEY = '00000000-0000-0000-0000-000000000000';

const selectDraftAddresses = (transaction, campaign, afterKey) =>
  selectOrganisationRecipients(transaction, campaign).where(
    'prospects.post_address_key',
    '>',
    afterKey,
  );

const selectExportedAddresses = (transaction, campaign, afterKey) =>
  selectMessagesWithProspects(transaction, 'post')
    .select('messages.address_key')
    .where('messages.campaign_id', '=', campaign.id)
    .where(buildStillConsentedCondition('post'))
    .where('messages.address_key', '>', afterKey)
    .orderBy('messages.address_key');

// Each page has its own transaction, so a slow download holds no database connection.
async function* generateAddressRows(request, campaign) {
  const selectAddresses =
    campaign.state === 'draft' ? selectDraftAddresses : selectExportedAddresses;
  let afterKey = MIN_ADDRESS_KEY;

  while (afterKey) {
    const recipients = await request.runUserTransaction((transaction) =>
      selectAddresses(transaction, campaign, afterKey)
        .select(['prospects.name', 'prospects.postal_address'])
        .limit(PAGE_SIZE)
        .execute(),
    );
    yield* recipients.map((recipient) => [recipient.name, recipient.postal_address]);
    afterKey = recipients.length === PAGE_SIZE ? recipients.at(-1).address_key : null;
  }
}

/** Streams the names and addresses of a post campaign's recipients who still consent. */
export async function sendAddressFile(request, reply) {
  const campaign = await request.runUserTransaction((transaction) =>
    getCampaign(transaction, request.params.id),
  );
  if (campaign.channel !== 'post') {
    throw new RuleError(
      'invalid_input',
      `Campaign ${campaign.id} has channel ${campaign.channel}, not post`,
    );
  }
  return sendCsv(reply, {
    title: `${campaign.name} addresses`,
    headings: ['Name', 'Address'],
    rows: generateAddressRows(request, campaign),
  });
}
