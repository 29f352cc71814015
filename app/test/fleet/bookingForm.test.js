import { act, screen } from '@testing-library/react-native';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton, pressControl } from '../support/renderApp';
import { getRequestBody, openBooking, openVehicle, startFleetApi } from './fleetFixtures';

async function submitNewBooking(fakeApi) {
  await openVehicle(fakeApi);
  await pressButton('Book this car');
  await fillField('Customer’s name', 'Lena Fischer');
  await pressButton('Save booking');
}

describe('the booking form', () => {
  it('names the overlapping period of a 409', async () => {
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

  it('shows a stored phone in national format', async () => {
    await openBooking(await startFleetApi());

    await pressButton('Reschedule');

    expect(await screen.findByDisplayValue('085 012 3456')).toBeOnTheScreen();
  });
});
