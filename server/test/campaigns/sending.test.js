import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { RETRY_DELAYS_SECONDS } from '../../src/modules/campaigns/deliverMessage.js';
import sendCampaignJob from '../../src/modules/campaigns/sendCampaignJob.js';
import { SendError } from '../../src/senders/SendError.js';
import {
  createCampaign,
  createCampaignManager,
  createRecipient,
  generateMobileNumber,
  startCampaign,
} from '../support/campaignFactories.js';
import { updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const { database, smsSender } = context;

afterEach(() => {
  smsSender.messages = [];
  smsSender.failure = null;
});

/** Starts an SMS campaign with `recipientCount` recipients. Its job has not run yet. */
async function setUpCampaign(recipientCount = 1) {
  const manager = await createCampaignManager(context);
  const [prospect] = await Promise.all(
    Array.from({ length: recipientCount }, () => createRecipient(manager)),
  );
  const { id } = await startCampaign(manager);
  const getCampaign = async () => (await manager.api.get(`/campaigns/${id}`)).body;
  return { id, manager, prospect, getCampaign };
}

const updateMessages = (campaignId, values) =>
  database.updateTable('messages').set(values).where('campaign_id', '=', campaignId).execute();

async function runNextAttempt(campaignId) {
  await updateMessages(campaignId, { next_attempt_at: new Date(0) });
  await enqueueJob(database, { taskName: 'resume_campaigns' });
  await context.runQueuedJobs();
}

const runSendTask = (campaignId, dependencies = {}) =>
  sendCampaignJob.runTask(
    { ...context, logger: context.server.log, ...dependencies },
    { campaignId },
    { addJob: async () => {} },
  );

describe('sending a campaign', () => {
  it("sends an SMS with the recipient's name and an opt-out link", async () => {
    const { prospect } = await setUpCampaign();

    await context.runQueuedJobs();

    const [{ to, body }] = smsSender.messages;
    assert.equal(to, prospect.phone);
    assert.match(body, /^Hello Priya Raman, join us this weekend\.\nOpt out: http.+\/u\/\w{12}$/);
  });

  it('finishes with every recipient counted as sent', async () => {
    const { getCampaign } = await setUpCampaign(7);

    await context.runQueuedJobs();

    const campaign = await getCampaign();
    assert.deepEqual(
      [campaign.state, campaign.recipient_count, campaign.sent_count],
      ['sent', 7, 7],
    );
  });

  it("stores the provider's id on the message", async () => {
    const { id } = await setUpCampaign();

    await context.runQueuedJobs();

    const messages = await database
      .selectFrom('messages')
      .select(['state', 'provider_id'])
      .where('campaign_id', '=', id)
      .execute();
    assert.deepEqual(messages, [{ state: 'sent', provider_id: 'fake-sms-1' }]);
  });

  it('sends once after two simultaneous send requests', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    const sendUrl = `/campaigns/${(await createCampaign(manager)).id}/send`;

    await Promise.all([manager.api.post(sendUrl), manager.api.post(sendUrl)]);
    await context.runQueuedJobs();

    assert.equal(smsSender.messages.length, 1);
  });

  it('sends once when two servers run the job at the same time', async () => {
    const { id } = await setUpCampaign(12);

    await Promise.all([runSendTask(id), runSendTask(id)]);
    await context.runQueuedJobs();

    assert.equal(smsSender.messages.length, 12);
  });
});

describe('the check before each message', () => {
  for (const [description, changes] of Object.entries({
    'withdrew consent': { consent_sms: false },
    'requested deletion': { deletion_requested_at: new Date() },
    'changed phone number': { phone: generateMobileNumber() },
  })) {
    it(`skips a recipient who ${description} after the campaign started`, async () => {
      const { prospect, getCampaign } = await setUpCampaign();

      await updateRow(context, 'prospects', prospect.id, changes);
      await context.runQueuedJobs();

      assert.deepEqual(smsSender.messages, []);
      assert.equal((await getCampaign()).skipped_count, 1);
    });
  }
});

describe('failures', () => {
  it('records a permanent failure without retrying', async () => {
    const { getCampaign } = await setUpCampaign();
    smsSender.failure = new SendError('rejected', 'Unknown number');

    await context.runQueuedJobs();

    const { state, failed_messages: failedMessages } = await getCampaign();
    assert.deepEqual([state, failedMessages[0].failure_reason], ['failed', 'rejected']);
  });

  it('retries after a temporary failure', async () => {
    const { id, getCampaign } = await setUpCampaign();
    smsSender.failure = new SendError('unavailable', 'Gateway down');
    await context.runQueuedJobs();

    smsSender.failure = null;
    await runNextAttempt(id);

    assert.equal((await getCampaign()).sent_count, 1);
  });

  it('records a temporary failure that outlasts every retry', async () => {
    const { id, getCampaign } = await setUpCampaign();
    smsSender.failure = new SendError('unavailable', 'Gateway down');

    for (let attempt = 0; attempt <= RETRY_DELAYS_SECONDS.length; attempt += 1) {
      await runNextAttempt(id);
    }

    assert.equal((await getCampaign()).failed_messages[0].failure_reason, 'unavailable');
  });

  it('records a message in flight at a crash as unconfirmed, and does not resend it', async () => {
    const { id, getCampaign } = await setUpCampaign();
    await updateMessages(id, { state: 'sending' });

    await context.runQueuedJobs();

    assert.deepEqual(smsSender.messages, []);
    assert.equal((await getCampaign()).unconfirmed_count, 1);
  });

  it('sends only the failed messages when the user retries', async (test) => {
    const { id, manager, getCampaign } = await setUpCampaign(3);
    test.mock.method(smsSender, 'send', () => Promise.reject(new SendError('rejected')), {
      times: 1,
    });
    await context.runQueuedJobs();

    await manager.api.post(`/campaigns/${id}/retry`);
    await context.runQueuedJobs();

    const campaign = await getCampaign();
    assert.equal(smsSender.messages.length, 3);
    assert.deepEqual([campaign.sent_count, campaign.failed_count], [3, 0]);
  });

  it('marks nothing sent on a server that has lost its gateway configuration', async () => {
    const { id, getCampaign } = await setUpCampaign();

    await runSendTask(id, { smsSender: null });

    const campaign = await getCampaign();
    assert.deepEqual([campaign.state, campaign.sent_count], ['sending', 0]);
  });
});
