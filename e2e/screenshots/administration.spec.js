import { buildEmailAddress } from '../../server/test/support/accountFactories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';

const ADMINISTRATOR = { email: 'admin@showlane.test' };

async function openUser(app, name) {
  await app.openTab('Users');
  await app.fillField('Name, e-mail or dealer', name);
  await app.pressButton(new RegExp(name));
}

async function confirmDeactivation(app) {
  await app.pressButton('Deactivate');
  await expect(app.getText(/signed out at once/)).toBeVisible();
  await app.pressButton('Deactivate');
}

test.beforeEach(({ app }) => app.signIn(ADMINISTRATOR));

test('the user list', async ({ app }) => {
  await saveQueryStates(app, {
    name: 'admin-users',
    requestPath: '/users',
    openScreen: () => app.openTab('Users'),
  });
  await saveScreenshotWithText(app, /^Active \d/, 'admin-users');
  await app.fillField('Name, e-mail or dealer', 'Zebedee');
  await saveScreenshotWithText(app, 'No matches', 'admin-users-no-matches');
});

test('inviting a user', async ({ app }) => {
  await app.openTab('Users');
  await app.pressButton('Invite user');
  await app.pressButton('Send invitation');
  await saveScreenshotWithText(app, 'This is needed.', 'admin-user-form-invalid');

  await app.fillField('Name', 'Caoimhe Ní Mhuircheartaigh-Fitzgerald');
  await app.fillField('E-mail', buildEmailAddress());
  await app.pressButton(/^Works at/);
  await app.saveScreenshot('admin-user-form-organisations');
  await app.chooseOption(/Galway/);
  await app.saveScreenshot('admin-user-form');
  await app.pressButton('Send invitation');
  await saveScreenshotWithText(app, 'Resend invitation', 'admin-user-invited');

  await confirmDeactivation(app);
  await saveScreenshotWithText(app, 'Reactivate', 'admin-user-inactive');
});

test('choosing a successor', async ({ app }) => {
  await saveQueryStates(app, {
    name: 'admin-user',
    requestPath: /\/users\/.+/,
    openScreen: () => openUser(app, 'Maya Doyle'),
  });
  await saveScreenshotWithText(app, 'Open prospects', 'admin-user');
  await app.pressButton('Deactivate');
  await saveScreenshotWithText(app, /^Who takes over/, 'admin-user-successor');
  await app.pressButton('Close');

  await app.pressButton('Edit');
  await app.pressButton(/^Works at/);
  await app.chooseOption(/Airside/);
  await app.pressButton('Save changes');
  await saveScreenshotWithText(app, 'Choose who takes over.', 'admin-user-move');
});

test('the last administrator', async ({ app }) => {
  await openUser(app, 'Amara Nwosu');
  await confirmDeactivation(app);
  await saveScreenshotWithText(app, /needs one administrator/, 'admin-user-last-administrator');
});

test('the network', async ({ app }) => {
  await saveQueryStates(app, {
    name: 'admin-network',
    requestPath: '/organisations',
    openScreen: () => app.openTab('Network'),
  });
  await saveScreenshotWithText(app, 'Aurel Airside', 'admin-network');
  await app.pressButton('Add to the network');
  await app.saveScreenshot('admin-network-add');
  await app.pressButton('Close');
  await app.fillField('Region, dealer or town', 'Atlantis');
  await saveScreenshotWithText(app, 'No matches', 'admin-network-no-matches');
  await app.pressButton('Clear filters');

  await saveQueryStates(app, {
    name: 'admin-dealer',
    requestPath: /\/organisations\/.+/,
    openScreen: () => app.pressButton(/^Aurel Airside/),
  });
  await saveScreenshotWithText(app, 'People', 'admin-dealer');
  await app.pressButton('Edit');
  await saveScreenshotWithText(app, 'Edit dealer', 'admin-dealer-form');
  await app.fillField('Phone', '12');
  await app.pressButton('Save changes');
  await saveScreenshotWithText(app, /^Enter the full number/, 'admin-dealer-form-invalid');
});
