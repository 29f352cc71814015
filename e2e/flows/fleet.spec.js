import { addDaysToDate, getCurrentDate, toInstant } from '@showlane/domain/common/dates';
import { createModel } from '../../server/test/support/catalogueFactories.js';
import {
  createColleague,
  createProspect,
  createUser,
  getRow,
} from '../../server/test/support/factories.js';
import {
  buildRelativePeriod,
  checkOutBooking,
  createBooking,
  createUserWithBooking,
  createUserWithVehicle,
  createVehicle,
} from '../../server/test/support/fleetFactories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';

const TIME_ZONE = 'Europe/Dublin';

async function openVehicle(app) {
  await app.openTab('Fleet');
  await app.pressButton(/^Terra/);
}

test('acceptance 6: a booking from 10:30 to 11:30 overlaps one from 10:00 to 11:00', async ({
  app,
  backend,
}) => {
  const date = addDaysToDate(getCurrentDate(TIME_ZONE), 3);
  const { user } = await createUserWithBooking(backend, {
    start: toInstant(date, '10:00', TIME_ZONE),
    end: toInstant(date, '11:00', TIME_ZONE),
  });
  await app.signIn(await createColleague(backend, user));
  await openVehicle(app);

  await app.pressButton('Book this car');
  await app.fillField('Customer’s name', 'Lena Fischer');
  await app.pickDateTime(/^Start, Date/, date);
  await app.pickDateTime(/^Start, Time/, '10:30');
  await app.pickDateTime(/^End, Time/, '11:30');
  await app.pressButton('Save booking');

  await expect(app.getText('This car is already booked from 10:00 to 11:00.')).toBeVisible();
});

test('acceptance 7: a car checked out at 5,000 km cannot be returned at 4,900 km', async ({
  app,
  backend,
}) => {
  const { user, booking } = await createUserWithBooking(backend, buildRelativePeriod(0, 60));
  await app.signIn(user);
  await openVehicle(app);
  await app.pressButton(/^Owen Daly/);
  await app.pressButton('Check out');
  await app.getControl('switch', 'Licence checked').click();
  await app.fillField('Mileage', '5,000');
  await app.pressButton('Confirm check-out');

  await app.pressButton('Return car');
  await app.fillField('Mileage', '4,900');
  await app.pressButton('Confirm return');

  await expect(app.getText('This can’t be lower than the mileage at check-out.')).toBeVisible();
  expect(await getRow(backend, 'bookings', booking.id)).toMatchObject({
    state: 'out',
    out_km: 5000,
  });
});

test('booking a test drive from a prospect starts on their model and moves their status', async ({
  app,
  backend,
}) => {
  const { user } = await createUserWithVehicle(backend);
  const model = await createModel(backend, { name: 'Vento' });
  const vehicle = await createVehicle(backend, user, { model_id: model.id });
  const prospect = await createProspect(user, { model_interest_id: model.id });
  await app.signIn(user);
  await app.openProspect('Priya Raman');

  await app.pressButton('Book test drive');
  await app.pressButton('Save booking');

  await expect
    .poll(async () => (await user.api.get('/bookings', { prospect_id: prospect.id })).body.items)
    .toMatchObject([{ vehicle_id: vehicle.id, calendar_event_id: expect.any(String) }]);
  expect((await getRow(backend, 'prospects', prospect.id)).status).toBe('test_drive');
});

test('a missed booking is rebooked from Today', async ({ app, backend }) => {
  const { user, booking } = await createUserWithBooking(backend, buildRelativePeriod(-90, -30));
  await app.signIn(user);

  await app.pressButton('Rebook');
  await app.pressButton('Save booking');

  await expect(app.getText('Booking updated')).toBeVisible();
  const { end } = await getRow(backend, 'bookings', booking.id);
  expect(end.getTime()).toBeGreaterThan(Date.now());
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test("a salesperson takes back a colleague's overdue car", async ({ app, backend }) => {
    const { user, vehicle } = await createUserWithVehicle(backend);
    await checkOutBooking(user, await createBooking(user, vehicle, buildRelativePeriod(-90, -30)));
    await app.signIn(await createColleague(backend, user));
    await app.openTab('Fleet');
    await app.pressButton(/^Terra Overdue/);

    await app.pressButton(/^Maya Doyle’s customer/);
    await app.pressButton('Return car');
    await app.fillField('Mileage', '5042');
    await app.pressButton('Confirm return');

    await expect(app.getControl('button', /^Terra Available .* 5,042 km/)).toBeVisible();
  });

  test('a manager adds a vehicle and starts its maintenance', async ({ app, backend }) => {
    await createModel(backend, { name: 'Corso' });
    await app.signIn(await createUser(backend, { role: 'manager' }));
    await app.openTab('Fleet');

    await app.pressButton('Add vehicle');
    await app.chooseOption('Corso');
    await app.fillField('Registration', '262-d-8817');
    await app.fillField('Mileage', '120');
    await app.pressButton('Save vehicle');
    await expect(app.getControl('heading', 'Corso')).toBeVisible();
    await app.pressButton('More actions');
    await app.pressButton('Start maintenance');
    await expect(app.getText('Start maintenance?')).toBeVisible();
    await app.pressButton('Start maintenance');

    await expect(app.getControl('button', /^Corso Maintenance 262-D-8817/)).toBeVisible();
  });
});
