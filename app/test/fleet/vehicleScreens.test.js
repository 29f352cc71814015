import { screen } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton } from '../support/renderApp';
import { getRequestBody, openVehicle, OUT_VALUES, startFleetApi } from './fleetFixtures';

const MANAGER = { email: 'manager@showlane.test' };

describe('the vehicle detail', () => {
  it('opens the return of the booking that is out', async () => {
    await openVehicle(await startFleetApi(OUT_VALUES));

    await pressButton('Return car');

    expect(await screen.findByText('Left with 5,000 km')).toBeOnTheScreen();
  });

  it('opens the check-out of the booking that is due', async () => {
    await openVehicle(await startFleetApi());

    await pressButton('Check out');

    expect(await screen.findByRole('button', { name: 'Confirm check-out' })).toBeOnTheScreen();
  });

  it("offers no check-out of a colleague's booking", async () => {
    await openVehicle(await startFleetApi({ is_customer_visible: false }));

    expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
  });

  it('lets a manager end maintenance from the action bar', async () => {
    const fakeApi = await startFleetApi({}, { status: 'maintenance' });
    await openVehicle(fakeApi, MANAGER);

    await pressButton('End maintenance');
    await screen.findByText('End maintenance?');
    await pressButton('End maintenance');
    await screen.findByText('Maintenance ended');

    expect(getRequestBody(fakeApi, 'PATCH /vehicles/:id')).toEqual({ status: 'available' });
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
    await openVehicle(fakeApi, MANAGER);

    await pressButton('More actions');
    await pressButton('Edit vehicle');
    await fillField('Registration', '262-D-8817');
    await pressButton('Save vehicle');

    expect(await screen.findByText(/^This registration is already in the fleet/)).toBeOnTheScreen();
  });
});
