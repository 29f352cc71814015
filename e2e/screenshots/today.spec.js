import { expect, test } from '../support/fixtures.js';
import { saveQueryStates } from '../support/screenshotSteps.js';

const SALESPERSON = { email: 'sales@showlane.test' };

test('Today, the week and overdue follow-ups', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.saveScreenshot('today');

  await app.pressButton('Week');
  await app.saveScreenshot('today-week');
  await app.pressButton('Back');

  await app.pressButton(/^Overdue/);
  await app.saveScreenshot('today-overdue');

  await app.pressButton('Mark done: Call, Daniel Okafor');
  await app.chooseOption('Visit');
  await app.saveScreenshot('activity-complete');

  await app.setOffline(true);
  await app.pressButton('Mark done');
  await app.pressButton('Back');
  await expect(app.getText('2 changes are waiting to send.')).toBeVisible();
  await app.saveScreenshot('today-offline');

  await app.pressButton('View');
  await app.saveScreenshot('outbox');
});

test('Today at a new dealer', async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await expect(app.getText('You have no open prospects.')).toBeVisible();
  await app.saveScreenshot('today-empty');

  await app.pressButton(/^Overdue/);
  await app.saveScreenshot('today-overdue-empty');
});

test('another week in each state', async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.pressButton('Week');
  await app.saveScreenshot('today-week-empty');

  await saveQueryStates(app, {
    name: 'today-week',
    requestPath: '/agenda',
    openScreen: () => app.pressButton('Next week'),
  });
});

test('Today while it loads', async ({ app }) => {
  await app.stallRequests('/today');
  await app.signIn(SALESPERSON);
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
  await app.saveScreenshot('today-loading', { isLoading: true });
});

test('Today after an error', async ({ app }) => {
  await app.failRequests('/today');
  await app.signIn(SALESPERSON);
  await expect(app.getText('Couldn’t load this')).toBeVisible();
  await app.saveScreenshot('today-error');
});
