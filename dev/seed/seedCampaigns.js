import { insertCampaign, updateCampaign } from '@showlane/server/modules/campaigns/campaignQueries';
import { selectOrganisationRecipients } from '@showlane/server/modules/campaigns/recipientQueries';
import { CAMPAIGN_SAMPLES } from './campaignSamples.js';
import { insertRows } from './insertRows.js';

function getMessageOutcome(channel, isFailed) {
  if (channel === 'post') return { state: 'exported' };
  return isFailed ? { state: 'failed', failure_reason: 'rejected' } : { state: 'sent' };
}

async function seedMessages(transaction, campaign, failedCount) {
  const { id, channel, created_at: sentAt } = campaign;
  const recipients = await selectOrganisationRecipients(transaction, campaign)
    .where('prospects.created_at', '<', sentAt)
    .execute();
  const messages = recipients.map((recipient, index) => ({
    ...recipient,
    ...getMessageOutcome(channel, index < failedCount),
    campaign_id: id,
    channel,
  }));
  const countMessages = (state) => messages.filter((message) => message.state === state).length;

  await insertRows(transaction, 'messages', messages);
  await updateCampaign(transaction, id, {
    state: 'sent',
    sent_at: sentAt,
    recipient_count: messages.length,
    sent_count: countMessages('sent'),
    failed_count: countMessages('failed'),
  });
}

export async function seedCampaigns({ transaction, clock, users }) {
  const allModels = await transaction.selectFrom('models').select(['id', 'name']).execute();

  for (const sample of CAMPAIGN_SAMPLES) {
    const { authorEmail, day, isDraft, modelNames = [], failedCount = 0, ...columns } = sample;
    const author = users.find(({ email }) => email === authorEmail);
    const models = allModels.filter(({ name }) => modelNames.includes(name));
    const values = {
      ...columns,
      segment: { ...columns.segment, model_ids: models.map(({ id }) => id) },
      org_id: author.org_id,
      created_by: author.id,
      created_at: clock.pickBusinessInstant(day),
    };

    const id = await insertCampaign(transaction, values);
    if (!isDraft) await seedMessages(transaction, { ...values, id }, failedCount);
  }
}
