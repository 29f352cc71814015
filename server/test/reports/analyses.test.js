import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { createUser } from '../support/factories.js';
import { insertActivity } from '../support/pipelineFactories.js';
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

const context = await setUpTestContext();

const FOLLOW_UP = { created_at: JUNE_INSTANT, due_at: '2024-06-12T10:00:00+01:00' };

const insertLossToCompetitor = (user, name) =>
  insertLostProspect(context, user, { lost_reason: 'competitor', lost_competitor: name });

/** Creates a dealer that converts 0%, in a region that converts 50%. */
async function createWeakDealerTeam() {
  const team = await createDealerTeam(context);
  const { salesperson: neighbour } = await createDealerTeam(context, {
    parent_id: team.dealer.parent_id,
    name: 'Aurel Swords',
  });
  await insertLostProspect(context, team.salesperson);
  await insertSale(context, neighbour);
  return { ...team, neighbour };
}

describe('lost sales', () => {
  test('ranks the reasons', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    for (const reason of ['finance', 'no_stock', 'no_stock']) {
      await insertLostProspect(context, salesperson, { lost_reason: reason });
    }

    const { reasons } = await fetchReport(manager, 'lost-sales');

    assert.deepEqual(reasons, [
      { lost_reason: 'no_stock', lost_count: 2 },
      { lost_reason: 'finance', lost_count: 1 },
    ]);
  });

  test('merges the spellings of a competitor under the most frequent one', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    for (const name of ['toyota ', 'Toyota', 'Toyota', 'TOYOTA', 'Škoda', 'Škoda', 'skoda']) {
      await insertLossToCompetitor(salesperson, name);
    }

    const { competitors } = await fetchReport(manager, 'lost-sales');

    assert.deepEqual(competitors, [
      { name: 'Toyota', lost_count: 4 },
      { name: 'Škoda', lost_count: 3 },
    ]);
  });

  test('sums the competitors after the first ten', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    for (const name of 'ABCDEFGHIJKL') await insertLossToCompetitor(salesperson, name);

    const report = await fetchReport(manager, 'lost-sales');

    assert.deepEqual([report.competitors.length, report.other_competitors_lost_count], [10, 2]);
  });
});

describe('process quality', () => {
  test('averages the time to first contact over contacted prospects', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    for (const instant of ['2024-06-10T09:30:00Z', '2024-06-10T10:30:00Z', null]) {
      await insertProspect(context, salesperson, { first_contacted_at: instant });
    }

    const { totals } = await fetchReport(manager, 'process-quality');

    assert.equal(totals.first_contact_minutes, 60);
  });

  for (const [description, values, expectedRate] of [
    ['done at the end of its due day', { done_at: '2024-06-12T23:59:00+01:00' }, 1],
    ['done after its due day', { done_at: '2024-06-13T00:01:00+01:00' }, 0],
    ['still open after its due day', {}, 0],
    ['cancelled after its due day', { cancelled_at: '2024-06-13T09:00:00+01:00' }, 0],
    ['cancelled on its due day', { cancelled_at: '2024-06-12T17:00:00+01:00' }, null],
    ['logged as already done', { done_at: JUNE_INSTANT, due_at: JUNE_INSTANT }, null],
  ]) {
    test(`gives follow_up_rate ${expectedRate} for an activity ${description}`, async () => {
      const { salesperson, manager } = await createDealerTeam(context);
      await insertActivity(context, await insertProspect(context, salesperson), {
        ...FOLLOW_UP,
        ...values,
      });

      const { totals } = await fetchReport(manager, 'process-quality');

      assert.equal(totals.follow_up_rate, expectedRate);
    });
  }

  test('counts an open prospect with two planned steps once', async () => {
    const { salesperson, manager } = await createDealerTeam(context);
    const prospect = await insertProspect(context, salesperson);
    await insertActivity(context, prospect);
    await insertActivity(context, prospect);
    await insertProspect(context, salesperson);
    await insertLostProspect(context, salesperson);

    const { totals } = await fetchReport(manager, 'process-quality');

    assert.equal(totals.next_step_rate, 0.5);
  });

  test('names the metric in which a dealer is furthest behind its region', async () => {
    const { manager } = await createWeakDealerTeam();

    const { weakest } = await fetchReport(manager, 'process-quality');

    assert.deepEqual(weakest, { metric: 'conversion_rate', is_behind: true });
  });

  test('gives a manager the same regional benchmark as a director', async () => {
    const { dealer, manager, neighbour } = await createWeakDealerTeam();
    const prospect = await insertProspect(context, neighbour, {
      first_contacted_at: FOLLOW_UP.due_at,
    });
    await insertActivity(context, prospect, { ...FOLLOW_UP, done_at: FOLLOW_UP.due_at });
    await insertActivity(context, prospect, FOLLOW_UP);
    const director = await createUser(context, { role: 'director' });

    const managerReport = await fetchReport(manager, 'process-quality');
    const directorReport = await fetchReport(director, 'process-quality', { org_id: dealer.id });

    assert.equal(managerReport.benchmark.conversion_rate, 0.5);
    assert.deepEqual(managerReport.benchmark, directorReport.benchmark);
  });

  test('compares a salesperson with their dealer', async () => {
    const { dealer, salesperson, manager } = await createWeakDealerTeam();

    const { benchmark } = await fetchReport(manager, 'process-quality', {
      user_id: salesperson.id,
    });

    assert.deepEqual([benchmark.name, benchmark.conversion_rate], [dealer.name, 0]);
  });

  test('compares the national organisation with its previous period', async () => {
    const director = await createUser(context, { role: 'director' });

    const { benchmark } = await fetchReport(director, 'process-quality');

    assert.deepEqual(
      [benchmark.name, benchmark.from, benchmark.to],
      [null, '2024-05-01', '2024-05-31'],
    );
  });

  test('denies a salesperson the parent sums in SQL', async () => {
    const { salesperson } = await createDealerTeam(context);
    const query = sql`SELECT sum_parent_process_measures(${JUNE.from}, ${JUNE.to})`;

    await assert.rejects(
      salesperson.runTransaction((transaction) => query.execute(transaction)),
      /permission denied/,
    );
  });
});
