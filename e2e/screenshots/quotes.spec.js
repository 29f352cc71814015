import { createModel, createOption } from '../../server/test/support/catalogueFactories.js';
import { createProspect, createUser, updateRow } from '../../server/test/support/factories.js';
import { createConfigurableModel, createQuote } from '../../server/test/support/quoteFactories.js';
import {
  createStockTeam,
  createTradeIn,
  createUsedCar,
} from '../../server/test/support/stockFactories.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseSportOptions,
  openConfigurator,
  saveConfiguredQuote,
  toggleExtra,
} from '../support/quoteSteps.js';

const SALESPERSON = { email: 'sales@showlane.test' };

test('from the model picker to a saved quote', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.openProspect('Priya Raman');
  await app.pressButton('Configure');
  await expect(app.getControl('button', /^Terra ·/)).toBeVisible();
  await app.saveScreenshot('quotes-01-picker');

  await app.pressButton('Compare models');
  await app.getControl('checkbox', 'Lumo Tourer').click();
  await app.saveScreenshot('quotes-02-compare');

  await app.pressButton('Configure Terra');
  await chooseSportOptions(app);
  await app.saveScreenshot('quotes-03-configurator');

  await app.pressButton('Swap to Sport exhaust');
  await app.saveScreenshot('quotes-04-swap');
  await app.pressButton('Close');

  // A tablet shows the breakdown beside the car, and has no sheet for it.
  if (await app.getControl('button', /breakdown$/).isVisible()) {
    await app.pressButton(/breakdown$/);
    await app.saveScreenshot('quotes-05-breakdown');
    await app.pressButton('Close');
  }

  await app.pressButton('Review quote');
  await app.fillField('Finance owed', '4000');
  await app.fillField('Delivery charge', '850');
  await app.fillField('Dealer discount', '500');
  await app.saveScreenshot('quotes-06-review');

  await app.pressButton('Save quote');
  await expect(app.getControl('button', 'Share PDF')).toBeVisible();
  await expect(app.getText(/saved$/)).toBeHidden();
  await app.saveScreenshot('quotes-07-quote');

  await app.pressButton('Revise');
  await app.saveScreenshot('quotes-08-revise');
});

test('quoting with no prospect, and offline', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.openProspect('Priya Raman');
  await app.pressButton('Configure');
  await app.pressButton(/^Corso ·/);
  await app.setOffline(true);
  await app.chooseOption(/^Ember Red/);
  await app.saveScreenshot('quotes-11-configurator-offline');

  await saveConfiguredQuote(app);
  await expect(app.getText(/kept as a draft on the prospect/)).toBeVisible();
  await app.saveScreenshot('quotes-12-review-offline');

  await app.setOffline(false);
  await app.page.reload();
  await app.openProspect('Priya Raman');
  await app.getControl('button', /Q-\d+ · /).scrollIntoViewIfNeeded();
  await app.saveScreenshot('quotes-13-draft');

  await app.page.reload();
  await app.openMenuItem('Configurator');
  await app.pressButton(/^Pico ·/);
  await app.pressButton('Review quote');
  await app.fillField('Dealer discount', '5oo');
  await app.fillField('Allowance', '21000');
  await app.saveScreenshot('quotes-14-review-invalid');

  await app.pressButton('Save quote');
  await expect(app.getText('Who is this quote for?')).toBeVisible();
  await app.saveScreenshot('quotes-15-choose-prospect');
});

test('an expired quote, revised after the price list changed', async ({ app, backend }) => {
  const salesperson = await createUser(backend);
  const prospect = await createProspect(salesperson, { name: 'Łukasz Dvořák' });
  const { model, options } = await createConfigurableModel(backend, { name: 'Terra Classic' });
  const quote = await createQuote(salesperson, prospect, {
    model_id: model.id,
    option_ids: [options.blue.id, options.roof.id],
  });
  await updateRow(backend, 'quotes', quote.id, {
    created_at: '2025-03-01',
    valid_until: '2025-03-15',
  });
  await updateRow(backend, 'options', options.roof.id, { active: false });
  await app.signIn(salesperson);
  await app.openProspect(prospect.name);
  await app.pressButton(/Q-1001 · /);
  await app.saveScreenshot('quotes-21-expired');

  await app.pressButton('Revise');
  await app.saveScreenshot('quotes-22-no-longer-offered');

  await updateRow(backend, 'models', model.id, { base_price: '37400' });
  await saveConfiguredQuote(app);
  await expect(app.getText('The price has changed')).toBeVisible();
  await app.saveScreenshot('quotes-23-price-changed');

  await app.pressButton(/^Save at/);
  await expect(app.getText('Quote Q-1002')).toBeVisible();
  await app.pressButton('More actions');
  await app.pressButton('Open the quote it replaced');
  await expect(app.getControl('button', 'Open Q-1002')).toBeVisible();
  await expect(app.getText(/saved$/)).toBeHidden();
  await app.saveScreenshot('quotes-24-superseded');

  await updateRow(backend, 'models', model.id, { active: false });
  await app.pressButton('Open Q-1002');
  await app.pressButton('Revise');
  await app.pressButton(/^Change the options/);
  await toggleExtra(app, 'Tow bar');
  await saveConfiguredQuote(app);
  await expect(app.getText('This car is no longer offered')).toBeVisible();
  await app.saveScreenshot('quotes-25-model-withdrawn');
});

test('a used car with a trade-in', async ({ app, backend }) => {
  const { salesperson, appraiser, prospect } = await createStockTeam(backend);
  const car = await createUsedCar(appraiser);
  await createTradeIn(salesperson, prospect, { make: 'Toyota', model: 'Yaris', year: 2016 });
  await createQuote(salesperson, prospect, {
    used_car_id: car.id,
    trade_in_description: '2016 Toyota Yaris',
  });
  await app.signIn(salesperson);
  await app.openProspect(prospect.name);
  await app.pressButton(/Q-1001 · /);
  await app.saveScreenshot('quotes-26-used-car');

  await app.pressButton('Revise');
  await app.saveScreenshot('quotes-27-used-car-review');
});

test('long names and a seven-digit price', async ({ app, backend }) => {
  const model = await createModel(backend, {
    name: 'Corso Gran Turismo Competizione',
    base_price: '1416362',
    body_style: 'coupe',
  });
  const trim = await createOption(backend, model, {
    kind: 'trim',
    name: 'Anniversary Launch Edition',
    price: '125000',
  });
  await createOption(backend, model, { kind: 'trim', name: 'Stradale', price: '0' });
  await createOption(backend, model, {
    name: 'Carbon-ceramic brakes with painted callipers',
    price: '18450.50',
    excludes: [trim.id],
  });
  const salesperson = await createUser(backend);
  await createProspect(salesperson, { model_interest_id: model.id });
  await app.signIn(salesperson);
  await openConfigurator(app, { modelName: model.name });
  await toggleExtra(app, 'Carbon');
  await app.saveScreenshot('quotes-31-long-configurator');

  await app.pressButton('Review quote');
  await app.saveScreenshot('quotes-32-long-review');
  await updateRow(backend, 'models', model.id, { active: false });
});

test('the model picker while it loads and when it fails', async ({ app }) => {
  await app.stallRequests('/catalogue');
  await app.signIn(SALESPERSON);
  await app.openMenuItem('Configurator');
  await app.saveScreenshot('quotes-33-picker-loading', { isLoading: true });

  await app.failRequests('/catalogue');
  await app.page.reload();
  await app.openMenuItem('Configurator');
  await expect(app.getControl('button', 'Try again')).toBeVisible();
  await app.saveScreenshot('quotes-34-picker-error');

  await app.page.route('**/catalogue', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { models: [], options: [], sales_campaigns: [] },
    }),
  );
  await app.pressButton('Try again');
  await expect(app.getText('No models yet')).toBeVisible();
  await app.saveScreenshot('quotes-35-picker-empty');
});

test('a quote while it loads', async ({ app }) => {
  await app.stallRequests('/quotes');
  await app.signIn(SALESPERSON);
  await app.openProspect('Priya Raman');
  await app.pressButton(/Q-\d+ · /);
  await app.saveScreenshot('quotes-36-quote-loading', { isLoading: true });
});
