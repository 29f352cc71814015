import { readFile } from 'node:fs/promises';
import { SendError } from '../../server/src/senders/SendError.js';
import {
  createCampaign,
  createCampaignManager,
  createRecipient,
  startCampaign,
} from '../../server/test/support/campaignFactories.js';
import { expect, test } from '../support/fixtures.js';

async function openCampaigns(app, manager) {
  await app.signIn(manager);
  await app.openMenuItem('Campaigns');
}

test('acceptance 9: an SMS campaign counts the 2 of 3 prospects who consent', async ({
  app,
  backend,
}) => {
  const manager = await createCampaignManager(backend);
  await createRecipient(manager);
  await createRecipient(manager);
  await createRecipient(manager, { consent_sms: false });
  await openCampaigns(app, manager);

  await app.pressButton('New campaign');
  await app.chooseOption('SMS');

  await expect(app.getText('2 recipients')).toBeVisible();
  await expect(app.getText('1 no consent')).toBeVisible();
});

test('a manager writes, confirms and sends an e-mail campaign', async ({ app, backend }) => {
  const manager = await createCampaignManager(backend);
  await createRecipient(manager, { name: 'Zoë Müller' });
  await openCampaigns(app, manager);

  await app.pressButton('New campaign');
  await app.fillField('Campaign name', 'Open weekend');
  await app.pressButton('Next');
  await app.fillField('Subject', 'You are invited');
  await app.fillField('Text', 'Dear ');
  await app.pressButton('Insert name');
  await app.pressButton('Review');
  await app.pressButton('Send');
  await app.pressButton('Send now');
  await expect(app.getText(/1 to go/)).toBeVisible();
  await backend.runQueuedJobs();

  await expect(app.getText(/1 to go/)).toBeHidden();
  expect(backend.smtpServer.messages.at(-1).text).toMatch(/^Dear Zoë Müller\n/);
});

test('a manager retries the failed messages', async ({ app, backend }) => {
  const manager = await createCampaignManager(backend);
  const { phone } = await createRecipient(manager);
  await startCampaign(manager, { name: 'Open weekend' });
  backend.smsSender.failure = new SendError('rejected', 'No credit');
  await backend.runQueuedJobs();
  backend.smsSender.failure = null;
  await openCampaigns(app, manager);

  await app.pressButton(/Open weekend/);
  await app.pressButton('Retry 1 failed');
  await expect(app.getText(/1 to go/)).toBeVisible();
  await backend.runQueuedJobs();

  expect(backend.smsSender.messages.at(-1).to).toBe(phone);
});

test('a post campaign shares its address file', async ({ app, backend, page }) => {
  const manager = await createCampaignManager(backend);
  await createRecipient(manager, { name: 'Jörg Müller' });
  await createCampaign(manager, { name: 'Open weekend', channel: 'post' });
  await openCampaigns(app, manager);
  await app.pressButton(/Open weekend/);

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFName,Address\r\nJörg Müller,/,
  );
});
