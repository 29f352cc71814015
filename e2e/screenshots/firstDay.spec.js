import { createRegion, createUser } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { saveScreenshotWithText } from '../support/screenshotSteps.js';

test.use({ isSeeded: false });

test('the administrator of a new deployment', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'admin', name: 'Amara Nwosu' }));
  await saveScreenshotWithText(app, 'Get ready to sell', 'admin-today-empty');
  await app.pressButton(/^Import the catalogue/);
  await saveScreenshotWithText(app, 'No models yet', 'admin-catalogue-empty');
  await app.openTab('Imports');
  await app.saveScreenshot('admin-imports-empty');
  await app.pressButton('Back');

  await app.pressButton(/^Add your dealers/);
  await saveScreenshotWithText(app, 'Add region', 'admin-network-empty');
  await app.pressButton('Add region');
  await app.fillField('Name', 'Midlands');
  await app.saveScreenshot('admin-region-form');
  await app.pressButton('Save region');
  await saveScreenshotWithText(app, 'No dealers in this region yet.', 'admin-region-empty');
});

test('the director of a new region', async ({ app, backend }) => {
  const region = await createRegion(backend, { name: 'North' });
  await app.signIn(await createUser(backend, { role: 'director', org_id: region.id }));
  await saveScreenshotWithText(app, /^Compared with/, 'management-today-director-empty');
  await app.openMenuItem('Improvement flags');
  await saveScreenshotWithText(app, 'No open flags', 'management-flags-empty');
  await app.pressButton('Raise a flag');
  await saveScreenshotWithText(app, /no dealers to flag/, 'management-flag-form-empty');
});

test('the manager of a new dealer', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await app.saveScreenshot('management-today-manager-empty');
  await app.openMenuItem('Daily meeting');
  await saveScreenshotWithText(app, /^No targets were set/, 'management-meeting-empty');
  await app.pressButton('Past meetings');
  await saveScreenshotWithText(app, 'No meetings yet', 'management-past-meetings-empty');
  await app.pressButton('Back');
  await app.pressButton('Close');

  for (const [title, message, name] of [
    ['Campaigns', 'No campaigns yet', 'campaigns-list'],
    ['News', 'No news yet', 'news-list'],
    ['Reports', 'No figures for this period', 'reports-dashboard'],
    ['Team monitor', 'No salespeople yet', 'reports-team'],
    ['Lost sales', 'No lost sales in this period', 'reports-lost-sales'],
    ['Process quality', 'No figures for this period', 'reports-process'],
    ['Report generator', 'No saved reports yet', 'reports-saved'],
  ]) {
    await app.openMenuItem(title);
    await saveScreenshotWithText(app, message, `${name}-empty`);
  }
  await app.pressButton('New report');
  await app.pressButton('Run report');
  await saveScreenshotWithText(app, 'No figures for this period', 'reports-result-empty');
});
