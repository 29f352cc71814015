import { createModel, createOption, createSalesCampaign } from './catalogueFactories.js';
import { createProspect, createUser, postRecord } from './factories.js';

export const createQuote = (user, prospect, values) =>
  postRecord(user, '/quotes', { prospect_id: prospect.id, ...values });

/**
 * Creates a salesperson, their prospect and a model. `postQuote(values)` requests a quote for them
 * and resolves to the response.
 */
export async function createQuoteFixture(
  context,
  { modelValues, prospectValues, userValues } = {},
) {
  const salesperson = await createUser(context, userValues);
  const prospect = await createProspect(salesperson, prospectValues);
  const model = await createModel(context, modelValues);
  const postQuote = (values) =>
    salesperson.api.post('/quotes', { prospect_id: prospect.id, model_id: model.id, ...values });
  return { salesperson, prospect, model, postQuote };
}

/**
 * Creates a 36,900 SUV with two trims, two colours, three extras and a 5% campaign. The exhaust
 * excludes the tow bar. Sport, blue and the tow bar total 41,657.50.
 */
export async function createConfigurableModel(context, values = {}) {
  const model = await createModel(context, {
    name: 'Terra',
    base_price: '36900',
    body_style: 'suv',
    ...values,
  });
  let sortIndex = 0;
  const addOption = (kind, name, price, optionValues) =>
    createOption(context, model, { kind, name, price, sort_index: sortIndex++, ...optionValues });

  const options = {
    base: await addOption('trim', 'Base', '0'),
    sport: await addOption('trim', 'Sport', '4900'),
    white: await addOption('colour', 'Polar White', '0', { colour_hex: '#ECEDEF' }),
    blue: await addOption('colour', 'Atlantic Blue', '750', { colour_hex: '#1F4E9C' }),
    towBar: await addOption('extra', 'Tow bar', '1300'),
    roof: await addOption('extra', 'Panoramic roof', '1450'),
  };
  options.exhaust = await addOption('extra', 'Sport exhaust', '890', {
    excludes: [options.towBar.id],
  });
  return { model, options, campaign: await createSalesCampaign(context, model) };
}
