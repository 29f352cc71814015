import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildActivity, buildProspect } from '../support/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  SALES_EMAIL,
} from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const MODELS = [
  { id: randomUUID(), name: 'Pico', base_price: '20000.00' },
  { id: randomUUID(), name: 'Terra', base_price: '36900.00' },
];

const LOST_VALUES = { status: 'lost', lost_reason: 'price', closed_at: '2026-01-05T10:00:00Z' };

async function openProspectList({ email = SALES_EMAIL, plannedTypes = [], ...values } = {}) {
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

async function openProspect(options) {
  const { fakeApi } = await openProspectList(options);
  await pressButton(/Priya Raman/);
  return fakeApi;
}

describe('Mark lost', () => {
  it('says what closing will cancel', async () => {
    await openProspect({ plannedTypes: ['call', 'visit', 'test_drive'] });

    await pressButton('Mark lost');

    expect(await screen.findByText('This cancels 2 follow-ups and 1 test drive.')).toBeVisible();
  });

  it('keeps the typed competitor when the save fails', async () => {
    const fakeApi = await openProspect();
    fakeApi.setHandler('POST /prospects/:id/mark-lost', () => {
      throw new FakeApiError(503, 'service_unavailable');
    });
    await pressButton('Mark lost');
    await pressControl('radio', 'Competitor');
    await fillField('Which competitor?', 'Kia');

    await pressButton('Mark as lost');

    expect(await screen.findByText(/unavailable for a moment/)).toBeVisible();
    expect(screen.getByLabelText('Which competitor?')).toHaveDisplayValue('Kia');
  });
});

describe('Mark won', () => {
  it('suggests the list price of the latest chosen model', async () => {
    await openProspect();
    await pressButton('Mark won');

    await pressControl('radio', 'Pico');
    await pressControl('radio', 'Terra');

    expect(await screen.findByDisplayValue('36900.00')).toBeVisible();
  });

  it('sends a typed amount, not the list price of a model chosen after it', async () => {
    const fakeApi = await openProspect();
    await pressButton('Mark won');
    await fillField('Sale amount', '35,250');
    await pressControl('radio', 'Terra');

    await pressButton('Record sale');

    await waitFor(() =>
      expect(fakeApi.listRequests('POST /prospects/:id/mark-won')).toMatchObject([
        { body: { model_id: MODELS[1].id, amount: '35250.00' } },
      ]),
    );
  });
});

describe('Reopen', () => {
  it('is not offered to a salesperson', async () => {
    await openProspect(LOST_VALUES);

    await screen.findByRole('button', { name: 'New enquiry' });

    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('restores the open actions once a manager confirms', async () => {
    const fakeApi = await openProspect({ email: 'manager@showlane.test', ...LOST_VALUES });
    fakeApi.setHandler('POST /prospects/:id/reopen', ({ params }) =>
      Object.assign(fakeApi.prospects.get(params.id), { status: 'quoted' }),
    );
    await pressButton('Reopen');
    await screen.findByText('Reopen Priya Raman?');

    await pressButton('Reopen');

    expect(await screen.findByRole('button', { name: 'Mark won' })).toBeVisible();
  });
});

describe('the duplicate warning', () => {
  it("names only the colleague for a colleague's record", async () => {
    const { fakeApi } = await openProspectList();
    fakeApi.setHandler('POST /prospects/duplicate-check', () => ({
      items: [{ id: null, name: null, owner_name: 'Conor Walsh' }],
    }));
    await pressButton('New prospect');

    await fillField('Phone', '087 999 8888');

    expect(await screen.findByText('Conor Walsh has a prospect with this number')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('matches a record on the device while offline', async () => {
    const { services } = await openProspectList({ phone: '+353850123456' });
    act(() => services.network.setReachable(false));
    await pressButton('New prospect');

    await fillField('Phone', '085-012 3456');

    expect(await screen.findByText('Same number as Priya Raman')).toBeVisible();
  });
});
