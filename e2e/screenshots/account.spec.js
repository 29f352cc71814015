import { requestPasswordLink } from '../../server/test/support/accountFactories.js';
import { createUser } from '../../server/test/support/factories.js';
import { choosePassword, sendOutdatedVersion } from '../support/accountSteps.js';
import { expect, test } from '../support/fixtures.js';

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
  await expect(app.getText('That isn’t your current password.')).toBeVisible();
  await app.saveScreenshot('account-change-password');
});

test('a forgotten password', async ({ app }) => {
  await app.openApp();
  await app.fillField('E-mail', SALESPERSON.email);
  await app.pressButton('Forgot your password?');
  await app.saveScreenshot('account-forgot-password');
  await app.pressButton('Send link');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await app.saveScreenshot('account-forgot-password-sent');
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
  await app.signIn(SALESPERSON);
  await sendOutdatedVersion(app);
  await app.returnToForeground();
  await expect(app.getText('Time to update')).toBeVisible();
  await app.saveScreenshot('account-update-required');
});
