import { addDays } from 'date-fns';
import { generateMobileNumber } from '../../server/test/support/campaignFactories.js';
import { createProspect } from '../../server/test/support/factories.js';
import { insertActivity } from '../../server/test/support/pipelineFactories.js';
import { expect, test } from '../support/fixtures.js';
import { signInSeededUser } from '../support/signInSeededUser.js';

// A test that closes a prospect creates it, so that the seeded ones stay as other screens show them.
async function createFollowedUpProspect(backend, name) {
  const salesperson = await signInSeededUser(backend, 'sales2@showlane.test');
  const prospect = await createProspect(salesperson, { name, phone: generateMobileNumber() });
  await insertActivity(backend, prospect, { due_at: addDays(new Date(), 2) });
  return { salesperson, prospect };
}

test('Mark won from a quote or a used car', async ({ app }) => {
  await app.signIn({ email: 'sales@showlane.test' });
  await app.openProspect('Priya Raman');
  await app.saveScreenshot('pipeline-open-prospect');

  await app.pressButton('Mark won');
  await expect(app.getText('Which quote did they accept?')).toBeVisible();
  await app.saveScreenshot('pipeline-won-quote');

  await app.openTab('Used car');
  await app.pressButton('Record sale');
  await expect(app.getText('Choose the car they bought.')).toBeVisible();
  await app.saveScreenshot('pipeline-won-invalid');

  await app.pressButton(/^Which car did they buy/);
  await expect(app.getField('Make, model or VIN')).toBeVisible();
  await app.saveScreenshot('pipeline-won-used-car');
});

test('Mark won from a model, and the sale', async ({ app, backend }) => {
  const { salesperson } = await createFollowedUpProspect(backend, 'Fionnuala Ashworth');
  await app.signIn(salesperson);
  await app.openProspect('Fionnuala Ashworth');
  await app.pressButton('Mark won');
  await app.chooseOption('Corso');
  await app.saveScreenshot('pipeline-won-model');

  await app.pressButton('Record sale');
  await expect(app.getText('Cancelled 1 follow-up.')).toBeVisible();
  await app.saveScreenshot('pipeline-won-handover');

  await app.pressButton('Not now');
  await app.pressButton('Back');
  await expect(app.getControl('button', 'New enquiry')).toBeVisible();
  await app.saveScreenshot('pipeline-won-prospect');
});

test('Mark lost', async ({ app, backend }) => {
  const { salesperson } = await createFollowedUpProspect(backend, 'Gareth Pemberton');
  await app.signIn(salesperson);
  await app.openProspect('Gareth Pemberton');
  await app.pressButton('Mark lost');
  await app.chooseOption('Competitor');
  await app.pressButton('Mark as lost');
  await expect(app.getText('Name the competitor they chose.')).toBeVisible();
  await app.saveScreenshot('pipeline-lost-invalid');

  await app.chooseOption('Toyota');
  await app.setOffline(true);
  await app.pressButton('Mark as lost');
  await expect(app.getText(/can’t be reached/)).toBeVisible();
  await app.saveScreenshot('pipeline-lost-offline');

  await app.setOffline(false);
  await app.pressButton('Mark as lost');
  await expect(app.getText('Lost to Toyota')).toBeVisible();
  await app.saveScreenshot('pipeline-lost-prospect');
});

test('sales, registration, correction and reopening', async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await app.openMenuItem('Sales Cars sold');
  await expect(app.getText(/^Awaiting registration ·/)).toBeVisible();
  await app.saveScreenshot('sales-list');

  await app.page
    .getByRole('button', { name: /Awaiting registration ·/ })
    .first()
    .click();
  await expect(app.getText('Linked records')).toBeVisible();
  await app.saveScreenshot('sales-detail');

  await app.pressButton('Set registration date');
  await expect(app.getControl('button', 'Save date')).toBeVisible();
  await app.saveScreenshot('sales-registration');

  await app.pressButton('Close');
  await app.pressButton('More actions');
  await app.pressButton(/^Correct sale/);
  await expect(app.getField('Sale amount')).toBeVisible();
  await app.saveScreenshot('sales-correction');

  await app.pressButton('Close');
  await app.pressButton(/Customer$/);
  await app.pressButton('Reopen');
  await expect(app.getControl('button', 'Void sale and reopen')).toBeVisible();
  await app.saveScreenshot('sales-reopen');

  await app.pressButton('Void sale and reopen');
  await app.pressButton('Back');
  await expect(app.getText('Voided')).toBeVisible();
  await app.saveScreenshot('sales-voided');
});

test('sales when empty, loading and failing', async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.openMenuItem('Sales Cars sold');
  await expect(app.getText('Nothing awaiting registration')).toBeVisible();
  await app.saveScreenshot('sales-empty');

  await app.stallRequests('/sales');
  await app.chooseOption('Registered');
  await app.saveScreenshot('sales-loading', { isLoading: true });

  await app.failRequests('/sales');
  await app.chooseOption('All');
  await expect(app.getControl('button', 'Try again')).toBeVisible();
  await app.saveScreenshot('sales-error');
});

test('duplicate warnings', async ({ app, backend }) => {
  const { prospect } = await createFollowedUpProspect(backend, 'Rosalind Achebe');
  await app.signIn({ email: 'sales@showlane.test' });
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Dev Raman');
  await app.fillField('Phone', prospect.phone);
  await app.fillField('E-mail', 'priya@example.com');
  await expect(app.getText('Conor Walsh has a prospect with this number')).toBeVisible();
  await expect(app.getText('Same e-mail as Priya Raman')).toBeVisible();
  await app.saveScreenshot('pipeline-duplicate-warning');
});

test('merging and reassigning', async ({ app, backend }) => {
  const { prospect } = await createFollowedUpProspect(backend, 'Bartholomew Quinlan');
  const manager = await signInSeededUser(backend, 'manager@showlane.test');
  await createProspect(manager, { name: 'Barry Quinlan', phone: prospect.phone });
  await app.signIn(manager);
  await app.openProspect('Barry Quinlan');
  await expect(app.getControl('button', 'Merge')).toBeVisible();
  await app.saveScreenshot('pipeline-duplicate');

  await app.pressButton('Merge');
  await expect(app.getText('Record to keep')).toBeVisible();
  await app.saveScreenshot('pipeline-duplicate-merge');

  await app.pressButton('Close');
  await app.pressButton('More actions');
  await expect(app.getControl('button', 'Edit details')).toBeVisible();
  await app.saveScreenshot('pipeline-menu');

  await app.openApp();
  await app.openMenuItem('Reassign prospects');
  await app.pressButton('Select all');
  await app.page.getByRole('checkbox').nth(1).click();
  await app.saveScreenshot('pipeline-reassign');

  await app.pressButton(/^Reassign \d+ prospects/);
  await app.chooseOption(/^Maya Doyle/);
  await app.saveScreenshot('pipeline-reassign-owner');
});
