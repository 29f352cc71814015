import { expect, test } from '../support/fixtures.js';

test('sign-in and its errors', async ({ app }) => {
  await app.openApp();
  await expect(app.getControl('button', 'Sign in')).toBeVisible();
  await app.saveScreenshot('sign-in');

  await app.pressButton('Sign in');
  await expect(app.getText('This is needed.')).toBeVisible();
  await app.saveScreenshot('sign-in-invalid');

  await app.submitSignIn({ email: 'maya@example.com', password: 'incorrect' });
  await expect(app.getText(/don’t match/)).toBeVisible();
  await app.saveScreenshot('sign-in-refused');
});

test('More for a manager', async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await app.openTab('More');
  await expect(app.getText('Orla Brennan')).toBeVisible();
  await app.saveScreenshot('more');
});
