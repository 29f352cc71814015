import { addDays } from 'date-fns';
import { generateMobileNumber } from '../../server/test/support/campaignFactories.js';
import { createProspect, createUser } from '../../server/test/support/factories.js';
import { insertActivity } from '../../server/test/support/pipelineFactories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';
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

  await app.pressButton('Mark won');
  await saveScreenshotWithText(app, 'Which quote did they accept?', 'pipeline-won-quote');

  await app.openTab('Used car');
  await app.pressButton('Record sale');
  await saveScreenshotWithText(app, 'Choose the car they bought.', 'pipeline-won-invalid');

  await app.pressButton('Choose from stock');
  const carChoices = app.page.getByRole('dialog').getByRole('radio');
  await expect(carChoices.first()).toBeVisible();
  await app.saveScreenshot('pipeline-won-stock');

  await carChoices.first().click();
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
  await saveScreenshotWithText(app, 'Cancelled 1 follow-up.', 'pipeline-won-handover');

  await app.pressButton('Not now');
  await app.pressButton('Back');
  await saveScreenshotWithText(app, 'New enquiry', 'pipeline-won-prospect');
});

test('Mark lost', async ({ app, backend }) => {
  const { salesperson } = await createFollowedUpProspect(backend, 'Gareth Pemberton');
  await app.signIn(salesperson);
  await app.openProspect('Gareth Pemberton');
  await app.pressButton('Mark lost');
  await app.chooseOption('Competitor');
  await app.pressButton('Mark as lost');
  await saveScreenshotWithText(app, 'Name the competitor they chose.', 'pipeline-lost-invalid');

  await app.chooseOption('Toyota');
  await app.setOffline(true);
  await saveScreenshotWithText(app, /this needs a connection/, 'pipeline-lost-offline');

  await app.setOffline(false);
  await app.pressButton('Mark as lost');
  await saveScreenshotWithText(app, 'Lost to Toyota', 'pipeline-lost-prospect');
});

test('duplicate warnings', async ({ app, backend }) => {
  const { prospect } = await createFollowedUpProspect(backend, 'Rosalind Achebe');
  await app.signIn({ email: 'sales@showlane.test' });
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Dev Raman');
  await app.fillField('Phone', prospect.phone);
  await app.fillField('E-mail', 'priya@example.com');
  await expect(app.getText('Conor Walsh has a prospect with this number')).toBeVisible();
  await saveScreenshotWithText(app, 'Same e-mail as Priya Raman', 'pipeline-duplicate-warning');
});

test('merging and reassigning', async ({ app, backend }) => {
  const { prospect } = await createFollowedUpProspect(backend, 'Bartholomew Quinlan');
  const manager = await signInSeededUser(backend, 'manager@showlane.test');
  await createProspect(manager, { name: 'Barry Quinlan', phone: prospect.phone });
  await app.signIn(manager);
  await app.openProspect('Barry Quinlan');
  await saveScreenshotWithText(app, 'Merge', 'pipeline-duplicate');

  await app.pressButton('Merge');
  await saveScreenshotWithText(app, 'Record to keep', 'pipeline-duplicate-merge');

  await app.pressButton('Close');
  await app.pressButton('More actions');
  await saveScreenshotWithText(app, 'Edit details', 'pipeline-menu');

  await app.openApp();
  await app.openMenuItem('Reassign prospects');
  await app.pressButton('Select all');
  await app.page.getByRole('checkbox').nth(1).click();
  await app.saveScreenshot('pipeline-reassign');

  await app.pressButton(/^Reassign \d+ prospects/);
  await app.chooseOption(/^Maya Doyle/);
  await app.saveScreenshot('pipeline-reassign-owner');
});

test('reassigning at a new dealer', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await saveQueryStates(app, {
    name: 'pipeline-reassign',
    requestPath: '/prospects',
    openScreen: () => app.openMenuItem('Reassign prospects'),
  });
  await saveScreenshotWithText(app, 'Nothing to reassign', 'pipeline-reassign-empty');
});
