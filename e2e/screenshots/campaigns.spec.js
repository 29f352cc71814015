import { startCampaign } from '../../server/test/support/campaignFactories.js';
import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';

const MANAGER = { email: 'manager@showlane.test' };

async function openCampaigns(app, user) {
  await app.signIn(user);
  await app.openMenuItem('Campaigns');
}

test('the list and each kind of detail', async ({ app }) => {
  await openCampaigns(app, MANAGER);
  await app.saveScreenshot('campaigns-list');

  await app.pressButton(/Terra test-drive weekend/);
  await app.saveScreenshot('campaigns-detail-sent');
  await app.pressButton('Back');

  await app.pressButton(/Owners’ evening/);
  await app.saveScreenshot('campaigns-detail-post');
  await app.pressButton('Back');

  await app.pressButton(/Late opening/);
  await expect(app.getText(/left out$/)).toBeVisible();
  await app.saveScreenshot('campaigns-detail-draft');
  await app.pressButton('Send');
  await app.saveScreenshot('campaigns-confirm');
  await app.pressButton('Send now');
  await expect(app.getText(/to go/)).toBeVisible();
  await app.saveScreenshot('campaigns-detail-sending');
});

test('the builder', async ({ app }) => {
  await openCampaigns(app, { email: 'director@showlane.test' });
  await app.pressButton('New campaign');
  await app.fillField('Campaign name', 'Spring open weekend');
  await app.getControl('checkbox', 'Lost').click();
  await expect(app.getText(/left out$/)).toBeVisible();
  await app.saveScreenshot('campaigns-form-audience');

  await app.pressButton('Next');
  await app.pressButton('Review');
  await expect(app.getText('This is needed.')).toBeVisible();
  await app.saveScreenshot('campaigns-form-invalid');

  await app.fillField('Subject', 'An invitation for {name}');
  await app.fillField(
    'Text',
    'Hello {name}, we’re open all weekend, with the whole range ready to drive.',
  );
  await app.saveScreenshot('campaigns-form-email');

  await app.openTab('Audience');
  await app.chooseOption('SMS');
  await app.pressButton('Next');
  await expect(app.getText(/curly apostrophe/)).toBeVisible();
  await app.saveScreenshot('campaigns-form-sms');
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

test('the list when empty, loading, failed and offline', async ({ app, page }) => {
  await page.route('**/campaigns', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], next_cursor: null } }),
  );
  await openCampaigns(app, MANAGER);
  await expect(app.getText('No campaigns yet')).toBeVisible();
  await app.saveScreenshot('campaigns-list-empty');

  await app.stallRequests('/campaigns?state=draft');
  await app.chooseOption('Draft');
  await app.saveScreenshot('campaigns-list-loading', { isLoading: true });

  await app.failRequests('/campaigns?state=sent');
  await app.chooseOption('Sent');
  await expect(app.getText('Couldn’t load this')).toBeVisible();
  await app.saveScreenshot('campaigns-list-error');

  await app.setOffline(true);
  await app.chooseOption('Sending');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.saveScreenshot('campaigns-list-offline');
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
