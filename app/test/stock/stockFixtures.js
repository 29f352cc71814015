import { randomUUID } from 'node:crypto';
import countBy from 'lodash/countBy';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

export const APPRAISER_EMAIL = 'used@showlane.test';

export const buildUsedCar = (values) => ({
  id: randomUUID(),
  dealer_name: 'Aurel Northgate',
  dealer_phone: null,
  vin: 'WVWZZZAUZKW123456',
  make: 'Volkswagen',
  model: 'Golf',
  year: 2019,
  mileage_km: 64000,
  body_style: 'hatchback',
  colour_hex: '#1F4E9C',
  status: 'in_stock',
  asking: '14950.00',
  is_awaiting_appraisal: false,
  trade_in_prospect_id: null,
  trade_in_owner_id: null,
  trade_in_offer: null,
  reserved_prospect_id: null,
  reserved_owner_id: null,
  arrived_at: new Date().toISOString(),
  sales: [],
  ...values,
});

/** Starts a fake API that holds `cars`, signs in, and opens the Stock tab. */
export async function openStockTab({ cars = [], email } = {}) {
  const fakeApi = await startFakeApi();
  const findCar = ({ params }) => cars.find((car) => car.id === params.id);
  fakeApi.setHandler('GET /used-cars', () => ({
    items: cars,
    next_cursor: null,
    status_counts: countBy(cars, 'status'),
    stock_value: '29900.00',
  }));
  fakeApi.setHandler('GET /used-cars/:id', findCar);
  fakeApi.setHandler('PATCH /used-cars/:id', (request) =>
    Object.assign(findCar(request), request.body),
  );

  const services = await renderSignedInApp(fakeApi, { email });
  await pressControl('tab', 'Stock');
  return { fakeApi, services };
}

export async function openUsedCar(car, email) {
  const app = await openStockTab({ cars: [car], email });
  await pressButton(/Volkswagen Golf/);
  return app;
}

export async function fillCarForm(overrides) {
  const textByLabel = {
    VIN: 'wvw zzzauz kw123456',
    Make: 'Volkswagen',
    Model: 'Golf',
    Year: '2019',
    Mileage: '64,000',
    'Asking price': '14950',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}
