import { buildEmailAddress } from '../../server/test/support/accountFactories.js';
import { insertRow } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';

const ADMINISTRATOR = { email: 'admin@showlane.test' };

const IMPORT_ERRORS = [
  { file: 'models.csv', row: 4, column: 'base_price', code: 'formula_error', value: '#REF!' },
  { file: 'options.csv', row: 31, column: 'model_code', code: 'unknown_model', value: 'TERA' },
  { file: 'options.csv', row: 58, column: 'kind', code: 'invalid_choice', value: 'paint' },
];

async function openUser(app, name) {
  await app.openTab('Users');
  await app.fillField('Name, e-mail or dealer', name);
  await app.pressButton(new RegExp(name));
}

test('Today and reference data', async ({ app, backend }) => {
  await insertRow(backend, 'reference_imports', {
    source: 'nightly',
    state: 'failed',
    errors: JSON.stringify(IMPORT_ERRORS),
    error_count: IMPORT_ERRORS.length,
    finished_at: new Date(),
  });
  await app.signIn(ADMINISTRATOR);
  await app.saveScreenshot('admin-today-failed-import');
  await app.pressButton(/nothing was changed/);
  await expect(app.getText('What to fix')).toBeVisible();
  await app.saveScreenshot('admin-import-failed');

  await app.pressButton('Back');
  await app.pressButton(/^Models/);
  await expect(app.getText('Sales campaigns')).toBeVisible();
  await app.saveScreenshot('admin-catalogue');
  await app.pressButton(/^Terra/);
  await app.saveScreenshot('admin-catalogue-model');
  await app.pressButton('Close');
  await app.pressButton('See all');
  await app.saveScreenshot('admin-catalogue-fleet-customers');
  await app.pressButton('Close');

  await app.pressButton('Run now');
  await expect(app.getText('Running')).toBeVisible();
  await app.saveScreenshot('admin-imports-running');
  await backend.runQueuedJobs();
  await app.pressButton(/Imported.*Run by Amara/);
  await expect(app.getText('Files')).toBeVisible();
  await app.saveScreenshot('admin-import-succeeded');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getText('Last import')).toBeVisible();
  await expect(app.getText('Imported')).toBeVisible();
  await app.saveScreenshot('admin-today');
});

test('inviting a user', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await app.openTab('Users');
  await app.saveScreenshot('admin-users');
  await app.pressButton('Invite user');
  await app.pressButton('Send invitation');
  await app.saveScreenshot('admin-user-form-invalid');

  await app.fillField('Name', 'Caoimhe Ní Mhuircheartaigh-Fitzgerald');
  await app.fillField('E-mail', buildEmailAddress());
  await app.pressButton(/^Works at/);
  await app.saveScreenshot('admin-user-form-organisations');
  await app.chooseOption(/Northgate/);
  await app.saveScreenshot('admin-user-form');
  await app.pressButton('Send invitation');
  await expect(app.getControl('button', 'Resend invitation')).toBeVisible();
  await app.saveScreenshot('admin-user-invited');

  await app.pressButton('Deactivate');
  await expect(app.getText(/signed out at once/)).toBeVisible();
  await app.pressButton('Deactivate');
  await expect(app.getControl('button', 'Reactivate')).toBeVisible();
  await app.saveScreenshot('admin-user-inactive');
});

test('choosing a successor', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await openUser(app, 'Maya Doyle');
  await expect(app.getText('Open prospects')).toBeVisible();
  await app.saveScreenshot('admin-user');
  await app.pressButton('Deactivate');
  await app.chooseOption(/Conor Walsh/);
  await app.saveScreenshot('admin-user-successor');
});

test('moving a salesperson to another dealer', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await openUser(app, 'Maya Doyle');
  await app.pressButton('Edit');
  await app.pressButton(/^Works at/);
  await app.chooseOption(/Airside/);
  await app.pressButton('Save changes');
  await expect(app.getText('Choose who takes over.')).toBeVisible();
  await app.saveScreenshot('admin-user-move');
});

test('the last administrator', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await openUser(app, 'Amara Nwosu');
  await app.pressButton('Deactivate');
  await expect(app.getText(/signed out at once/)).toBeVisible();
  await app.pressButton('Deactivate');
  await expect(app.getControl('alert')).toBeVisible();
  await app.saveScreenshot('admin-user-last-administrator');
});

test('the user list with no matches, loading, failed and offline', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await app.openTab('Users');
  await app.fillField('Name, e-mail or dealer', 'Zebedee');
  await expect(app.getText('No matches')).toBeVisible();
  await app.saveScreenshot('admin-users-no-matches');

  await app.stallRequests('/users');
  await app.openApp();
  await app.openTab('Users');
  await app.saveScreenshot('admin-users-loading', { isLoading: true });

  await app.failRequests('/users');
  await app.fillField('Name, e-mail or dealer', 'Maya');
  await expect(app.getText('Couldn’t load this')).toBeVisible();
  await app.saveScreenshot('admin-users-error');

  await app.setOffline(true);
  await app.fillField('Name, e-mail or dealer', 'Orla');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.saveScreenshot('admin-users-offline');
});

test('the network', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await app.openTab('Network');
  await app.saveScreenshot('admin-network');
  await app.pressButton('Add to the network');
  await app.saveScreenshot('admin-network-add');
  await app.pressButton(/^Add region/);
  await app.fillField('Name', 'Midlands');
  await app.pressButton('Save region');
  await expect(app.getText('No dealers in this region yet.')).toBeVisible();
  await app.saveScreenshot('admin-network-new-region');

  await app.openApp();
  await app.openTab('Network');
  await app.pressButton(/^Aurel Northgate/);
  await expect(app.getText('People')).toBeVisible();
  await app.saveScreenshot('admin-network-dealer');
  await app.pressButton('Edit');
  await expect(app.getField('Address')).toBeVisible();
  await app.saveScreenshot('admin-network-dealer-form');
});
