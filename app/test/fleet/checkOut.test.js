import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/renderApp';
import { getRequestBody, openBooking, startFleetApi } from './fleetFixtures';
import { buildBooking, buildVehicle } from './fleetRecords';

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

  it('warns when the mileage is lower than the last recorded', async () => {
    await openBooking(await startFleetApi());
    await pressButton('Check out');

    await fillField('Mileage', '500');

    expect(await screen.findByText(/^Lower than the 5,000 km/)).toBeOnTheScreen();
  });

  it('warns when the vehicle has an earlier booking', async () => {
    const earlierBooking = buildBooking(buildVehicle(), { customer_name: 'Lena Fischer' });
    await openBooking(await startFleetApi({ startOffset: 120 }, { next_booking: earlierBooking }));

    await pressButton('Check out');

    expect(await screen.findByText(/^Lena Fischer has this car first/)).toBeOnTheScreen();
  });
});
