import { getCurrentDate } from '@showlane/domain/common/dates';
import { priceNewCar } from '@showlane/domain/quotes/pricing';
import { quoteAdjustmentsSchema } from '@showlane/domain/quotes/quoteSchemas';
import { buildRecordLink } from '../../src/navigation/deepLinks';
import { createFakeServices } from '../support/createFakeServices';
import { buildProspect } from '../support/records';
import { pressButton, renderApp, storeSession } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const buildModel = (name, basePrice, bodyStyle) => ({
  id: name,
  name,
  base_price: basePrice,
  body_style: bodyStyle,
});
const buildOption = (kind, name, price, excludes = []) => ({
  id: name,
  model_id: 'Terra',
  kind,
  name,
  price,
  excludes,
});

const TERRA = buildModel('Terra', '36900.00', 'suv');
export const WITHDRAWN_OPTION = buildOption('extra', 'Roof box', '400.00');

const CATALOGUE = {
  models: [
    buildModel('Pico', '20000.00', 'hatchback'),
    buildModel('Lumo', '29400.00', 'saloon'),
    TERRA,
    buildModel('Corso', '47500.00', 'coupe'),
  ],
  options: [
    buildOption('trim', 'Base', '0.00'),
    buildOption('trim', 'Sport', '4900.00'),
    buildOption('extra', 'Tow bar', '1300.00'),
    buildOption('extra', 'Exhaust', '890.00', ['Tow bar']),
    buildOption('extra', 'Panoramic roof', '1450.00', ['Base']),
    buildOption('extra', 'Winter pack', '620.00'),
  ],
  sales_campaigns: [],
};

export const buildQuote = ({ options = [], ...values } = {}) => ({
  ...priceNewCar({ model: TERRA, options, date: getCurrentDate('Europe/Dublin') }),
  ...quoteAdjustmentsSchema.parse({}),
  id: 'quote',
  reference: 'Q-1001',
  created_at: new Date().toISOString(),
  prospect: { name: 'Priya Raman', status: 'quoted' },
  dealer: { name: 'Aurel Northgate' },
  ...values,
});

/** Starts the app on a prospect who is interested in the Terra. */
export async function openProspect({ quotes = [], ...values } = {}) {
  const fakeApi = await startFakeApi();
  const prospect = buildProspect({ model_interest_id: TERRA.id, quotes, ...values });
  fakeApi.prospects.set(prospect.id, prospect);
  fakeApi.setHandler('GET /catalogue', () => CATALOGUE);
  fakeApi.setHandler('POST /quotes', ({ body }) => buildQuote(body));
  fakeApi.setHandler('GET /quotes/:id', () => ({
    ...(quotes[0] ?? buildQuote()),
    prospect_id: prospect.id,
  }));

  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue(buildRecordLink('prospects', prospect.id));
  await storeSession(fakeApi, services);
  renderApp(fakeApi, services);
  return { fakeApi, services };
}

export async function openModelPicker(prospectValues) {
  const fixture = await openProspect(prospectValues);
  await pressButton('Configure');
  return fixture;
}

export async function openConfigurator(prospectValues) {
  const fixture = await openModelPicker(prospectValues);
  await pressButton(/^Terra · SUV/);
  return fixture;
}

export async function openReview(prospectValues) {
  const fixture = await openConfigurator(prospectValues);
  await pressButton('Review quote');
  return fixture;
}

export async function openQuote(quoteValues) {
  const fixture = await openProspect({ quotes: [buildQuote(quoteValues)] });
  await pressButton(/Q-1001 · /);
  return fixture;
}
