import { expect } from './fixtures.js';

export const LONG_NAMED_CAR = {
  make: 'Mercedes-Benz',
  model: 'AMG GT Black Series Project One Edition',
  body_style: 'coupe',
  colour_hex: '#E06A1F',
  appraisal: '1250000',
  asking: '1416362.50',
};

/** Types the details of a Golf into the car form. */
export async function fillCarDetails(app, vin) {
  await app.fillField('VIN', vin);
  await app.fillField('Make', 'Volkswagen');
  await app.fillField('Model', 'Golf');
  await app.fillField('Year', '2019');
  await app.fillField('Mileage', '88,400');
  await app.chooseOption('Hatchback');
  await app.chooseOption('Red');
}

/** Opens the first car whose card in the Stock tab matches `cardPattern`. */
export async function openStockCar(app, cardPattern) {
  await app.openTab('Stock');
  await app.page.getByRole('button', { name: cardPattern }).first().click();
  await expect(app.getControl('heading', 'Price')).toBeVisible();
}
