import { addDaysToDate, getCurrentDate, toInstant } from '@showlane/domain/common/dates';
import { createColleague, createUser } from '../../server/test/support/factories.js';
import {
  buildRelativePeriod,
  checkOutBooking,
  createBooking,
  createVehicle,
} from '../../server/test/support/fleetFactories.js';
import { createSalesTeam } from '../../server/test/support/pipelineFactories.js';
import { expect, test } from '../support/fixtures.js';
import {
  saveQueryStates,
  saveScreenshotFromText,
  saveScreenshotWithText,
} from '../support/screenshotSteps.js';

const TIME_ZONE = 'Europe/Dublin';
const LONG_NAME = 'Zoë Alexandra Lindqvist-Ó Súilleabháin';
const CORSO = { code: 'CORSO', plate: '262-D-8817', colour_hex: '#E8B10C' };
const TERRA = { code: 'TERRA', plate: '271-D-1042' };
const LUMO = { code: 'LUMO', plate: '262-D-5120', colour_hex: '#5B6570', status: 'maintenance' };

// These tests use a new dealer, because which seeded cars are out depends on the hour.
async function createCatalogueVehicle(backend, user, { code, ...values }) {
  const model = await backend.database
    .selectFrom('models')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  return createVehicle(backend, user, { model_id: model.id, ...values });
}

/** Creates a user whose one vehicle has an overdue, a missed and an upcoming booking. */
async function createUserWithLateBookings(backend) {
  const user = await createUser(backend);
  const vehicle = await createCatalogueVehicle(backend, user, CORSO);
  await checkOutBooking(user, await createBooking(user, vehicle, buildRelativePeriod(-85, -25)));
  await createBooking(user, vehicle, {
    customer_name: 'Hannah Byrne',
    ...buildRelativePeriod(-200, -140),
  });
  await createBooking(user, vehicle, { customer_name: LONG_NAME, ...buildRelativePeriod(30, 90) });
  return user;
}

test('the booking form', async ({ app, backend }) => {
  const { salesperson, colleague } = await createSalesTeam(backend);
  const date = addDaysToDate(getCurrentDate(TIME_ZONE), 2);
  await createBooking(colleague, await createCatalogueVehicle(backend, salesperson, CORSO), {
    start: toInstant(date, '10:00', TIME_ZONE),
    end: toInstant(date, '11:00', TIME_ZONE),
  });
  await createCatalogueVehicle(backend, salesperson, TERRA);
  await createCatalogueVehicle(backend, salesperson, LUMO);
  await app.signIn(salesperson);
  await app.openTab('Fleet');
  await expect(app.getText('Corso')).toBeVisible();

  await saveQueryStates(app, {
    name: 'booking-form',
    requestPath: '/vehicles',
    openScreen: () => app.pressButton('New booking'),
  });
  await saveScreenshotWithText(app, 'Choose a prospect', 'booking-form');

  await app.pressButton('Save booking');
  await saveScreenshotWithText(app, 'Say who the car is for.', 'booking-form-invalid');

  await app.pressButton('Choose a prospect');
  await app.page.getByRole('dialog').getByText('Priya Raman').click();
  await app.pickDateTime(/^Start, Date/, date);
  await app.pickDateTime(/^Start, Time/, '10:30');
  await app.pressButton('Save booking');
  await expect(app.getText(/^This car is already booked/)).toBeVisible();
  await saveScreenshotFromText(app, 'Already taken', 'booking-form-overlap');
});

test('a test drive from booking to return', async ({ app, backend }) => {
  const { salesperson } = await createSalesTeam(backend);
  await createCatalogueVehicle(backend, salesperson, TERRA);
  await createCatalogueVehicle(backend, salesperson, LUMO);
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  await app.pressButton('Book test drive');
  await saveScreenshotWithText(app, 'Already taken', 'booking-form-prospect');

  await app.pressButton('Save booking');
  await saveScreenshotWithText(app, 'Customer and car', 'booking');

  await app.pressButton('Check out');
  await saveScreenshotWithText(app, 'Confirm check-out', 'booking-check-out');

  await app.pressButton('Confirm check-out');
  await saveScreenshotWithText(app, /^Check the driver’s licence/, 'booking-check-out-invalid');

  await app.getControl('switch', 'Licence checked').click();
  await app.pressButton('Confirm check-out');
  await app.pressButton('Extend');
  await expect(app.getText(/^Checked out/)).toBeHidden();
  await saveScreenshotWithText(app, 'Extra time', 'booking-extend');

  await app.pressButton('Close');
  await app.pressButton('Return car');
  await app.fillField('Mileage', '4900');
  await app.pressButton('Confirm return');
  await saveScreenshotWithText(app, /^This can’t be lower/, 'booking-return-invalid');

  await app.fillField('Mileage', '5024');
  await app.chooseOption('½');
  await saveScreenshotWithText(app, /24 km driven/, 'booking-return');

  await app.pressButton('Confirm return');
  await saveScreenshotWithText(app, 'Driven', 'booking-returned');
});

test('overdue and missed bookings', async ({ app, backend }) => {
  await app.signIn(await createUserWithLateBookings(backend));
  await saveScreenshotFromText(app, 'Overdue cars', 'booking-today');

  await app.openTab('Fleet');
  await app.pressButton(/^Corso/);
  await saveScreenshotWithText(app, 'Upcoming bookings', 'fleet-vehicle-overdue');

  await app.pressButton(/^Owen Daly/);
  await saveScreenshotWithText(app, /late\.$/, 'booking-overdue');

  await app.pressButton('Back');
  await app.pressButton(/^Hannah Byrne/);
  await saveScreenshotWithText(app, 'This car was never checked out.', 'booking-missed');

  await app.pressButton('No-show');
  await saveScreenshotWithText(app, 'Keep booking', 'booking-no-show');

  await app.pressButton('Keep booking');
  await app.pressButton('Back');
  await app.pressButton(/^Zoë/);
  await saveScreenshotWithText(app, 'Reschedule', 'booking-long-text');

  await app.pressButton('Check out');
  await saveScreenshotWithText(app, 'Return it', 'booking-check-out-still-out');
});

test("a colleague's booking", async ({ app, backend }) => {
  await app.signIn(await createColleague(backend, await createUserWithLateBookings(backend)));
  await app.openTab('Fleet');
  await app.pressButton(/^Corso/);
  await app.pressButton(/^Maya Doyle’s customer.*Overdue/);
  await saveScreenshotWithText(app, 'Their details are private', 'booking-colleague');
});
