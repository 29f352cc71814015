import { startCampaign } from '../../server/test/support/campaignFactories.js';
import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';

const MANAGER = { email: 'manager@showlane.test' };

async function openCampaigns(app, user) {
  await app.signIn(user);
  await app.openMenuItem('Campaigns');
}

test('the list and each kind of detail', async ({ app }) => {
  await app.signIn(MANAGER);
  await saveQueryStates(app, {
    name: 'campaigns-list',
    requestPath: '/campaigns',
    openScreen: () => app.openMenuItem('Campaigns'),
  });
  await saveScreenshotWithText(app, 'Terra test-drive weekend', 'campaigns-list');
  await app.chooseOption('Failed');
  await saveScreenshotWithText(app, 'No campaign has failed', 'campaigns-list-no-matches');
  await app.pressButton('Clear filters');

  await saveQueryStates(app, {
    name: 'campaigns-detail',
    requestPath: /\/campaigns\/.+/,
    openScreen: () => app.pressButton(/Terra test-drive weekend/),
  });
  await saveScreenshotWithText(app, 'Failed messages', 'campaigns-detail-sent');
  await app.pressButton('Back');

  await app.pressButton(/Owners’ evening/);
  await saveScreenshotWithText(app, 'Address file', 'campaigns-detail-post');
  await app.pressButton('Back');

  await app.pressButton(/Late opening/);
  await saveScreenshotWithText(app, /left out$/, 'campaigns-detail-draft');
  await app.pressButton('Send');
  await app.saveScreenshot('campaigns-confirm');
  await app.pressButton('Send now');
  await saveScreenshotWithText(app, /to go/, 'campaigns-detail-sending');
});

test('the builder', async ({ app }) => {
  await openCampaigns(app, { email: 'director@showlane.test' });
  await saveQueryStates(app, {
    name: 'campaigns-form-count',
    requestPath: '/campaigns/recipient-count',
    openScreen: () => app.pressButton('New campaign'),
  });
  await app.fillField('Campaign name', 'Spring open weekend');
  await app.getControl('checkbox', 'Lost').click();
  await saveScreenshotWithText(app, /left out$/, 'campaigns-form-audience');

  await app.pressButton('Next');
  await app.pressButton('Review');
  await saveScreenshotWithText(app, 'This is needed.', 'campaigns-form-invalid');

  await app.fillField('Subject', 'An invitation for {name}');
  await app.fillField(
    'Text',
    'Hello {name}, we’re open all weekend, with the whole range ready to drive.',
  );
  await app.saveScreenshot('campaigns-form-email');

  await app.openTab('Audience');
  await app.chooseOption('SMS');
  await app.pressButton('Next');
  await saveScreenshotWithText(app, /curly apostrophe/, 'campaigns-form-sms');
  await app.fillField('Text', 'We’re open all weekend. '.repeat(12));
  await app.pressButton('Review');
  await saveScreenshotWithText(app, /Shorten it/, 'campaigns-form-sms-too-long');
});

test('a channel that is not configured', async ({ app, page }) => {
  await page.route('**/campaigns/options', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), channel_errors: { email: 'email_not_configured' } };
    await route.fulfill({ response, json });
  });
  await openCampaigns(app, MANAGER);
  await app.pressButton('New campaign');
  await expect(app.getText(/left out$/)).toBeVisible();
  await app.saveScreenshot('campaigns-form-unconfigured');
});

test("a customer's e-mail and unsubscribe pages", async ({ app, backend, page }) => {
  const director = await createUser(backend, { role: 'director', name: 'Niamh Foley' });
  await startCampaign(director, { channel: 'email', segment: { statuses: ['quoted'] } });
  await backend.runQueuedJobs();
  const { html } = backend.smtpServer.messages.at(-1);

  await page.setContent(html.replaceAll(backend.config.publicUrl, backend.url));
  await app.saveScreenshot('campaigns-email');

  await app.getControl('link', 'Unsubscribe').click();
  await expect(app.getControl('heading', 'Unsubscribe?')).toBeVisible();
  await app.saveScreenshot('campaigns-unsubscribe');

  await app.pressButton('Unsubscribe');
  await expect(app.getControl('heading', 'You are unsubscribed')).toBeVisible();
  await app.saveScreenshot('campaigns-unsubscribed');
});
