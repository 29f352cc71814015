import { requestPasswordLink } from '../../server/test/support/accountFactories.js';
import { createUser } from '../../server/test/support/factories.js';
import { choosePassword, sendOutdatedVersion } from '../support/accountSteps.js';
import { test } from '../support/fixtures.js';
import { saveScreenshotWithText } from '../support/screenshotSteps.js';

const SALESPERSON = { email: 'sales@showlane.test' };

test('Settings', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.openMenuItem('Settings');
  await app.saveScreenshot('account-settings');
  await app.pressButton('Edit');
  await app.saveScreenshot('account-profile');
  await app.pressButton('Close');

  await app.pressButton(/^Change password/);
  await app.fillField('Current password', 'incorrect');
  await app.fillField('New password', 'a long enough entry');
  await app.pressButton('Save password');
  await saveScreenshotWithText(
    app,
    'That isn’t your current password.',
    'account-change-password-invalid',
  );
});

test('a forgotten password', async ({ app }) => {
  await app.openApp();
  await app.fillField('E-mail', 'sales@');
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send link');
  await saveScreenshotWithText(app, /^Enter an address/, 'account-forgot-password-invalid');

  await app.fillField('E-mail', SALESPERSON.email);
  await app.setOffline(true);
  await app.pressButton('Send link');
  await saveScreenshotWithText(app, /can’t be reached/, 'account-forgot-password-offline');

  await app.setOffline(false);
  await app.pressButton('Send link');
  await saveScreenshotWithText(app, 'Check your e-mail', 'account-forgot-password-sent');
});

test('a used password link', async ({ app, backend }) => {
  const { email } = await createUser(backend, { role: 'director', name: 'Ciarán Lacey' });
  const linkPath = await requestPasswordLink(backend, email);
  await choosePassword(app, linkPath);
  await app.saveScreenshot('account-link-saved');
  await app.page.goto(backend.url + linkPath);
  await app.saveScreenshot('account-link-expired');
});

test('an outdated app', async ({ app }) => {
  await app.page.route('**/app-version', (route) =>
    route.fulfill({ json: { download_urls: { web: 'https://example.com/showlane' } } }),
  );
  await sendOutdatedVersion(app, '/today');
  await app.openApp();
  await app.submitSignIn(SALESPERSON);
  await saveScreenshotWithText(app, 'Update Showlane', 'account-update-required');
});
