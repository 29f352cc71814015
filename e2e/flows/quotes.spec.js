import { readFile } from 'node:fs/promises';
import { createOption, createSalesCampaign } from '../../server/test/support/catalogueFactories.js';
import { createProspect, createUser, updateRow } from '../../server/test/support/factories.js';
import {
  createConfigurableModel,
  createQuoteFixture,
} from '../../server/test/support/quoteFactories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseSportOptions,
  openConfigurator,
  saveConfiguredQuote,
  toggleExtra,
} from '../support/quoteSteps.js';

// A worker's tests share one catalogue, so each names its own model and makes it the first card.
async function startConfiguring(app, backend, modelName) {
  const salesperson = await createUser(backend);
  const { model } = await createConfigurableModel(backend, { name: modelName });
  await createProspect(salesperson, { model_interest_id: model.id });
  await app.signIn(salesperson);
  await openConfigurator(app, { modelName });
  return model;
}

test('acceptance 3: a 20,000 model with a 1,000 option at 5% off totals 19,950.00', async ({
  app,
  backend,
}) => {
  const { salesperson, prospect, model } = await createQuoteFixture(backend, {
    modelValues: { name: 'Alba' },
  });
  await updateRow(backend, 'prospects', prospect.id, { model_interest_id: model.id });
  await createOption(backend, model, { name: 'Tow bar', price: '1000' });
  await createSalesCampaign(backend, model, { discount_pct: '5' });
  await app.signIn(salesperson);
  await openConfigurator(app, { modelName: 'Alba' });

  await toggleExtra(app, 'Tow bar');
  await saveConfiguredQuote(app);

  await expect(app.getText('Quote Q-1001')).toBeVisible();
  await expect(app.getText('€19,950.00')).toBeVisible();
  expect((await salesperson.api.get('/quotes')).body.items).toMatchObject([{ total: '19950.00' }]);
});

test('rotation keeps the configuration and the typed figures', async ({ app, backend, page }) => {
  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await startConfiguring(app, backend, 'Brio');
  await chooseSportOptions(app);

  await page.setViewportSize(VIEWPORTS.tablet);
  await app.pressButton('Review quote');
  await app.fillField('Dealer discount', '657,50');
  await page.setViewportSize(VIEWPORTS.phone);

  await expect(app.getField('Dealer discount')).toHaveValue('657,50');
  await expect(app.getText('€41,000.00')).toBeVisible();
});

test('a car configured offline survives a restart and saves once online', async ({
  app,
  backend,
  page,
}) => {
  await startConfiguring(app, backend, 'Cielo');
  await app.setOffline(true);
  await chooseSportOptions(app);
  await app.pressButton('Review quote');
  await app.fillField('Delivery charge', '850');
  await app.pressButton('Save quote');
  await expect(app.getText(/^Saving a quote needs a connection/)).toBeVisible();

  await app.setOffline(false);
  await page.reload();
  await app.openProspect('Priya Raman');
  await app.pressButton(/Draft · /);
  await saveConfiguredQuote(app);

  await expect(app.getText('Quote Q-1001')).toBeVisible();
  await expect(app.getText('€42,507.50')).toBeVisible();
});

test('a revision keeps the quoted price and is shared as a PDF', async ({ app, backend, page }) => {
  const { salesperson, model, postQuote } = await createQuoteFixture(backend);
  await postQuote();
  await updateRow(backend, 'models', model.id, { base_price: '25000' });
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton(/Q-1001 · /);
  await app.pressButton('Revise');
  await app.pressButton(/^Change the deal/);
  await app.fillField('Dealer discount', '500');
  await app.pressButton('Save quote');
  await expect(app.getText('Quote Q-1002')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);

  await expect(app.getText('€19,500.00')).toBeVisible();
  expect(download.suggestedFilename()).toBe('Q-1002.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('a quote started from More is saved for a new prospect', async ({ app, backend }) => {
  const { salesperson } = await createQuoteFixture(backend, {
    modelValues: { name: 'Dado', base_price: '900' },
  });
  await app.signIn(salesperson);
  await app.openMenuItem('Configurator');
  await app.pressButton(/^Dado ·/);
  await saveConfiguredQuote(app);

  await app.pressButton(/^(New|Add) prospect/);
  await app.fillField('Name', 'Marco Bellini');
  await app.pressButton('Save prospect');
  await expect(app.getText('for Marco Bellini')).toBeVisible();
  await app.pressButton('Save quote');

  await expect(app.getText('Quote Q-1001')).toBeVisible();
  expect((await salesperson.api.get('/quotes')).body.items).toMatchObject([
    { prospect: { name: 'Marco Bellini' } },
  ]);
});

test('a quote asks who it is for without listing other customers', async ({ app, backend }) => {
  const { salesperson } = await createQuoteFixture(backend, { modelValues: { name: 'Vela' } });
  await app.signIn(salesperson);
  await app.openMenuItem('Configurator');
  await app.pressButton(/^Vela ·/);

  await saveConfiguredQuote(app);

  const picker = app.getControl('dialog', 'Who is this quote for?');
  await expect(picker).toContainText('Search for them');
  await expect(picker).not.toContainText('Priya Raman');
});

test('an edit after a lost reply is saved as a revision', async ({ app, backend }) => {
  await startConfiguring(app, backend, 'Eco');
  await app.dropNextReply('/quotes');
  await app.pressButton('Review quote');
  await app.pressButton('Save quote');
  await expect(app.getText(/^Saving a quote needs a connection/)).toBeVisible();

  await app.fillField('Dealer discount', '500');
  await app.pressButton('Save quote');

  await expect(app.getText('Quote Q-1002')).toBeVisible();
  await expect(app.getText('− €500.00')).toBeVisible();
});

test('a revision of a quote replaced meanwhile is saved as a separate quote', async ({
  app,
  backend,
}) => {
  const { salesperson, postQuote } = await createQuoteFixture(backend);
  const { body: quote } = await postQuote();
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  await app.pressButton(/Q-1001 · /);
  await app.pressButton('Revise');
  await app.pressButton(/^Change the deal/);
  await postQuote({ supersedes_id: quote.id });
  await app.pressButton('Save quote');
  await expect(app.getText(/^Q-1002 has since replaced Q-1001/)).toBeVisible();

  await app.pressButton('Save quote');

  await expect(app.getText('Quote Q-1003')).toBeVisible();
});

test("a draft shows today's price after its model is repriced", async ({ app, backend }) => {
  const model = await startConfiguring(app, backend, 'Faro');
  await updateRow(backend, 'models', model.id, { base_price: '40000' });
  await app.pressButton('Review quote');
  await app.pressButton('Save quote');
  await app.pressButton('Review again');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect(app.getControl('button', /Draft · /)).toContainText('€38,000.00');
});
