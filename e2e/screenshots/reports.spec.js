import { expect, test } from '../support/fixtures.js';
import {
  saveQueryStates,
  saveScreenshotFromText,
  saveScreenshotWithText,
} from '../support/screenshotSteps.js';

const DIRECTOR = { email: 'director@showlane.test' };
const REGIONAL_DIRECTOR = { email: 'regional@showlane.test' };

async function choosePeriod(app, presetName) {
  await app.pressButton('Change period');
  await app.chooseOption(new RegExp(`^${presetName}`));
}

test('dashboard', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await saveQueryStates(app, {
    name: 'reports-dashboard',
    requestPath: '/reports/kpis',
    openScreen: () => app.openMenuItem('Reports'),
  });
  await saveScreenshotWithText(app, 'Regions', 'reports-dashboard-national');
  await app.pressButton('Change period');
  await app.saveScreenshot('reports-period');
  await app.chooseOption('Choose dates');
  await app.pickDateTime(/^Last day/, '2020-01-31');
  await app.pressButton('Show this period');
  await saveScreenshotWithText(app, /can’t be before/, 'reports-period-invalid');
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await choosePeriod(app, 'Last 12 months');
  await app.pressButton(/^East.*Conversion \d/);
  await saveScreenshotWithText(app, 'Dealers', 'reports-dashboard-region');
  await saveScreenshotFromText(app, 'Dealers', 'reports-dashboard-ranking');
  await saveScreenshotFromText(app, 'Funnel', 'reports-dashboard-funnel');
  await saveScreenshotFromText(app, 'Look closer', 'reports-dashboard-links');
  await app.pressButton(/^Aurel Northgate/);
  await app.pressButton(/^Maya/);
  await saveScreenshotWithText(app, 'Pipeline', 'reports-dashboard-person');
});

test('team monitor', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await saveQueryStates(app, {
    name: 'reports-team',
    requestPath: '/reports/team',
    openScreen: () => app.openMenuItem('Team monitor'),
  });
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWithText(app, 'Whole team', 'reports-team-national');
  await app.pressButton('Region or dealer');
  await app.saveScreenshot('reports-team-filter');
  await app.chooseOption(/^Aurel Cork/);
  await saveScreenshotWithText(app, 'Whole team', 'reports-team-dealer');
});

test('lost sales', async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await saveQueryStates(app, {
    name: 'reports-lost-sales',
    requestPath: '/reports/lost-sales',
    openScreen: () => app.openMenuItem('Lost sales'),
  });
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWithText(app, 'By reason', 'reports-lost-sales');
});

test('process quality', async ({ app }) => {
  await app.signIn(REGIONAL_DIRECTOR);
  await saveQueryStates(app, {
    name: 'reports-process',
    requestPath: '/reports/process-quality',
    openScreen: () => app.openMenuItem('Process quality'),
  });
  await choosePeriod(app, 'Last 6 months');
  await saveScreenshotWithText(app, 'Dealers', 'reports-process-region');
  await app.pressButton(/^Aurel Airside/);
  await saveScreenshotWithText(app, 'Raise a flag', 'reports-process-dealer');
  await saveScreenshotFromText(app, 'Salespeople', 'reports-process-people');
});

test('report generator', async ({ app }) => {
  await app.signIn(DIRECTOR);
  await saveQueryStates(app, {
    name: 'reports-saved',
    requestPath: '/saved-reports',
    openScreen: () => app.openMenuItem('Report generator'),
  });
  await saveScreenshotWithText(app, 'Web lead handling', 'reports-saved');
  await app.pressButton('New report');
  for (const name of ['Sales', 'Revenue', 'Conversion'])
    await app.getControl('checkbox', name).click();
  await app.pressButton('Run report');
  await saveScreenshotWithText(app, 'Choose at least one figure.', 'reports-builder-invalid');

  for (const name of ['Sales', 'Revenue', 'Conversion', 'Time to first contact'])
    await app.getControl('checkbox', name).click();
  await app.chooseOption('Dealer');
  await app.chooseOption('Last month');
  await saveScreenshotFromText(app, 'Filters', 'reports-builder');
  await saveQueryStates(app, {
    name: 'reports-result',
    requestPath: '/reports/custom',
    openScreen: () => app.pressButton('Run report'),
  });
  await saveScreenshotWithText(app, 'Total', 'reports-result');
  await saveScreenshotFromText(app, 'Total', 'reports-result-table');
  await app.pressButton('Save report');
  await app.fillField('Report name', 'Dealer league table');
  await app.saveScreenshot('reports-result-save');
  await app.pressButton('Save report');
  await expect(app.getText('Report saved')).toBeVisible();

  await app.pressButton('More actions');
  await app.saveScreenshot('reports-result-menu');
  await app.stallRequests('/reports/custom');
  await app.pressButton('Run again');
  await app.pressButton('Cancel');
  await saveScreenshotWithText(app, 'Report cancelled', 'reports-result-cancelled');
});
