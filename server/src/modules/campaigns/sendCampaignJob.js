import { enqueueJob } from '../../jobs/enqueueJob.js';
import { runExclusively } from '../../jobs/runExclusively.js';
import { getBranding } from '../branding/brandingQueries.js';
import { findPostalSender } from './campaignOptions.js';
import { finishCampaign, selectSendingCampaigns } from './campaignQueries.js';
import { deliverMessage } from './deliverMessage.js';
import {
  claimMessages,
  findNextAttemptTime,
  listMessagesInFlight,
  recordOutcomes,
} from './messageQueries.js';

const TASK_NAME = 'send_campaign';

/** Matches nodemailer's pool size. A crash leaves at most this many messages unconfirmed. */
export const MAX_MESSAGES_IN_FLIGHT = 5;

// A run is short and enqueues the next, so that a shutdown or another campaign never waits long.
const RUN_DURATION_MS = 2000;

const buildJobKey = (campaignId) => `${TASK_NAME}:${campaignId}`;

export const enqueueCampaignJob = (transaction, campaignId) =>
  enqueueJob(transaction, {
    taskName: TASK_NAME,
    payload: { campaignId },
    jobKey: buildJobKey(campaignId),
  });

// Runs are exclusive, so a message in flight at the start of one was left by a run that crashed.
// It may have been accepted, and is therefore not sent again unless a user retries it.
async function failInterruptedMessages(connection, campaignId) {
  const messages = await listMessagesInFlight(connection, campaignId);
  const outcomes = messages.map(({ id }) => ({
    id,
    state: 'failed',
    failure_reason: 'unconfirmed',
  }));
  await recordOutcomes(connection, campaignId, outcomes);
}

async function deliverDueMessages(connection, dependencies, campaign) {
  const content = {
    campaign,
    branding: await getBranding(connection, campaign.org_id),
    postalSender: await findPostalSender(connection, campaign.org_id),
  };
  const deadline = Date.now() + RUN_DURATION_MS;

  while (Date.now() < deadline) {
    const messages = await claimMessages(connection, campaign, MAX_MESSAGES_IN_FLIGHT);
    if (messages.length === 0) return;
    const outcomes = await Promise.all(
      messages.map((message) => deliverMessage(dependencies, content, message)),
    );
    await recordOutcomes(connection, campaign.id, outcomes);
  }
}

/** Returns when the campaign needs its next run, or null if it needs none. */
async function advanceCampaign(connection, dependencies, campaignId) {
  const campaign = await selectSendingCampaigns(connection)
    .where('id', '=', campaignId)
    .executeTakeFirst();
  if (!campaign) return null;

  await failInterruptedMessages(connection, campaignId);
  await deliverDueMessages(connection, dependencies, campaign);

  const nextAttemptTime = await findNextAttemptTime(connection, campaignId);
  if (!nextAttemptTime) await finishCampaign(connection, campaignId);
  return nextAttemptTime;
}

export default {
  taskName: TASK_NAME,
  async runTask(dependencies, { campaignId }, { addJob }) {
    const jobKey = buildJobKey(campaignId);
    const runAt = await runExclusively(dependencies.database, jobKey, (connection) =>
      advanceCampaign(connection, dependencies, campaignId),
    );
    if (runAt) await addJob(TASK_NAME, { campaignId }, { jobKey, runAt });
  },
};
