import { addDaysToDate, getCurrentDate } from '@showlane/domain/common/dates';
import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';

async function openFleet(app, email) {
  await app.signIn({ email });
  await app.openTab('Fleet');
}

test('the Fleet tab, a vehicle and a booking in each query state', async ({ app }) => {
  await app.signIn({ email: 'sales@showlane.test' });
  await saveQueryStates(app, {
    name: 'fleet-list',
    requestPath: '/vehicles',
    openScreen: () => app.openTab('Fleet'),
  });
  await saveScreenshotWithText(app, 'Corso', 'fleet-list');

  await saveQueryStates(app, {
    name: 'fleet-vehicle',
    requestPath: /\/vehicles\/.+/,
    openScreen: () => app.pressButton(/^Terra/),
  });
  await saveScreenshotWithText(app, 'Upcoming bookings', 'fleet-vehicle');

  await saveQueryStates(app, {
    name: 'booking',
    requestPath: /\/bookings\/.+/,
    openScreen: () => app.pressButton(/’s customer.* – /),
  });
});

test('managing vehicles', async ({ app }) => {
  await openFleet(app, 'manager@showlane.test');
  await app.openTab('Courtesy');
  await app.pickDateTime('Choose a day', addDaysToDate(getCurrentDate('Europe/Dublin'), 1));
  await saveScreenshotWithText(app, 'Pico', 'fleet-list-other-day');

  await app.openTab('Test drive');
  await app.pressButton(/^Lumo Maintenance/);
  await saveScreenshotWithText(app, 'End maintenance', 'fleet-vehicle-maintenance');

  await app.pressButton('More actions');
  await saveScreenshotWithText(app, 'Deactivate', 'fleet-vehicle-menu');

  await app.pressButton('Edit vehicle');
  await saveScreenshotWithText(app, 'Registration', 'fleet-vehicle-form');
});

test("a new dealer's first vehicle, and its deactivation", async ({ app, backend }) => {
  await openFleet(app, (await createUser(backend, { role: 'manager' })).email);
  await saveScreenshotWithText(app, 'No test-drive cars yet', 'fleet-list-empty');

  await app.pressButton('Add vehicle');
  await app.pressButton('Save vehicle');
  await saveScreenshotWithText(app, 'This is needed.', 'fleet-vehicle-form-invalid');

  await app.chooseOption('Pico');
  await app.fillField('Registration', '271-SO-311');
  await app.fillField('Mileage', '120');
  await app.pressButton('Save vehicle');
  await saveScreenshotWithText(app, 'Nothing is booked.', 'fleet-vehicle-empty');

  await app.pressButton('More actions');
  await app.pressButton('Deactivate');
  await expect(app.getText('Deactivate this car?')).toBeVisible();
  await app.pressButton('Deactivate');
  await saveScreenshotWithText(app, 'Reactivate', 'fleet-vehicle-deactivated');

  await app.openApp();
  await app.openTab('Fleet');
  await app.pressButton('More actions');
  await saveQueryStates(app, {
    name: 'fleet-deactivated',
    requestPath: '/vehicles',
    openScreen: () => app.pressButton('Deactivated vehicles'),
  });
  await saveScreenshotWithText(app, 'Pico', 'fleet-deactivated');
});

test('booking at a dealer with no vehicles', async ({ app }) => {
  await openFleet(app, 'empty@showlane.test');
  await app.pressButton('New booking');
  await expect(app.getControl('heading', 'Book test drive')).toBeVisible();
  await app.saveScreenshot('booking-form-empty');
});

test("a director's Fleet and Stock tabs", async ({ app }) => {
  await openFleet(app, 'regional@showlane.test');
  await saveScreenshotWithText(app, 'Corso', 'fleet-list-director');

  await app.openTab('Stock');
  await saveScreenshotWithText(app, 'Stock value', 'stock-list-director');

  await app.openTab('Fleet');
  await app.page
    .getByRole('button', { name: /^Corso/ })
    .first()
    .click();
  await saveScreenshotWithText(app, 'Upcoming bookings', 'fleet-vehicle-director');
});
