import {
  createReservedCar,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  sellCarTo,
} from '../../server/test/support/stockFactories.js';
import { expect, test } from '../support/fixtures.js';
import {
  saveQueryStates,
  saveScreenshotFromText,
  saveScreenshotWithText,
} from '../support/screenshotSteps.js';
import { fillCarDetails, LONG_NAMED_CAR, openStockCar } from '../support/stockSteps.js';

const APPRAISER = { email: 'used@showlane.test' };
const TUCSON = { make: 'Hyundai', model: 'Tucson', body_style: 'suv', colour_hex: '#2F5D50' };

test('the stock list, a car and its edit form', async ({ app }) => {
  await app.signIn(APPRAISER);
  await saveQueryStates(app, {
    name: 'stock-list',
    requestPath: '/used-cars',
    openScreen: () => app.openTab('Stock'),
  });
  await saveScreenshotWithText(app, 'Stock value', 'stock-list');

  await app.pressButton('Sort by');
  await saveScreenshotWithText(app, 'Lowest price', 'stock-sort');

  await app.chooseOption('Longest in stock');
  await app.fillField('Make, model, year or VIN', 'delorean');
  await saveScreenshotWithText(app, 'No matches', 'stock-list-no-matches');

  await app.pressButton('Clear filters');
  await openStockCar(app, /^In stock/);
  await app.saveScreenshot('stock-detail');

  await app.setOffline(true);
  await app.pressButton('Edit car');
  await saveScreenshotFromText(app, 'Status', 'stock-edit-offline');
});

test('an empty stock list', async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.openTab('Stock');
  await saveScreenshotWithText(app, 'No used cars yet', 'stock-list-empty');

  await app.pressButton('Add a trade-in');
  await saveScreenshotWithText(app, 'New prospect', 'stock-trade-in-no-prospects');
});

test('a sold car, the new car form and its errors', async ({ app, backend }) => {
  const { manager, salesperson, car, prospect } = await createReservedCar(backend);
  await sellCarTo(salesperson, car, prospect);
  await app.signIn(manager);
  await app.openTab('Stock');
  await saveScreenshotWithText(app, 'Show sold cars', 'stock-list-none-under-status');

  await app.pressButton('Add car');
  await saveScreenshotWithText(app, 'Add a used car', 'stock-form');

  await app.fillField('VIN', 'WVWZZZAUZKW12345O');
  await app.pressButton('Save car');
  await saveScreenshotWithText(app, /never has I, O or Q/, 'stock-form-invalid');

  await fillCarDetails(app, car.vin);
  await app.fillField('Asking price', '11500');
  await app.pressButton('Save car');
  await saveScreenshotWithText(app, 'Bring it back', 'stock-restock-question');

  await app.pressButton('Cancel');
  await saveScreenshotWithText(app, 'Open this car', 'stock-form-duplicate');

  await app.pressButton(/Open this car/);
  await saveScreenshotWithText(app, 'Sold to', 'stock-detail-sold');

  await app.pressButton('Restock');
  await saveScreenshotWithText(app, 'Restock car', 'stock-restock');
});

test('appraising a trade-in', async ({ app, backend }) => {
  const { appraiser, salesperson, prospect } = await createStockTeam(backend);
  await createTradeIn(salesperson, prospect, TUCSON);
  await app.signIn(appraiser);
  await saveScreenshotFromText(app, 'Waiting for appraisal', 'stock-today');

  await saveQueryStates(app, {
    name: 'stock-detail',
    requestPath: /\/used-cars\/.+/,
    openScreen: () => app.pressButton(/From Maya Doyle/),
  });
  await saveScreenshotWithText(app, 'Appraise', 'stock-detail-to-appraise');

  await app.pressButton('Appraise');
  await app.pressButton('Save appraisal');
  await saveScreenshotWithText(app, 'This is needed.', 'stock-appraisal-invalid');

  await app.fillField('Appraisal value', '15400');
  await app.pressButton('Save appraisal');
  await app.pressButton('Put in stock');
  await expect(app.getText('Appraisal saved')).toBeHidden();
  await saveScreenshotWithText(app, /^Shown on the listing/, 'stock-put-in-stock');
});

test("a prospect's trade-in and reservation", async ({ app, backend }) => {
  const { appraiser, salesperson } = await createStockTeam(backend);
  await createUsedCar(appraiser, TUCSON);
  await createUsedCar(appraiser, LONG_NAMED_CAR);
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton('Add a trade-in');
  await fillCarDetails(app, 'WVWZZZAUZKW123456');
  await app.fillField('Offer to the customer', '8500');
  await app.saveScreenshot('stock-trade-in-form');

  await app.pressButton('Save trade-in');
  await saveScreenshotWithText(app, 'Not done yet', 'stock-detail-trade-in');

  await app.pressButton('Back');
  await app.pressButton('Choose a used car');
  await saveScreenshotWithText(app, /^Mercedes-Benz/, 'stock-picker');

  await app.pressButton(/Mercedes-Benz/);
  await app.pressButton('Reserve');
  await saveScreenshotWithText(app, 'Reservation', 'stock-detail-reserved-long-text');

  await app.pressButton('Back');
  await expect(app.getText('Reservation')).toBeHidden();
  await app.pressButton('Back');
  await saveScreenshotFromText(app, 'Used cars', 'stock-prospect-cars');
});
