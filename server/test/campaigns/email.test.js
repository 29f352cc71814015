import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MAX_MESSAGES_IN_FLIGHT } from '../../src/modules/campaigns/sendCampaignJob.js';
import {
  createCampaign,
  createCampaignManager,
  createRecipient,
  DEALER_POSTAL_ADDRESS,
  startCampaign,
} from '../support/campaignFactories.js';
import { createApiClient } from '../support/createApiClient.js';
import { getRow } from '../support/factories.js';
import { runInterruptedCampaign } from '../support/runInterruptedCampaign.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const visitor = createApiClient(context.server);

async function sendEmailCampaign({ dealerValues, prospectValues } = {}) {
  const manager = await createCampaignManager(context, dealerValues);
  const prospect = await createRecipient(manager, prospectValues);
  await startCampaign(manager, { channel: 'email' });
  await context.runQueuedJobs();

  const email = context.smtpServer.messages.at(-1);
  const [optOutPath] = email.text.match(/\/u\/\w+/);
  return { manager, prospect, email, optOutPath };
}

const hasEmailConsent = async ({ id }) => (await getRow(context, 'prospects', id)).consent_email;

describe('a campaign e-mail', () => {
  it("has the recipient's name in its subject", async () => {
    const { email } = await sendEmailCampaign({ prospectValues: { name: 'Zoë Müller' } });

    assert.equal(email.subject, 'An invitation for Zoë Müller');
  });

  it("has the message and the sender's postal address in its text part", async () => {
    const { email } = await sendEmailCampaign();

    assert.ok(email.text.startsWith('Hello Priya Raman, join us this weekend.'));
    assert.ok(email.text.includes(DEALER_POSTAL_ADDRESS));
  });

  it("uses the organisation's brand colour", async () => {
    const dealerValues = { branding: { accent_colour: '#1D4ED8' } };

    const { email } = await sendEmailCampaign({ dealerValues });

    assert.match(email.html, /#1D4ED8/);
  });

  it('keeps markup in a name as text', async () => {
    const { email } = await sendEmailCampaign({ prospectValues: { name: '<b>Ann</b>' } });

    assert.match(email.html, /Hello &lt;b&gt;Ann/);
  });

  it('has the RFC 8058 headers', async () => {
    const { email, optOutPath } = await sendEmailCampaign();

    const headerLines = email.headerLines.map(({ line }) => line);
    assert.ok(headerLines.includes(`List-Unsubscribe: <${context.config.publicUrl}${optOutPath}>`));
    assert.ok(headerLines.includes('List-Unsubscribe-Post: List-Unsubscribe=One-Click'));
  });

  it('cannot be sent without a postal address for the sender', async () => {
    const manager = await createCampaignManager(context, { postal_address: null });
    const draft = await createCampaign(manager, { channel: 'email' });

    const { body } = await manager.api.post(`/campaigns/${draft.id}/send`);

    assert.equal(body.code, 'sender_address_missing');
  });
});

describe('the unsubscribe link', () => {
  it('asks for confirmation on GET and changes nothing', async () => {
    const { prospect, optOutPath } = await sendEmailCampaign();

    const { body } = await visitor.get(optOutPath);

    assert.match(body, /<form method="post">/);
    assert.equal(await hasEmailConsent(prospect), true);
  });

  for (const contentType of [
    'application/x-www-form-urlencoded',
    'multipart/form-data; boundary=x',
  ]) {
    it(`withdraws consent on a POST of ${contentType}`, async () => {
      const { prospect, optOutPath } = await sendEmailCampaign();

      await visitor.sendRequest({
        method: 'POST',
        url: optOutPath,
        headers: { 'content-type': contentType },
        body: 'List-Unsubscribe=One-Click',
      });

      assert.equal(await hasEmailConsent(prospect), false);
    });
  }

  it('withdraws consent for the address at every dealer', async () => {
    const { prospect, optOutPath } = await sendEmailCampaign();
    const otherManager = await createCampaignManager(context);
    await createRecipient(otherManager, { email: prospect.email });

    await visitor.post(optOutPath);

    const { body } = await otherManager.api.post('/campaigns/recipient-count', {
      channel: 'email',
    });
    assert.equal(body.recipient_count, 0);
  });

  it('leaves the other channels as they are', async () => {
    const { prospect, optOutPath } = await sendEmailCampaign();

    await visitor.post(optOutPath);

    assert.equal((await getRow(context, 'prospects', prospect.id)).consent_sms, true);
  });

  it('shows a 404 page for an unknown token', async () => {
    const { status, body } = await visitor.get('/u/unknown%00');

    assert.equal(status, 404);
    assert.match(body, /This link does not work/);
  });
});

describe('a restart', () => {
  it('accounts for every message once when the server is killed halfway', async () => {
    const { sentCount, unconfirmedCount, duplicateCount } = await runInterruptedCampaign(context, {
      recipientCount: 100,
      timeoutMs: 120_000,
    });

    assert.equal(sentCount + unconfirmedCount, 100);
    assert.equal(duplicateCount, 0);
    assert.ok(unconfirmedCount <= MAX_MESSAGES_IN_FLIGHT);
  });
});
