import {
  createReservedCar,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  sellCarTo,
} from '../../server/test/support/stockFactories.js';
import { expect, test } from '../support/fixtures.js';
import { fillCarDetails, openStockCar } from '../support/stockSteps.js';

const APPRAISER = { email: 'used@showlane.test' };
const SALESPERSON = { email: 'sales@showlane.test' };
const TUCSON = { make: 'Hyundai', model: 'Tucson', body_style: 'suv', colour_hex: '#2F5D50' };

async function saveScreenshotWith(app, text, name) {
  await app.getText(text).scrollIntoViewIfNeeded();
  await app.saveScreenshot(name);
}

test('stock list, sorting and search', async ({ app }) => {
  await app.signIn(APPRAISER);
  await app.openTab('Stock');
  await saveScreenshotWith(app, 'Stock value', 'stock-list');

  await app.pressButton('Sort by');
  await saveScreenshotWith(app, 'Lowest price', 'stock-sort');
  await app.chooseOption('Longest in stock');
  await app.fillField('Make, model, year or VIN', 'delorean');
  await saveScreenshotWith(app, 'No matches', 'stock-no-matches');
});

test('failed car detail', async ({ app }) => {
  await app.signIn(APPRAISER);
  await app.failRequests('/used-cars/');
  await app.pressButton(/Added yesterday/);
  await saveScreenshotWith(app, 'Try again', 'stock-detail-error');
});

test('loading car detail', async ({ app }) => {
  await app.signIn(APPRAISER);
  await app.stallRequests('/used-cars/');
  await app.pressButton(/Added yesterday/);
  await expect(app.getControl('heading', 'Used car')).toBeVisible();
  await app.saveScreenshot('stock-detail-loading', { isLoading: true });
});

test('stock list for a director', async ({ app }) => {
  await app.signIn({ email: 'regional@showlane.test' });
  await app.openTab('Stock');
  await saveScreenshotWith(app, 'Stock value', 'stock-list-director');
});

test('empty stock list', async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.openTab('Stock');
  await saveScreenshotWith(app, 'No used cars yet', 'stock-empty');
});

test('loading stock list', async ({ app }) => {
  await app.signIn(APPRAISER);
  await app.stallRequests('/used-cars');
  await app.openTab('Stock');
  await expect(app.getControl('radio', 'Unsold')).toBeVisible();
  await app.saveScreenshot('stock-loading', { isLoading: true });
});

test('failed stock list', async ({ app }) => {
  await app.signIn(APPRAISER);
  await app.failRequests('/used-cars');
  await app.openTab('Stock');
  await saveScreenshotWith(app, 'Try again', 'stock-error');
});

test('car detail, edit form and offline', async ({ app }) => {
  await app.signIn(APPRAISER);
  await openStockCar(app, /^In stock/);
  await app.saveScreenshot('stock-detail');

  await app.setOffline(true);
  await app.pressButton('Edit car');
  await saveScreenshotWith(app, /^Shown on the listing/, 'stock-edit-offline');
});

test('car detail and reserving for a salesperson', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await openStockCar(app, /^In stock/);
  await app.saveScreenshot('stock-detail-salesperson');

  await app.pressButton('Reserve');
  await saveScreenshotWith(app, 'Who is it reserved for?', 'stock-reserve');
});

test('new car form, its errors and restocking', async ({ app, backend }) => {
  const { manager, salesperson, car, prospect } = await createReservedCar(backend);
  await sellCarTo(salesperson, car, prospect);
  await app.signIn(manager);
  await app.openTab('Stock');
  await saveScreenshotWith(app, 'Show sold cars', 'stock-none-under-status');

  await app.pressButton('Add car');
  await saveScreenshotWith(app, 'Add a used car', 'stock-form');
  await app.fillField('VIN', 'WVWZZZAUZKW12345O');
  await app.pressButton('Save car');
  await saveScreenshotWith(app, /never has I, O or Q/, 'stock-form-invalid');

  await fillCarDetails(app, car.vin);
  await app.fillField('Asking price', '11500');
  await app.pressButton('Save car');
  await saveScreenshotWith(app, 'Bring it back', 'stock-restock-question');
  await app.pressButton('Cancel');
  await saveScreenshotWith(app, 'Open this car', 'stock-form-duplicate');
});

test('sold car', async ({ app }) => {
  await app.signIn({ email: 'manager@showlane.test' });
  await app.openTab('Stock');
  await app.chooseOption(/^Sold/);
  await openStockCar(app, /^Sold/);
  await app.saveScreenshot('stock-detail-sold');

  await app.pressButton('Restock');
  await saveScreenshotWith(app, 'Restock car', 'stock-restock');
});

test('appraising a trade-in', async ({ app, backend }) => {
  const { appraiser, salesperson, prospect } = await createStockTeam(backend);
  await createTradeIn(salesperson, prospect, TUCSON);
  await app.signIn(appraiser);
  await saveScreenshotWith(app, 'From Maya Doyle', 'stock-today');

  await app.pressButton(/From Maya Doyle/);
  await saveScreenshotWith(app, 'Appraise', 'stock-detail-to-appraise');
  await app.pressButton('Appraise');
  await app.fillField('Appraisal value', '15400');
  await app.saveScreenshot('stock-appraisal');

  await app.pressButton('Save appraisal');
  await app.pressButton('Put in stock');
  await expect(app.getText('Appraisal saved')).toBeHidden();
  await saveScreenshotWith(app, /^Shown on the listing/, 'stock-put-in-stock');
});

test("a prospect's cars", async ({ app, backend }) => {
  const { appraiser, salesperson, prospect } = await createReservedCar(backend);
  await createTradeIn(salesperson, prospect, { ...TUCSON, trade_in_offer: '8500' });
  await createUsedCar(appraiser, { colour_hex: '#ECEEF0' });
  await createUsedCar(appraiser, {
    make: 'Mercedes-Benz',
    model: 'AMG GT Black Series Project One Edition',
    body_style: 'coupe',
    colour_hex: '#E06A1F',
    asking: '1416362.50',
  });
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  await saveScreenshotWith(app, 'Choose a used car', 'stock-prospect-cars');

  await app.pressButton(/^2019 Volkswagen Golf/);
  await saveScreenshotWith(app, 'Reservation', 'stock-detail-reserved');
  await app.pressButton('Back');
  await app.pressButton('Choose a used car');
  await saveScreenshotWith(app, /^Mercedes-Benz/, 'stock-picker');
  await app.pressButton('Back');
  await app.pressButton('Add a trade-in');
  await fillCarDetails(app, 'WVWZZZAUZKW123456');
  await app.saveScreenshot('stock-trade-in-form');
});
