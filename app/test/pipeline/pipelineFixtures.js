import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildActivity, buildProspect } from '../support/records';
import { pressButton, pressControl, renderSignedInApp, SALES_EMAIL } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

export const MODELS = [
  { id: randomUUID(), name: 'Pico', base_price: '20000.00' },
  { id: randomUUID(), name: 'Terra', base_price: '36900.00' },
];

export async function openProspectList({ email = SALES_EMAIL, plannedTypes = [], ...values } = {}) {
  const fakeApi = await startFakeApi();
  const prospect = buildProspect({ owner_id: fakeApi.getUser(email).id, ...values });
  fakeApi.prospects.set(prospect.id, prospect);
  for (const type of plannedTypes) {
    const activity = buildActivity({ prospect_id: prospect.id, type, state: 'open' });
    fakeApi.activities.set(activity.id, activity);
  }
  fakeApi.setHandler('GET /catalogue', () => ({
    models: MODELS,
    options: [],
    sales_campaigns: [],
  }));

  const services = await renderSignedInApp(fakeApi, { email });
  await pressControl('tab', 'Prospects');
  await screen.findByText(prospect.name);
  return { fakeApi, services };
}

export async function openProspect(options) {
  const { fakeApi } = await openProspectList(options);
  await pressButton(/Priya Raman/);
  return fakeApi;
}
