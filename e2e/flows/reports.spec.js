import { readFile } from 'node:fs/promises';
import {
  createColleague,
  createProspect,
  createRegion,
  createUser,
  postRecord,
} from '../../server/test/support/factories.js';
import {
  createDealerTeam,
  insertLostProspect,
  insertSale,
  JUNE,
  REPORT_DEFINITION,
  runWithSalesLocked,
  waitForBlockedQueries,
} from '../../server/test/support/reportFactories.js';
import { expect, test } from '../support/fixtures.js';

// The backend is shared, so the national total is read for a month that no other test uses.
const UNSHARED_MONTH = { from: '2019-03-01', to: '2019-03-31' };

async function chooseDates(app, { from, to }) {
  await app.chooseOption('Choose dates');
  await app.pickDateTime(/^First day/, from);
  await app.pickDateTime(/^Last day/, to);
}

async function openReport(app, user, title, period = JUNE) {
  await app.signIn(user);
  await app.openMenuItem(title);
  await app.pressButton('Change period');
  await chooseDates(app, period);
  await app.pressButton('Show this period');
}

/** Saves a report, then records one sale in its period, and opens it. */
async function openSavedReport(app, backend) {
  const { salesperson, manager } = await createDealerTeam(backend);
  await postRecord(manager, '/saved-reports', { ...REPORT_DEFINITION, name: 'League table' });
  await insertSale(backend, salesperson);
  await app.signIn(manager);
  await app.openMenuItem('Report generator');
  await app.pressButton(/^League table/);
}

async function expectSales(app, total, countsByRowName) {
  await expect(app.getControl('group', new RegExp(`^Sales: ${total},`))).toBeVisible();
  for (const [name, count] of Object.entries(countsByRowName)) {
    await expect(app.getControl('button', new RegExp(`^${name}.* ${count} sales?`))).toBeVisible();
  }
}

test('acceptance 10: totals add up at every level of a director’s drill-down', async ({
  app,
  backend,
}) => {
  const leinster = await createRegion(backend, { name: 'Leinster' });
  const munster = await createRegion(backend, { name: 'Munster' });
  const naas = await createDealerTeam(backend, { name: 'Naas', parent_id: leinster.id });
  const bray = await createDealerTeam(backend, { name: 'Bray', parent_id: leinster.id });
  const cork = await createDealerTeam(backend, { name: 'Cork', parent_id: munster.id });
  const conor = await createColleague(backend, naas.salesperson);
  for (const seller of [conor, conor, naas.salesperson, bray.salesperson, cork.salesperson]) {
    await insertSale(backend, seller, { sold_at: '2019-03-12T10:00:00Z' });
  }
  await openReport(app, await createUser(backend, { role: 'director' }), 'Reports', UNSHARED_MONTH);

  await expectSales(app, 5, { Leinster: 4, Munster: 1 });
  await app.pressButton(/^Leinster/);
  await expectSales(app, 4, { Naas: 3, Bray: 1 });
  await app.pressButton(/^Naas/);
  await expectSales(app, 3, { 'Conor Walsh': 2, 'Maya Doyle': 1 });
  await app.pressButton(/^Conor Walsh/);
  await expectSales(app, 2, {});
  await app.getControl('link', 'National').click();
  await expectSales(app, 5, { Leinster: 4, Munster: 1 });
});

test('a row of the team monitor opens that person’s pipeline', async ({ app, backend }) => {
  const { salesperson, manager } = await createDealerTeam(backend);
  await createProspect(salesperson, { name: 'Daniel Okafor' });
  await app.signIn(manager);
  await app.openMenuItem('Team monitor');

  await app.pressButton(/^Maya Doyle: Activities/);

  await expect(app.getControl('button', /Daniel Okafor/)).toBeVisible();
});

test('a director flags the weakest area of a dealer', async ({ app, backend }) => {
  const { dealer, salesperson } = await createDealerTeam(backend, { name: 'Aurel Ennis' });
  const otherTeam = await createDealerTeam(backend, { parent_id: dealer.parent_id });
  await insertLostProspect(backend, salesperson);
  await insertSale(backend, otherTeam.salesperson);
  await openReport(
    app,
    await createUser(backend, { role: 'director', org_id: dealer.parent_id }),
    'Process quality',
  );

  await app.pressButton(/^Aurel Ennis/);
  await expect(app.getText('0%, against 50% for East')).toBeVisible();
  await app.pressButton('Raise a flag');

  await expect(app.getControl('radio', 'Conversion')).toBeChecked();
});

test('a built report is saved with its definition', async ({ app, backend }) => {
  const { manager } = await createDealerTeam(backend);
  await app.signIn(manager);
  await app.openMenuItem('Report generator');

  await app.pressButton('New report');
  await chooseDates(app, JUNE);
  await app.pressButton('Run report');
  await app.pressButton('Save report');
  await app.fillField('Report name', 'League table');
  await app.pressButton('Save report');

  await expect(app.getText('Report saved')).toBeVisible();
  expect((await manager.api.get('/saved-reports')).body.items).toMatchObject([
    { name: 'League table', group_by: 'user', ...JUNE },
  ]);
});

test('a saved report runs on the current figures', async ({ app, backend }) => {
  await openSavedReport(app, backend);

  await expect(app.getControl('img', 'Sales by salesperson: Maya Doyle 1')).toBeVisible();
});

test('a saved report is shared as CSV', async ({ app, backend, page }) => {
  await openSavedReport(app, backend);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share CSV'),
  ]);

  expect(download.suggestedFilename()).toBe('league-table-june-2024.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Maya Doyle,Aurel Northgate,1,100',
  );
});

test('a saved report is deleted after confirmation', async ({ app, backend }) => {
  await openSavedReport(app, backend);

  await app.pressButton('More actions');
  await app.pressButton('Delete report');
  await expect(app.getText('Delete “League table”?')).toBeVisible();
  await app.pressButton('Delete report');

  await expect(app.getText('No saved reports yet')).toBeVisible();
});

test('Cancel stops a running report in PostgreSQL', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await app.openMenuItem('Report generator');
  await app.pressButton('New report');

  await runWithSalesLocked(backend, async () => {
    await app.pressButton('Run report');
    await waitForBlockedQueries(backend, 1);
    await app.pressButton('Cancel');

    await expect(app.getText('Report cancelled')).toBeVisible();
    await waitForBlockedQueries(backend, 0);
  });
});
