import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import map from 'lodash/map.js';
import { createModel } from '../support/catalogueFactories.js';
import { createColleague, createDealer, createUser, updateRow } from '../support/factories.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import { closeAsDuplicate, insertActivity } from '../support/pipelineFactories.js';
import { createQuote } from '../support/quoteFactories.js';
import {
  createDealerTeam,
  fetchReport,
  insertLostProspect,
  insertProspect,
  insertSale,
  JUNE,
  JUNE_INSTANT,
} from '../support/reportFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createUsedCar } from '../support/stockFactories.js';

const context = await setUpTestContext();

async function insertTestDrive(user, prospect, values = {}) {
  const booking = await createBooking(user, await createVehicle(context, user), {
    prospect_id: prospect.id,
  });
  await updateRow(context, 'bookings', booking.id, { start: JUNE_INSTANT, ...values });
}

describe('figures', () => {
  test('calculates conversion from the prospects closed in the period', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson);
    await insertLostProspect(context, salesperson);
    await insertLostProspect(context, salesperson, { closed_at: '2024-07-10T09:00:00Z' });
    await insertProspect(context, salesperson);

    const { totals } = await fetchReport(manager, 'kpis');

    assert.equal(totals.conversion_rate, 0.5);
  });

  test('returns null for a rate with nothing to divide by', async () => {
    const { manager } = await createDealerTeam(context);

    const { totals } = await fetchReport(manager, 'headline');

    assert.deepEqual([totals.conversion_rate, totals.test_drive_rate], [null, null]);
  });

  test('counts a prospect with two test drives once in the test-drive rate', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const prospect = await insertProspect(context, salesperson);
    await insertTestDrive(salesperson, prospect);
    await insertTestDrive(salesperson, prospect);
    await insertProspect(context, salesperson);

    const { totals } = await fetchReport(manager, 'kpis');

    assert.equal(totals.test_drive_rate, 0.5);
  });

  test('leaves cancelled bookings out of the test-drive rate', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertTestDrive(salesperson, await insertProspect(context, salesperson), {
      state: 'cancelled',
    });

    const { totals } = await fetchReport(manager, 'kpis');

    assert.equal(totals.test_drive_rate, 0);
  });

  test('counts a registration by its own date, not the date of the sale', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson, {
      sold_at: '2024-05-20T09:00:00Z',
      registered_at: JUNE.to,
    });

    const { totals } = await fetchReport(manager, 'kpis');

    assert.deepEqual([totals.sales_count, totals.registration_count], [0, 1]);
  });

  test('splits sales and registrations into new and used', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const usedCar = await createUsedCar(manager);
    await insertSale(context, salesperson, { used_car_id: usedCar.id, registered_at: JUNE.to });
    await insertSale(context, salesperson);
    await insertSale(context, salesperson);

    const { totals } = await fetchReport(manager, 'kpis');

    assert.deepEqual([totals.new_sales_count, totals.used_sales_count], [2, 1]);
    assert.deepEqual([totals.new_registration_count, totals.used_registration_count], [0, 1]);
  });

  test('counts a voided sale nowhere', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const sale = await insertSale(context, salesperson, { registered_at: JUNE.to });
    await manager.api.post(`/prospects/${sale.prospect_id}/reopen`);

    const { totals } = await fetchReport(manager, 'kpis');

    assert.deepEqual(
      [totals.sales_count, totals.sales_amount, totals.registration_count, totals.won_count],
      [0, '0.00', 0, 0],
    );
  });

  test('counts a prospect closed as a duplicate nowhere', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const duplicate = await insertProspect(context, salesperson);
    await closeAsDuplicate(manager, duplicate, await insertProspect(context, salesperson));
    await updateRow(context, 'prospects', duplicate.id, { closed_at: JUNE_INSTANT });

    const { totals } = await fetchReport(manager, 'kpis');

    assert.deepEqual([totals.prospect_count, totals.lost_count], [1, 0]);
  });

  test('bounds the period in the time zone of each dealer, last day included', async () => {
    const { dealer, salesperson } = await createDealerTeam(context, { time_zone: 'Asia/Tokyo' });
    const director = await createUser(context, { role: 'director', org_id: dealer.parent_id });
    await insertSale(context, salesperson, { sold_at: '2024-05-31T23:59:59+09:00', amount: 1 });
    await insertSale(context, salesperson, { sold_at: '2024-06-01T00:00:00+09:00', amount: 10 });
    await insertSale(context, salesperson, { sold_at: '2024-06-30T23:59:59+09:00', amount: 100 });
    await insertSale(context, salesperson, { sold_at: '2024-07-01T00:00:00+09:00', amount: 1000 });

    const { totals } = await fetchReport(director, 'kpis');

    assert.equal(totals.sales_amount, '110.00');
  });

  test('returns the figures of the previous period', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson, { sold_at: '2024-05-01T09:00:00Z' });

    const { previous } = await fetchReport(manager, 'kpis');

    assert.deepEqual(
      [previous.from, previous.to, previous.sales_count],
      ['2024-05-01', '2024-05-31', 1],
    );
  });
});

describe('charts', () => {
  test('includes months without sales in the trend', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson, { sold_at: '2024-02-29T09:00:00Z' });
    await insertSale(context, salesperson);

    const { months } = await fetchReport(manager, 'kpis');

    assert.deepEqual(map(months, 'sales_count'), [0, 1, 0, 0, 0, 1]);
  });

  test('ranks sales by model', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const terra = await createModel(context, { name: 'Terra' });
    await insertSale(context, salesperson);
    await insertSale(context, salesperson, { model_id: terra.id });
    await insertSale(context, salesperson, { model_id: terra.id });

    const { models } = await fetchReport(manager, 'kpis');

    assert.deepEqual(models[0], { model_id: terra.id, name: 'Terra', sales_count: 2 });
  });

  test('groups sales by the source of their prospect', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson, { source: 'web' });
    await insertProspect(context, salesperson, { source: 'phone' });

    const { sources } = await fetchReport(manager, 'kpis');

    assert.deepEqual(sources, [{ source: 'web', sales_count: 1 }]);
  });

  test('counts a lost prospect in the funnel up to the stage that it reached', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertProspect(context, salesperson);
    await insertLostProspect(context, salesperson, { last_open_status: 'test_drive' });
    await insertSale(context, salesperson);

    const { funnel } = await fetchReport(manager, 'kpis');

    assert.deepEqual(map(funnel, 'prospect_count'), [3, 2, 2, 1, 1]);
  });
});

describe('team monitor', () => {
  test('keeps credit for activities, test drives and quotes after a reassignment', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const prospect = await insertProspect(context, salesperson);
    const quote = await createQuote(salesperson, prospect, {
      model_id: (await createModel(context)).id,
    });
    await updateRow(context, 'quotes', quote.id, { created_at: JUNE_INSTANT });
    await insertActivity(context, prospect, { done_at: JUNE_INSTANT });
    await insertTestDrive(salesperson, prospect);
    await updateRow(context, 'prospects', prospect.id, { owner_id: manager.id });

    const { rows } = await fetchReport(manager, 'team');

    assert.deepEqual(
      rows.map((row) => [row.id, row.activity_count, row.test_drive_count, row.quote_count]),
      [[salesperson.id, 1, 1, 1]],
    );
  });

  test('lists someone who has left only in periods in which they have figures', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(
      context,
      await createColleague(context, salesperson, { name: 'Aoife Byrne', active: false }),
    );
    await createColleague(context, salesperson, { name: 'Brian Kelly', active: false });

    const { rows } = await fetchReport(manager, 'team');

    assert.deepEqual(map(rows, 'name'), ['Aoife Byrne', salesperson.name]);
  });

  test('keeps an unnamed row for someone who moved to another dealer', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await insertSale(context, salesperson);
    await updateRow(context, 'users', salesperson.id, { org_id: (await createDealer(context)).id });

    const { rows } = await fetchReport(manager, 'team');

    assert.deepEqual([rows[0].name, rows[0].sales_count], [null, 1]);
  });
});

describe('access and input', () => {
  for (const role of ['sales', 'used_sales', 'admin']) {
    test(`returns 403 for role ${role}`, async () => {
      const user = await createUser(context, { role });

      assert.equal((await user.api.get('/reports/kpis')).status, 403);
    });
  }

  test('returns 404 for an organisation above the user', async () => {
    const { dealer, manager } = await createDealerTeam(context);

    const response = await manager.api.get('/reports/kpis', { org_id: dealer.parent_id });

    assert.equal(response.status, 404);
  });

  test('returns 404 for a salesperson of another dealer', async () => {
    const { manager } = await createDealerTeam(context);

    const response = await manager.api.get('/reports/kpis', {
      user_id: (await createUser(context)).id,
    });

    assert.equal(response.status, 404);
  });

  for (const [query, expectedCode] of [
    [{ from: '2024-06-02', to: '2024-06-01' }, 'period_reversed'],
    [{ from: '2010-01-01', to: '2024-06-01' }, 'period_too_long'],
    [{ from: '2024-02-01', to: '2024-02-30' }, 'invalid'],
    [{ from: '2024-06-01' }, 'required'],
  ]) {
    test(`refuses the period ${JSON.stringify(query)} as ${expectedCode}`, async () => {
      const { manager } = await createDealerTeam(context);

      const response = await manager.api.get('/reports/kpis', query);

      assert.deepEqual([response.status, response.body.field_errors], [422, { to: expectedCode }]);
    });
  }
});
