import { act, fireEvent, screen } from '@testing-library/react-native';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { buildToday } from '../support/records';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';
import { buildBooking, buildVehicle } from './fleetRecords';

const OUT_VALUES = { state: 'out', licence_checked: true, out_km: 5000, fuel_out: 75 };
const ENDED_VALUES = { startOffset: -90 };

/** Starts a fake API that has one vehicle with one booking, and accepts every write to them. */
async function startFleetApi(bookingValues) {
  const fakeApi = await startFakeApi();
  const vehicle = buildVehicle();
  const booking = buildBooking(vehicle, bookingValues);
  fakeApi.setHandler('GET /vehicles', () => ({ items: [vehicle], next_cursor: null }));
  fakeApi.setHandler('GET /vehicles/:id', () => vehicle);
  fakeApi.setHandler('PATCH /vehicles/:id', () => vehicle);
  fakeApi.setHandler('GET /bookings', () => ({ items: [booking], next_cursor: null }));
  fakeApi.setHandler('GET /bookings/:id', () => booking);
  fakeApi.setHandler('PATCH /bookings/:id', () => booking);
  fakeApi.setHandler('POST /bookings/:id/:action', () => booking);
  return { ...fakeApi, booking };
}

async function openVehicle(fakeApi, options) {
  const services = await renderSignedInApp(fakeApi, options);
  await pressControl('tab', 'Fleet');
  await pressButton(/^Terra/);
  await screen.findByText('Upcoming bookings');
  return services;
}

async function openBooking(fakeApi, options) {
  await openVehicle(fakeApi, options);
  await pressButton(/^(Owen Daly|Conor Walsh)/);
  await screen.findByText('Customer and car');
}

async function submitNewBooking(fakeApi) {
  await openVehicle(fakeApi);
  await pressButton('Book this car');
  await fillField('Customer’s name', 'Lena Fischer');
  await pressButton('Save booking');
}

const getRequestBody = (fakeApi, route) => fakeApi.listRequests(route)[0].body;

describe('the booking form', () => {
  it('names the clashing time of a 409', async () => {
    const fakeApi = await startFleetApi();
    fakeApi.setHandler('POST /bookings', () => {
      throw new FakeApiError(409, 'booking_overlap', {
        overlap: { start: '2099-07-01T09:00:00Z', end: '2099-07-01T10:00:00Z' },
      });
    });

    await submitNewBooking(fakeApi);

    expect(
      await screen.findByText('This car is already booked from 10:00 to 11:00.'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed name when the connection drops', async () => {
    const fakeApi = await startFleetApi();
    fakeApi.setHandler('POST /bookings', () => DROP_CONNECTION);

    await submitNewBooking(fakeApi);

    await screen.findByText(/^Bookings need a connection/);
    expect(screen.getByDisplayValue('Lena Fischer')).toBeOnTheScreen();
  });

  it('says that it needs a connection when opened offline', async () => {
    const { network } = await openVehicle(await startFleetApi());
    act(() => network.setReachable(false));

    await pressButton('Book this car');

    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  });

  it('sends only the changed fields when rescheduling', async () => {
    const fakeApi = await startFleetApi();
    await openBooking(fakeApi);

    await pressButton('Reschedule');
    await pressControl('radio', '2 hours');
    await pressButton('Save booking');
    await screen.findByText('Booking updated');

    expect(Object.keys(getRequestBody(fakeApi, 'PATCH /bookings/:id'))).toEqual(['end']);
  });
});

describe('check-out', () => {
  it('asks for the licence check', async () => {
    await openBooking(await startFleetApi());

    await pressButton('Check out');
    await pressButton('Confirm check-out');

    expect(await screen.findByText(/^Check the driver’s licence/)).toBeOnTheScreen();
  });

  it("sends the vehicle's mileage and the fuel level from the slider", async () => {
    const fakeApi = await startFleetApi({ licence_checked: true });
    await openBooking(fakeApi);

    await pressButton('Check out');
    fireEvent(await screen.findByLabelText('Fuel or charge'), 'valueChange', 0);
    await pressButton('Confirm check-out');
    await screen.findByText(/^Checked out/);

    expect(getRequestBody(fakeApi, 'POST /bookings/:id/check-out')).toEqual({
      licence_checked: true,
      out_km: 5000,
      fuel_out: 0,
    });
  });
});

describe('the booking detail', () => {
  it("offers a return, but no extension, of a colleague's booking", async () => {
    const hiddenCustomer = {
      is_customer_visible: false,
      customer_name: null,
      customer_phone: null,
    };

    await openBooking(await startFleetApi({ ...OUT_VALUES, ...hiddenCustomer }));

    expect(screen.getByRole('button', { name: 'Return car' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Extend' })).toBeNull();
  });

  it('offers a director no return', async () => {
    await openBooking(await startFleetApi(OUT_VALUES), { email: 'director@showlane.test' });

    expect(screen.queryByRole('button', { name: 'Return car' })).toBeNull();
  });

  it('extends an overdue booking from the current time', async () => {
    const fakeApi = await startFleetApi({ ...OUT_VALUES, ...ENDED_VALUES });
    await openBooking(fakeApi);

    await pressButton('Extend');
    await pressButton('Extend booking');
    await screen.findByText(/^Now due back/);

    const { end } = getRequestBody(fakeApi, 'PATCH /bookings/:id');
    expect(Date.parse(end)).toBeGreaterThan(Date.now());
  });
});

describe('Today', () => {
  it('calls the customer of an overdue car', async () => {
    const fakeApi = await startFleetApi({ ...OUT_VALUES, ...ENDED_VALUES });
    fakeApi.setHandler('GET /today', () => buildToday({ overdue_bookings: [fakeApi.booking] }));
    const { links } = await renderSignedInApp(fakeApi);

    await pressButton('Call Owen Daly');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+353850123456');
  });

  it('cancels a missed booking as a no-show once confirmed', async () => {
    const fakeApi = await startFleetApi(ENDED_VALUES);
    fakeApi.setHandler('GET /today', () => buildToday({ missed_bookings: [fakeApi.booking] }));
    await renderSignedInApp(fakeApi);

    await pressButton('No-show');
    await pressButton('Mark as no-show');
    await screen.findByText('Marked as a no-show');

    expect(getRequestBody(fakeApi, 'POST /bookings/:id/cancel')).toEqual({
      no_show: true,
    });
  });
});

describe('the vehicle form', () => {
  it('shows a duplicate plate under its field', async () => {
    const fakeApi = await startFleetApi();
    fakeApi.setHandler('PATCH /vehicles/:id', () => {
      throw new FakeApiError(409, 'duplicate_plate', {
        field_errors: { plate: 'duplicate_plate' },
      });
    });
    await openVehicle(fakeApi, { email: 'manager@showlane.test' });

    await pressButton('More actions');
    await pressButton('Edit vehicle');
    await fillField('Registration', '262-D-8817');
    await pressButton('Save vehicle');

    expect(await screen.findByText(/^This registration is already in the fleet/)).toBeOnTheScreen();
  });
});
