import { createSalesTeam } from '../../server/test/support/pipelineFactories.js';
import { createUsedCar, sellCarTo } from '../../server/test/support/stockFactories.js';
import { test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';
import { LONG_NAMED_CAR } from '../support/stockSteps.js';

const openSales = (app) => app.openMenuItem('Sales Cars sold');

test('registration and correction', async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await openSales(app);
  await saveScreenshotWithText(app, 'Set date', 'sales-list');

  await app.page
    .getByRole('button', { name: /^Set date for/ })
    .first()
    .click();
  await saveScreenshotWithText(app, 'Save date', 'sales-registration');

  await app.pressButton('Close');
  await saveQueryStates(app, {
    name: 'sales-detail',
    requestPath: /\/sales\/.+/,
    openScreen: () => app.pressButton(/€/),
  });
  await saveScreenshotWithText(app, 'Linked records', 'sales-detail');

  await app.pressButton('More actions');
  await app.pressButton(/^Correct sale/);
  await saveScreenshotWithText(app, 'Sale amount', 'sales-correction');
});

test('a sale with long text, and voiding it', async ({ app, backend }) => {
  const { manager, prospect } = await createSalesTeam(backend, {
    name: 'Zoë Alexandra Lindqvist-Ó Súilleabháin',
  });
  await sellCarTo(manager, await createUsedCar(manager, LONG_NAMED_CAR), prospect);
  await app.signIn(manager);
  await saveQueryStates(app, {
    name: 'sales-list',
    requestPath: '/sales',
    openScreen: () => openSales(app),
  });
  await saveScreenshotWithText(app, 'Set date', 'sales-list-long-text');

  await app.pressButton(/^Zoë/);
  await saveScreenshotWithText(app, 'Linked records', 'sales-detail-long-text');

  await app.pressButton(/Customer$/);
  await app.pressButton('Reopen');
  await saveScreenshotWithText(app, 'Void sale and reopen', 'sales-reopen');

  await app.pressButton('Void sale and reopen');
  await app.pressButton('Back');
  await saveScreenshotWithText(app, 'Voided', 'sales-voided');

  await app.pressButton('Back');
  await saveScreenshotWithText(app, 'Nothing awaiting registration', 'sales-list-empty');
});
