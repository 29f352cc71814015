import { createModel } from '../../server/test/support/catalogueFactories.js';
import { createProspect, getRow } from '../../server/test/support/factories.js';
import {
  createSale,
  createSalesTeam,
  fetchKpiTotals,
  insertActivity,
} from '../../server/test/support/pipelineFactories.js';
import { createQuote } from '../../server/test/support/quoteFactories.js';
import { createUsedCar, fetchUsedCar } from '../../server/test/support/stockFactories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 8: marking lost to a competitor is blocked until it is named', async ({
  app,
  backend,
}) => {
  const { salesperson, prospect } = await createSalesTeam(backend);
  await insertActivity(backend, prospect);
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton('Mark lost');
  await app.chooseOption('Competitor');
  await app.pressButton('Mark as lost');

  await expect(app.getText('Name the competitor they chose.')).toBeVisible();
  expect((await getRow(backend, 'prospects', prospect.id)).status).toBe('new');

  await app.fillField('Which competitor?', 'Toyota');
  await app.pressButton('Mark as lost');

  await expect(app.getText('Marked as lost. Cancelled 1 follow-up.')).toBeVisible();
  await expect(app.getText('Lost to Toyota')).toBeVisible();
});

test('a quote is won and its handover booked', async ({ app, backend }) => {
  const { salesperson, prospect } = await createSalesTeam(backend);
  const model = await createModel(backend);
  await createQuote(salesperson, prospect, { model_id: model.id, dealer_discount: '500' });
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton('Mark won');
  await app.pressButton('Record sale');
  await expect(app.getText('Pico · €19,500.00')).toBeVisible();
  await app.pressButton('Book handover');
  await app.pressButton('Save activity');

  await expect(app.getControl('button', /Handover of the Pico/)).toBeVisible();
  await expect(app.getControl('button', 'Book handover')).toBeHidden();
});

test('a registration date is set from the Awaiting registration list', async ({ app, backend }) => {
  const { salesperson, prospect } = await createSalesTeam(backend);
  await createSale(backend, salesperson, prospect);
  await app.signIn(salesperson);
  await app.openMenuItem('Sales Cars sold');

  await app.pressButton('Set date for Priya Raman');
  await app.pressButton('Save date');

  await expect(app.getText('Nothing awaiting registration')).toBeVisible();
});

test('a manager records a used-car sale and corrects its amount', async ({ app, backend }) => {
  const { manager } = await createSalesTeam(backend);
  const car = await createUsedCar(manager);
  await app.signIn(manager);
  await app.openProspect('Priya Raman');

  await app.pressButton('Mark won');
  await app.openTab('Used car');
  await app.pressButton('Choose from stock');
  await app.chooseOption(/^2019 Volkswagen Golf/);
  await app.pressButton('Record sale');
  await app.pressButton('Not now');
  await app.pressButton('More actions');
  await app.pressButton(/^Correct sale/);
  await app.fillField('Sale amount', '14,500');
  await app.pressButton('Save changes');

  await expect(app.getText('€14,500.00')).toBeVisible();
  expect((await fetchUsedCar(manager, car)).status).toBe('sold');
});

test('a returning buyer gets a new enquiry and keeps their sale', async ({ app, backend }) => {
  const { salesperson, manager, prospect } = await createSalesTeam(backend);
  await createSale(backend, salesperson, prospect);
  await app.signIn(salesperson);
  await app.openTab('Prospects');
  await app.chooseOption(/^Won/);
  await app.pressButton(/^Priya Raman/);

  await app.pressButton('New enquiry');
  await expect(app.getField('E-mail')).toHaveValue(prospect.email);
  await expect(app.getText('Same number as Priya Raman')).toBeVisible();
  await app.pressButton('Save prospect');

  await expect(app.getControl('button', 'Mark won')).toBeVisible();
  await expect
    .poll(() => fetchKpiTotals(manager))
    .toMatchObject({ prospect_count: 2, won_count: 1 });
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test('a manager merges a duplicate into the older record', async ({ app, backend }) => {
    const { manager, colleague, prospect } = await createSalesTeam(backend);
    const duplicate = await createProspect(colleague, { name: 'Mrs Raman', phone: prospect.phone });
    await insertActivity(backend, duplicate, { note: 'Needs a tow bar' });
    await app.signIn(manager);
    await app.openTab('Prospects');

    await app.pressButton(/^Mrs Raman.*Possible duplicate/);
    await app.pressButton('Merge');
    await app.pressButton('Merge and close duplicate');

    await expect(app.getControl('heading', 'Priya Raman')).toBeVisible();
    await expect(app.getText(/Needs a tow bar/)).toBeVisible();
    await expect(app.getText('Mrs Raman')).toBeHidden();
  });

  test("a manager reassigns all of a salesperson's prospects", async ({ app, backend }) => {
    const { salesperson, manager, colleague } = await createSalesTeam(backend);
    await createProspect(salesperson, { name: 'Tom Whitaker' });
    await app.signIn(manager);
    await app.openMenuItem('Reassign prospects');

    await app.chooseOption('Maya Doyle');
    await app.pressButton('Select all');
    await app.pressButton('Reassign 2 prospects');
    await app.chooseOption('Conor Walsh Salesperson');
    await app.pressButton('Reassign');

    await expect(app.getText('Nothing to reassign')).toBeVisible();
    expect((await colleague.api.get('/prospects')).body.items).toHaveLength(2);
  });
});
