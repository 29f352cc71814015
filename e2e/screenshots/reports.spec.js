import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';

const DIRECTOR = { email: 'director@showlane.test' };
const MANAGER = { email: 'manager@showlane.test' };

async function choosePeriod(app, presetName) {
  await app.pressButton('Change period');
  await app.chooseOption(new RegExp(`^${presetName}`));
}

async function saveScreenshotFrom(app, text, name) {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
  await app.saveScreenshot(name);
}

async function saveScreenshotWith(app, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await app.saveScreenshot(name);
}

test('dashboard', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await app.openMenuItem('Reports');
  await saveScreenshotWith(app, 'Regions', 'reports-dashboard-national');
  await app.pressButton('Change period');
  await app.saveScreenshot('reports-period');
  await app.chooseOption('Choose dates');
  await app.saveScreenshot('reports-period-dates');
  await app.pressButton('Close');
  await choosePeriod(app, 'Last 12 months');
  await app.pressButton(/^East/);
  await saveScreenshotWith(app, 'Dealers', 'reports-dashboard-region');
  await saveScreenshotFrom(app, 'Dealers', 'reports-dashboard-ranking');
  await saveScreenshotFrom(app, 'Funnel', 'reports-dashboard-funnel');
  await saveScreenshotFrom(app, 'Look closer', 'reports-dashboard-links');
  await app.pressButton(/^Aurel Northgate/);
  await app.pressButton(/^Maya/);
  await saveScreenshotWith(app, 'Pipeline', 'reports-dashboard-person');
});

test('team monitor', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await app.openMenuItem('Team monitor');
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWith(app, 'Whole team', 'reports-team-national');
  await app.pressButton('Region or dealer');
  await app.saveScreenshot('reports-team-filter');
  await app.chooseOption(/^Aurel Northgate/);
  await saveScreenshotWith(app, 'Whole team', 'reports-team-dealer');
});

test('lost sales', async ({ app }) => {
  await app.signIn(MANAGER);
  await app.openMenuItem('Lost sales');
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWith(app, 'By reason', 'reports-lost-sales');
});

test('process quality', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await app.openMenuItem('Process quality');
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWith(app, 'Regions', 'reports-process-national');
  await app.pressButton(/^East/);
  await app.pressButton(/^Aurel Northgate/);
  await saveScreenshotWith(app, 'Raise a flag', 'reports-process-dealer');
  await saveScreenshotFrom(app, 'Salespeople', 'reports-process-people');
});

test('report generator', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await app.openMenuItem('Report generator');
  await app.pressButton('New report');
  await app.getControl('checkbox', 'Time to first contact').click();
  await saveScreenshotFrom(app, 'Figures', 'reports-builder');
  await app.chooseOption('Dealer');
  await app.chooseOption('Last month');
  await saveScreenshotFrom(app, 'Model', 'reports-builder-filters');
  await app.pressButton('Run report');
  await saveScreenshotWith(app, 'Total', 'reports-result');
  await app.pressButton('Save report');
  await app.fillField('Report name', 'Dealer league table');
  await app.saveScreenshot('reports-result-save');
  await app.pressButton('Save report');
  await saveScreenshotWith(app, 'Report saved', 'reports-result-saved');
  await expect(app.getText('Report saved')).toBeHidden();
  await app.pressButton('More actions');
  await app.saveScreenshot('reports-result-menu');
  await app.stallRequests('/reports/custom');
  await app.pressButton('Run again');
  await app.saveScreenshot('reports-result-running', { isLoading: true });
  await app.pressButton('Cancel');
  await app.saveScreenshot('reports-result-cancelled');
  await app.pressButton('Back');
  await app.saveScreenshot('reports-saved');
});

test('empty states at a new dealer', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  for (const [title, message, name] of [
    ['Reports', 'No figures for this period', 'dashboard'],
    ['Team monitor', 'No salespeople yet', 'team'],
    ['Lost sales', 'No lost sales in this period', 'lost-sales'],
    ['Process quality', 'No figures for this period', 'process'],
    ['Report generator', 'No saved reports yet', 'saved'],
  ]) {
    await app.openMenuItem(title);
    await saveScreenshotWith(app, message, `reports-empty-${name}`);
  }
  await app.pressButton('New report');
  await app.pressButton('Run report');
  await saveScreenshotWith(app, 'No figures for this period', 'reports-empty-result');
});

test('error and offline states', async ({ app }) => {
  await app.signIn(MANAGER);
  await app.failRequests('/reports/kpis');
  await app.openMenuItem('Reports');
  await saveScreenshotWith(app, 'Couldn’t load this', 'reports-error');
  await app.setOffline(true);
  await choosePeriod(app, 'Last month');
  await saveScreenshotWith(app, 'This needs a connection', 'reports-offline');
});
