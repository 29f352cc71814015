import { insertRow } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';

const ADMINISTRATOR = { email: 'admin@showlane.test' };

const IMPORT_ERRORS = [
  { file: 'models.csv', row: 4, column: 'base_price', code: 'formula_error', value: '#REF!' },
  { file: 'options.csv', row: 31, column: 'model_code', code: 'unknown_model', value: 'TERA' },
  { file: 'options.csv', row: 58, column: 'kind', code: 'invalid_choice', value: 'paint' },
];

test('a failed import that is run again', async ({ app, backend }) => {
  await insertRow(backend, 'reference_imports', {
    source: 'nightly',
    state: 'failed',
    errors: JSON.stringify(IMPORT_ERRORS),
    error_count: IMPORT_ERRORS.length,
    finished_at: new Date(),
  });
  await saveQueryStates(app, {
    name: 'admin-today',
    requestPath: '/today',
    openScreen: () => app.signIn(ADMINISTRATOR),
  });
  await saveScreenshotWithText(app, 'Last import', 'admin-today-failed-import');
  await saveQueryStates(app, {
    name: 'admin-import',
    requestPath: /\/reference-imports\/.+/,
    openScreen: () => app.pressButton(/nothing was changed/),
  });
  await saveScreenshotWithText(app, 'What to fix', 'admin-import-failed');

  await app.pressButton('Run now');
  await expect(app.getText('Import running')).toBeVisible();
  await app.saveScreenshot('admin-import-running', { isLoading: true });
  await backend.runQueuedJobs();
  await saveScreenshotWithText(app, 'Files', 'admin-import-succeeded');
  await app.pressButton('Back');
  await saveScreenshotWithText(app, 'Imported', 'admin-today');

  await saveQueryStates(app, {
    name: 'admin-imports',
    requestPath: '/reference-imports',
    openScreen: () => app.pressButton('History'),
  });
  await saveScreenshotWithText(app, 'Failed', 'admin-imports');
});

test('the catalogue', async ({ app }) => {
  await app.signIn(ADMINISTRATOR);
  await saveQueryStates(app, {
    name: 'admin-catalogue',
    requestPath: '/catalogue',
    openScreen: () => app.openMenuItem('Reference data'),
  });
  await saveScreenshotWithText(app, 'Sales campaigns', 'admin-catalogue');
  await app.pressButton(/^Terra/);
  await app.saveScreenshot('admin-catalogue-model');
  await app.pressButton('Close');

  await app.pressButton('See all');
  await app.saveScreenshot('admin-fleet-customers');
  await app.fillField('Search', 'Zebedee');
  await saveScreenshotWithText(app, 'No matches', 'admin-fleet-customers-no-matches');
});
