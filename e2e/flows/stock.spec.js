import {
  createReservedCar,
  createStockTeam,
  createTradeIn,
  createUsedCar,
  fetchUsedCar,
  sellCarTo,
} from '../../server/test/support/stockFactories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';
import { fillCarDetails, openStockCar } from '../support/stockSteps.js';

async function submitNewCar(app, vin) {
  await app.openTab('Stock');
  await app.pressButton('Add car');
  await fillCarDetails(app, vin);
  await app.fillField('Asking price', '11,500');
  await app.pressButton('Save car');
}

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test('used-car staff add a car to stock', async ({ app, backend }) => {
    await app.signIn((await createStockTeam(backend)).appraiser);

    await submitNewCar(app, 'wvw zzzauz kw123456');

    await expect(app.getText('WVWZZZAUZKW123456')).toBeVisible();
  });

  test('a salesperson reserves a car and quotes it, less the trade-in', async ({
    app,
    backend,
  }) => {
    const { appraiser, salesperson, prospect } = await createStockTeam(backend);
    await createTradeIn(salesperson, prospect, { model: 'Polo', trade_in_offer: '4000' });
    await createUsedCar(appraiser, { asking: '14950' });
    await app.signIn(salesperson);

    await openStockCar(app, /Volkswagen Golf/);
    await app.pressButton('Reserve');
    await app.pressButton(/^Priya Raman/);
    await expect(app.getText('Reserved for Priya Raman')).toBeVisible();
    await app.pressButton('Quote');

    await expect(app.getText('€14,950.00')).toBeVisible();
    await expect(app.getText('€10,950.00')).toBeVisible();
  });
});

test('a trade-in shows on its prospect with the offer', async ({ app, backend }) => {
  await app.signIn((await createStockTeam(backend)).salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton('Add a trade-in');
  await fillCarDetails(app, 'WVWZZZAUZKW123456');
  await app.fillField('Offer to the customer', '8500');
  await app.pressButton('Save trade-in');
  await expect(app.getText('Trade-in saved')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('Offer €8,500')).toBeVisible();
});

test('used-car staff appraise a trade-in from Today and stock it', async ({ app, backend }) => {
  const { appraiser, salesperson, prospect } = await createStockTeam(backend);
  const car = await createTradeIn(salesperson, prospect);
  await app.signIn(appraiser);

  await app.pressButton(/From Maya Doyle/);
  await app.pressButton('Appraise');
  await app.fillField('Appraisal value', '9000');
  await app.pressButton('Save appraisal');
  await app.pressButton('Put in stock');
  await app.fillField('Asking price', '10950');
  await app.pressButton('Put in stock');

  await expect(app.getText('Now in stock')).toBeVisible();
  expect(await fetchUsedCar(appraiser, car)).toMatchObject({
    status: 'in_stock',
    appraisal: '9000.00',
    asking: '10950.00',
  });
});

test('a manager links a car to a prospect as a trade-in', async ({ app, backend }) => {
  const { manager } = await createStockTeam(backend);
  await createUsedCar(manager);
  await app.signIn(manager);

  await openStockCar(app, /Volkswagen Golf/);
  await app.pressButton('Link to a prospect');
  await app.pressButton(/^Priya Raman/);

  await expect(app.getText('Maya Doyle’s customer')).toBeVisible();
});

test('a sold car comes back on its record, with its old sale', async ({ app, backend }) => {
  const { manager, salesperson, car, prospect } = await createReservedCar(backend);
  await sellCarTo(salesperson, car, prospect);
  await app.signIn(manager);

  await submitNewCar(app, car.vin);
  await app.pressButton('Bring it back');

  await expect(app.getText('88,400 km')).toBeVisible();
  await expect(app.getControl('heading', 'Earlier sales')).toBeVisible();
});
