import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildProspect } from '../support/records';
import { fillField, pressButton, pressControl } from '../support/renderApp';
import { APPRAISER_EMAIL, buildUsedCar, openStockTab, openUsedCar } from './stockFixtures';

const getLatestQuery = (fakeApi) => fakeApi.listRequests('GET /used-cars').at(-1).query;

describe('StockListScreen', () => {
  it('shows the stock value', async () => {
    await openStockTab({ cars: [buildUsedCar()] });

    expect(await screen.findByText('€29,900')).toBeOnTheScreen();
  });

  it('counts every status but sold under Unsold', async () => {
    await openStockTab({
      cars: ['appraised', 'reserved', 'sold'].map((status) => buildUsedCar({ status })),
    });

    expect(await screen.findByRole('radio', { name: 'Unsold 2' })).toBeChecked();
  });

  it('shows the empty state for a dealer with no cars', async () => {
    await openStockTab();

    expect(await screen.findByText('No used cars yet')).toBeOnTheScreen();
  });

  it('offers to clear a search that matches nothing', async () => {
    await openStockTab();

    await fillField('Make, model, year or VIN', 'zzz');

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('requests the chosen sort order', async () => {
    const { fakeApi } = await openStockTab();
    await screen.findByText('No used cars yet');

    await pressButton('Sort by');
    await pressControl('radio', 'Lowest price');

    await waitFor(() => expect(getLatestQuery(fakeApi).sort).toBe('lowest_price'));
  });

  it('offers a director no way to add a car', async () => {
    await openStockTab({ email: 'director@showlane.test' });

    await screen.findByText('No used cars yet');

    expect(screen.queryByRole('button', { name: /^Add (car|a trade-in)/ })).toBeNull();
  });
});

describe('UsedCarDetailScreen', () => {
  it('shares a listing without the appraisal', async () => {
    const { services } = await openUsedCar(
      buildUsedCar({ appraisal: '12000.00' }),
      APPRAISER_EMAIL,
    );

    await pressButton('Share listing');

    expect(services.fileSharing.shareText).toHaveBeenCalledWith(
      '2019 Volkswagen Golf · €14,950\n64,000 km · Hatchback · Blue\nAurel Northgate',
    );
  });

  it('shows used-car staff the margin', async () => {
    await openUsedCar(buildUsedCar({ appraisal: '12000.00' }), APPRAISER_EMAIL);

    expect(await screen.findByText('€2,950')).toBeOnTheScreen();
  });

  it("offers a salesperson no action on a colleague's reservation", async () => {
    await openUsedCar(
      buildUsedCar({
        status: 'reserved',
        reserved_owner_id: randomUUID(),
        reserved_owner_name: 'Conor Walsh',
      }),
    );

    await screen.findByText('Conor Walsh’s customer');

    expect(screen.queryByRole('button', { name: /Release|Quote|Edit car/ })).toBeNull();
  });

  it('says so when a colleague reserved the car first', async () => {
    const { fakeApi } = await openUsedCar(buildUsedCar());
    fakeApi.setHandler('GET /prospects', () => ({ items: [buildProspect()], next_cursor: null }));
    fakeApi.setHandler('POST /used-cars/:id/reserve', () => {
      throw new FakeApiError(409, 'car_reserved');
    });

    await pressButton('Reserve');
    await pressButton(/Priya Raman/);

    expect(await screen.findByText('This car is reserved for another customer.')).toBeOnTheScreen();
  });

  it('releases a reservation once confirmed', async () => {
    const car = buildUsedCar({ status: 'reserved' });
    const { fakeApi } = await openUsedCar(car, APPRAISER_EMAIL);
    fakeApi.setHandler('POST /used-cars/:id/release', () =>
      Object.assign(car, { status: 'in_stock' }),
    );

    await pressButton('Release');
    await pressButton('Release car');

    expect(await screen.findByRole('button', { name: 'Reserve' })).toBeOnTheScreen();
  });

  it('opens a listed car offline', async () => {
    const { services } = await openStockTab({ cars: [buildUsedCar()] });
    await screen.findByText('Volkswagen Golf');
    act(() => services.network.setReachable(false));

    await pressButton(/Volkswagen Golf/);

    expect(await screen.findByText('WVWZZZAUZKW123456')).toBeOnTheScreen();
  });

  it('saves the appraisal and the offer as separate amounts', async () => {
    const car = buildUsedCar({
      status: 'appraised',
      is_awaiting_appraisal: true,
      appraisal: null,
      trade_in_owner_id: randomUUID(),
    });
    await openUsedCar(car, APPRAISER_EMAIL);

    await pressButton('Appraise');
    await fillField('Appraisal value', '9,000');
    await fillField('Offer to the customer', '8500');
    await pressButton('Save appraisal');

    await screen.findByText('Appraisal saved');
    expect(car).toMatchObject({ appraisal: '9000.00', trade_in_offer: '8500.00' });
  });
});
