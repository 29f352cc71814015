import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import {
  ENDED_VALUES,
  getRequestBody,
  openBooking,
  OUT_VALUES,
  startFleetApi,
} from './fleetFixtures';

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
