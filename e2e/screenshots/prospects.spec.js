import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { saveScreenshotFromText, saveScreenshotWithText } from '../support/screenshotSteps.js';

const SALESPERSON = { email: 'sales@showlane.test' };
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

test('the prospect list and detail', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.openTab('Prospects');
  await app.saveScreenshot('prospects-list');

  await app.pressButton('Filters');
  await app.saveScreenshot('prospects-filters');
  await app.pressButton('Show prospects');

  await app.fillField('Name, phone or e-mail', 'zzzz');
  await expect(app.getText('No matches')).toBeVisible();
  await app.saveScreenshot('prospects-no-matches');

  await app.pressButton('Clear filters');
  await app.pressButton(/^Priya Raman/);
  await saveScreenshotWithText(app, /^Quote Q-/, 'prospects-detail');
  await saveScreenshotFromText(app, 'Timeline', 'prospects-detail-timeline');

  await app.pressButton('Add activity');
  await app.chooseOption('Visit');
  await app.fillField('Note', 'Second look with her partner');
  await app.saveScreenshot('activity-form');

  await app.pressButton('Close');
  await app.saveScreenshot('activity-form-discard');
});

test('capturing a first prospect', async ({ app, backend }) => {
  await app.signIn(await createUser(backend));
  await app.openTab('Prospects');
  await app.saveScreenshot('prospects-empty');

  await app.pressButton('Add prospect');
  await app.saveScreenshot('prospects-form');

  await app.fillField('Phone', '085 01');
  await app.pressButton('Save prospect');
  await expect(app.getText('This is needed.')).toBeVisible();
  await app.saveScreenshot('prospects-form-invalid');

  await app.setOffline(true);
  await app.fillField('Name', LONG_NAME);
  await app.fillField('Phone', '085 012 3457');
  await app.saveScreenshot('prospects-form-offline');

  await app.pressButton('Save prospect');
  await expect(app.getText('Timeline')).toBeVisible();
  await app.saveScreenshot('prospects-detail-long-text-pending');
});

test('a duplicate warning and a fleet customer', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bellini');
  await app.fillField('Phone', '085 012 3457');
  await app.chooseOption('Lumo');
  await saveScreenshotWithText(app, /^Same number as/, 'prospects-form-duplicate');

  await app.chooseOption('Fleet');
  await app.pressButton(/^Fleet customer/);
  await app.saveScreenshot('prospects-form-fleet-customer');
});

test('finding a prospect from Today and editing an activity', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.pressButton('Find a prospect');
  await app.fillField('Name, phone or e-mail', 'whit');
  await expect(app.getControl('button', /^Priya Raman/)).toBeHidden();
  await app.saveScreenshot('prospects-search');

  await app.pressButton(/^Tom Whitaker/);
  await app.pressButton(/Bringing his trade-in/);
  await app.saveScreenshot('activity-form-edit');
});

test("a manager's prospect list and filters", async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await app.openTab('Prospects');
  await app.saveScreenshot('prospects-list-manager');

  await app.pressButton('Filters');
  await app.saveScreenshot('prospects-filters-manager');
});

test('the prospect list while it loads', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.stallRequests('/prospects');
  await app.openTab('Prospects');
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
  await app.saveScreenshot('prospects-loading', { isLoading: true });
});

test('the prospect list after an error', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.failRequests('/prospects');
  await app.openTab('Prospects');
  await expect(app.getText('Couldn’t load this')).toBeVisible();
  await app.saveScreenshot('prospects-error');
});
