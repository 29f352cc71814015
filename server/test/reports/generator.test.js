import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { GENERATOR_METRICS } from '@showlane/domain/reports/metricSets';
import Papa from 'papaparse';
import { createModel } from '../support/catalogueFactories.js';
import { createColleague, createUser, postRecord } from '../support/factories.js';
import { insertActivity } from '../support/pipelineFactories.js';
import {
  createDealerTeam,
  insertLostProspect,
  insertProspect,
  insertSale,
  JUNE_INSTANT,
  REPORT_DEFINITION,
} from '../support/reportFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const runReport = (user, values) =>
  postRecord(user, '/reports/custom', { ...REPORT_DEFINITION, ...values });
const exportReport = (user, values) =>
  postRecord(user, '/reports/custom.csv', { ...REPORT_DEFINITION, ...values });
const saveReport = (user, values) =>
  postRecord(user, '/saved-reports', { ...REPORT_DEFINITION, name: 'League table', ...values });

describe('running', () => {
  test('groups by dealer within the chosen region', async () => {
    const { dealer, salesperson } = await createDealerTeam(context);
    await insertSale(context, salesperson);
    await insertSale(context, await createUser(context));
    const director = await createUser(context, { role: 'director' });

    const { rows } = await runReport(director, {
      metrics: ['sales_count'],
      group_by: 'dealer',
      filters: { org_id: dealer.parent_id },
    });

    assert.deepEqual(rows, [{ id: dealer.id, name: dealer.name, sales_count: 1 }]);
  });

  test('filters activities by the source of their prospect', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    for (const source of ['web', 'phone']) {
      await insertActivity(context, await insertProspect(context, salesperson, { source }), {
        done_at: JUNE_INSTANT,
      });
    }

    const { totals } = await runReport(manager, {
      metrics: ['activity_count'],
      filters: { source: 'web' },
    });

    assert.equal(totals.activity_count, 1);
  });

  test('filters sales by the model sold and prospects by the model of interest', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const model = await createModel(context);
    await insertSale(context, salesperson, { model_id: model.id });
    await insertSale(context, salesperson);
    await insertProspect(context, salesperson, { model_interest_id: model.id });

    const { totals } = await runReport(manager, {
      metrics: ['sales_count', 'prospect_count'],
      filters: { model_id: model.id },
    });

    assert.deepEqual(totals, { sales_count: 1, prospect_count: 1 });
  });

  test('works out a preset period on the day of the run', async (testContext) => {
    const { manager } = await createDealerTeam(context);
    testContext.mock.timers.enable({ apis: ['Date'], now: Date.parse('2024-03-15T12:00:00Z') });

    const { period } = await runReport(manager, { period_preset: 'last_month' });

    assert.deepEqual(period, { from: '2024-02-01', to: '2024-02-29' });
  });

  for (const [values, expectedErrors] of [
    [{ metrics: [] }, { metrics: 'metric_required' }],
    [{ metrics: ['margin'] }, { 'metrics.0': 'invalid' }],
    [{ group_by: 'colour' }, { group_by: 'invalid' }],
    [{ filters: { model_id: randomUUID() } }, { 'filters.model_id': 'unknown_record' }],
    [{ to: '2024-05-01' }, { to: 'period_reversed' }],
  ]) {
    test(`refuses a definition with ${JSON.stringify(expectedErrors)}`, async () => {
      const { manager } = await createDealerTeam(context);

      const response = await manager.api.post('/reports/custom', {
        ...REPORT_DEFINITION,
        ...values,
      });

      assert.deepEqual([response.status, response.body.field_errors], [422, expectedErrors]);
    });
  }
});

describe('CSV', () => {
  test('writes bare numbers, an empty cell for a missing rate, and a total', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await createColleague(context, salesperson);
    await insertSale(context, salesperson, { amount: '19950.50' });
    await insertLostProspect(context, salesperson);
    await insertLostProspect(context, salesperson);

    const csv = await exportReport(manager, { metrics: ['sales_amount', 'conversion_rate'] });

    assert.deepEqual(csv.trim().split('\r\n'), [
      'Salesperson,Dealer,Revenue,Conversion (%)',
      'Conor Walsh,Aurel Northgate,0.00,',
      'Maya Doyle,Aurel Northgate,19950.50,33.3',
      'Total,,19950.50,33.3',
    ]);
  });

  test('has a heading for every metric that the generator offers', async () => {
    const { manager } = await createDealerTeam(context);
    const metrics = Object.values(GENERATOR_METRICS).flat();

    const [headings] = Papa.parse(
      await exportReport(manager, { metrics, group_by: 'dealer' }),
    ).data;

    assert.equal(new Set(headings.filter(Boolean)).size, metrics.length + 1);
  });
});

describe('saved reports', () => {
  test('reruns a saved report with its filters', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    await saveReport(manager, { filters: { source: 'web' } });
    await insertSale(context, salesperson, { source: 'web' });
    await insertSale(context, salesperson);
    const { body: page } = await manager.api.get('/saved-reports');

    const { totals } = await postRecord(manager, '/reports/custom', page.items[0]);

    assert.equal(totals.sales_count, 1);
  });

  test('stores a repeated save once', async () => {
    const { manager } = await createDealerTeam(context);
    const savedReport = await saveReport(manager, { id: randomUUID() });

    await saveReport(manager, { id: savedReport.id });

    assert.deepEqual((await manager.api.get('/saved-reports')).body.items, [savedReport]);
  });

  test('deletes a saved report', async () => {
    const { manager } = await createDealerTeam(context);
    const { id } = await saveReport(manager);

    await manager.api.delete(`/saved-reports/${id}`);

    assert.deepEqual((await manager.api.get('/saved-reports')).body.items, []);
  });

  for (const method of ['get', 'delete']) {
    test(`returns 404 when a colleague tries to ${method} it`, async () => {
      const { manager } = await createDealerTeam(context);
      const colleague = await createColleague(context, manager, { role: 'manager' });
      const { id } = await saveReport(manager);

      assert.equal((await colleague.api[method](`/saved-reports/${id}`)).status, 404);
    });
  }
});
