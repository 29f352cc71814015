import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createUsedCar } from '../support/stockFactories.js';

const context = await setUpTestContext();

const STOCK = [
  { make: 'Škoda', model: 'Octavia', year: 2021, mileage_km: 30000, asking: '20000' },
  {
    make: 'Peugeot',
    model: '308',
    year: 2019,
    mileage_km: 90000,
    asking: '9000',
    status: 'reserved',
  },
  { model: 'Polo', year: 2022, mileage_km: 50000, asking: null, status: 'appraised' },
  {
    model: 'Golf',
    year: 2015,
    mileage_km: 10000,
    asking: '12000',
    status: 'sold',
    vin: 'WVWZZZAUZKW123456',
  },
];

/** Creates STOCK at a new dealer, each car arriving a day after the one before. */
async function createStock() {
  const appraiser = await createUser(context, { role: 'used_sales' });
  for (const [index, values] of STOCK.entries()) {
    const car = await createUsedCar(appraiser, { vin: `WVWZZZAUZKWAAAAA${index}`, ...values });
    await updateRow(context, 'used_cars', car.id, { arrived_at: new Date(2024, 0, index + 1) });
  }
  return { listCars: async (query) => (await appraiser.api.get('/used-cars', query)).body };
}

const listModels = ({ items }) => items.map(({ model }) => model);

describe('GET /used-cars', () => {
  it('counts every status, whichever is selected', async () => {
    const { listCars } = await createStock();

    const page = await listCars({ status: 'sold' });

    assert.deepEqual(page.status_counts, { appraised: 1, in_stock: 1, reserved: 1, sold: 1 });
  });

  it('values only the cars in stock and reserved', async () => {
    const { listCars } = await createStock();

    assert.equal((await listCars()).stock_value, '29000.00');
  });

  it('omits sold cars for the status filter "current"', async () => {
    const { listCars } = await createStock();

    assert.deepEqual(listModels(await listCars({ status: 'current' })), ['308', 'Octavia', 'Polo']);
  });

  for (const [searchText, expectedModels] of [
    ['skoda', ['Octavia']],
    ['2019 308', ['308']],
    ['kw 123456', ['Golf']],
    ['%', []],
  ]) {
    it(`matches the search text "${searchText}"`, async () => {
      const { listCars } = await createStock();

      assert.deepEqual(listModels(await listCars({ search_text: searchText })), expectedModels);
    });
  }

  for (const [sort, expectedModels] of Object.entries({
    newest_arrival: ['Golf', '308', 'Octavia', 'Polo'],
    oldest_arrival: ['Octavia', '308', 'Golf', 'Polo'],
    lowest_price: ['308', 'Golf', 'Octavia', 'Polo'],
    highest_price: ['Octavia', 'Golf', '308', 'Polo'],
    lowest_mileage: ['Golf', 'Octavia', 'Polo', '308'],
    newest_year: ['Polo', 'Octavia', '308', 'Golf'],
  })) {
    it(`pages in ${sort} order`, async () => {
      const { listCars } = await createStock();

      const firstPage = await listCars({ sort, limit: 2 });
      const secondPage = await listCars({ sort, limit: 2, cursor: firstPage.next_cursor });

      assert.deepEqual([firstPage, secondPage].flatMap(listModels), expectedModels);
    });
  }

  it('refuses a cursor from another sort order', async () => {
    const { listCars } = await createStock();
    const { next_cursor: cursor } = await listCars({ sort: 'newest_arrival', limit: 1 });

    const body = await listCars({ sort: 'lowest_price', cursor });

    assert.deepEqual(body.field_errors, { cursor: 'invalid' });
  });
});
