import { addDaysToDate, getCurrentDate } from '@showlane/domain/common/dates';
import { createColleague } from '../../server/test/support/factories.js';
import {
  buildRelativePeriod,
  checkOutBooking,
  createBooking,
  createUserWithVehicle,
} from '../../server/test/support/fleetFactories.js';
import { expect, test } from '../support/fixtures.js';

async function openFleet(app, email) {
  await app.signIn({ email });
  await app.openTab('Fleet');
}

async function saveScreenshotWithText(app, name, text) {
  await expect(app.getText(text)).toBeVisible();
  await app.saveScreenshot(`fleet-${name}`);
}

/** Creates a dealer whose one car is overdue, was missed earlier, and is booked again soon. */
async function createLateDealer(backend) {
  const model = await backend.database
    .selectFrom('models')
    .select('id')
    .where('code', '=', 'CORSO')
    .executeTakeFirstOrThrow();
  const { user, vehicle } = await createUserWithVehicle(backend, {
    model_id: model.id,
    plate: '262-D-8817',
    colour_hex: '#E8B10C',
  });
  await checkOutBooking(user, await createBooking(user, vehicle, buildRelativePeriod(-85, -25)));
  await createBooking(user, vehicle, {
    customer_name: 'Hannah Byrne',
    ...buildRelativePeriod(-200, -140),
  });
  await createBooking(user, vehicle, {
    customer_name: 'Zoë Lindqvist-Ó Súilleabháin',
    ...buildRelativePeriod(30, 90),
  });
  return user;
}

test('the Fleet tab and a new booking', async ({ app }) => {
  await openFleet(app, 'sales@showlane.test');
  await saveScreenshotWithText(app, 'list', 'Corso');

  await app.openTab('Courtesy');
  await app.pickDateTime('Choose a day', addDaysToDate(getCurrentDate('Europe/Dublin'), 1));
  await saveScreenshotWithText(app, 'list-other-day', 'Pico');

  await app.pressButton('New booking');
  await saveScreenshotWithText(app, 'booking-form', 'Choose a prospect');

  await app.pressButton('Save booking');
  await saveScreenshotWithText(app, 'booking-form-invalid', 'This is needed.');

  await app.pressButton('Choose a prospect');
  await app.getControl('searchbox').fill('Priya Raman');
  await app.page.getByRole('dialog').getByText('Priya Raman').first().click();
  await app.pickDateTime(/^Start, Date/, addDaysToDate(getCurrentDate('Europe/Dublin'), 1));
  await app.pickDateTime(/^Start, Time/, '14:00');
  await app.pressButton('Save booking');
  await expect(app.getText(/^This car is already booked/)).toBeVisible();
  await app.getText('Use this').scrollIntoViewIfNeeded();
  await app.saveScreenshot('fleet-booking-form-overlap');
});

test('a test drive from booking to return', async ({ app }) => {
  await app.signIn({ email: 'sales@showlane.test' });
  await app.openProspect('Priya Raman');
  await app.pressButton('Book test drive');
  await saveScreenshotWithText(app, 'booking-form-prospect', 'Already taken');

  await app.pressButton('Save booking');
  await saveScreenshotWithText(app, 'booking', 'Customer and car');

  await app.pressButton('Check out');
  await saveScreenshotWithText(app, 'check-out', 'Confirm check-out');

  await app.pressButton('Confirm check-out');
  await saveScreenshotWithText(app, 'check-out-invalid', /^Check the driver’s licence/);

  await app.getControl('switch', 'Licence checked').click();
  await app.pressButton('Confirm check-out');
  await app.pressButton('Extend');
  await expect(app.getText(/^Checked out/)).toBeHidden();
  await saveScreenshotWithText(app, 'extend', 'Extra time');

  await app.pressButton('Close');
  await app.pressButton('Return car');
  await app.fillField('Mileage', '5024');
  await app.chooseOption('½');
  await saveScreenshotWithText(app, 'return', /24 km driven/);

  await app.pressButton('Confirm return');
  await saveScreenshotWithText(app, 'booking-returned', 'Driven');
});

test('overdue and missed bookings', async ({ app, backend }) => {
  await app.signIn(await createLateDealer(backend));
  await app.getText('Rebook').scrollIntoViewIfNeeded();
  await app.saveScreenshot('fleet-today');

  await app.openTab('Fleet');
  await app.pressButton(/^Corso/);
  await saveScreenshotWithText(app, 'vehicle-overdue', 'Upcoming bookings');

  await app.pressButton(/^Owen Daly/);
  await saveScreenshotWithText(app, 'booking-overdue', /late\.$/);

  await app.pressButton('Back');
  await app.pressButton(/^Hannah Byrne/);
  await saveScreenshotWithText(app, 'booking-missed', /no check-out\.$/);

  await app.pressButton('No-show');
  await saveScreenshotWithText(app, 'no-show', 'Keep booking');

  await app.pressButton('Keep booking');
  await app.pressButton('Back');
  await app.pressButton(/^Zoë/);
  await app.pressButton('Check out');
  await saveScreenshotWithText(app, 'check-out-still-out', 'View car');
});

test("a colleague's booking, and booking offline", async ({ app, backend }) => {
  const colleague = await createColleague(backend, await createLateDealer(backend));
  await openFleet(app, colleague.email);
  await app.pressButton(/^Corso/);
  await app.pressButton(/^Maya Doyle’s customer.*Overdue/);
  await saveScreenshotWithText(app, 'booking-colleague', 'Their details are private');

  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('Book this car');
  await saveScreenshotWithText(app, 'booking-form-offline', 'This needs a connection');
});

test('managing vehicles', async ({ app }) => {
  await openFleet(app, 'manager@showlane.test');
  await saveScreenshotWithText(app, 'list-manager', 'Corso');

  await app.pressButton(/^Terra/);
  await saveScreenshotWithText(app, 'vehicle', 'Upcoming bookings');

  await app.pressButton('More actions');
  await saveScreenshotWithText(app, 'vehicle-menu', 'Deactivate');

  await app.pressButton('Edit vehicle');
  await saveScreenshotWithText(app, 'vehicle-form', 'Registration');
});

test('deactivated vehicles', async ({ app }) => {
  await openFleet(app, 'manager@showlane.test');
  await app.pressButton('More actions');
  await app.pressButton('Deactivated vehicles');
  await saveScreenshotWithText(app, 'deactivated', 'No deactivated vehicles');
});

test("a director's Fleet tab", async ({ app }) => {
  await openFleet(app, 'regional@showlane.test');
  await saveScreenshotWithText(app, 'list-director', 'Corso');
});

test('an empty fleet', async ({ app }) => {
  await openFleet(app, 'empty@showlane.test');
  await saveScreenshotWithText(app, 'list-empty', 'No test-drive cars yet');
});

test('the Fleet tab while loading and after a failure', async ({ app }) => {
  await app.stallRequests('/vehicles?kind=test_drive');
  await app.failRequests('/vehicles?kind=courtesy');
  await openFleet(app, 'sales@showlane.test');
  await expect(app.getControl('tab', 'Courtesy')).toBeVisible();
  await app.saveScreenshot('fleet-list-loading', { isLoading: true });

  await app.openTab('Courtesy');
  await saveScreenshotWithText(app, 'list-error', 'Couldn’t load this');
});
