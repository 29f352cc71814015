import { setTimeout } from 'node:timers/promises';
import countBy from 'lodash/countBy.js';
import { getRow } from './factories.js';

const POLL_INTERVAL_MS = 100;

async function waitUntilFinished(context, campaignId, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  while ((await getRow(context, 'marketing_campaigns', campaignId)).state === 'sending') {
    await setTimeout(POLL_INTERVAL_MS, null, { signal });
  }
}

const listMessages = ({ database }, campaignId) =>
  database
    .selectFrom('messages')
    .innerJoin('prospects', 'prospects.id', 'messages.prospect_id')
    .select(['email', 'state', 'failure_reason'])
    .where('campaign_id', '=', campaignId)
    .execute();

/**
 * Waits for an e-mail campaign to finish, and compares its messages with what the context's SMTP
 * server received. `sentCount` counts the messages that are marked sent and did arrive.
 */
export async function reconcileCampaign(context, campaignId, timeoutMs) {
  await waitUntilFinished(context, campaignId, timeoutMs);
  const messages = await listMessages(context, campaignId);
  const arrivalCounts = countBy(context.smtpServer.messages, ({ to }) => to.value[0].address);
  const countMessages = (isCounted) => messages.filter(isCounted).length;

  return {
    sentCount: countMessages(({ state, email }) => state === 'sent' && arrivalCounts[email] > 0),
    unconfirmedCount: countMessages((message) => message.failure_reason === 'unconfirmed'),
    duplicateCount: countMessages(({ email }) => arrivalCounts[email] > 1),
  };
}
