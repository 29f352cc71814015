import { screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton, pressControl } from '../support/renderApp';
import { MODELS, openProspect } from './pipelineFixtures';

const LOST_VALUES = { status: 'lost', lost_reason: 'price', closed_at: '2026-01-05T10:00:00Z' };

describe('Mark lost', () => {
  it('counts the follow-ups and the test drives that are not out', async () => {
    const fakeApi = await openProspect({
      plannedTypes: ['call', 'visit', 'test_drive', 'test_drive'],
    });
    fakeApi.setHandler('GET /bookings', () => ({
      items: ['booked', 'out'].map((state) => ({ kind: 'test_drive', state })),
    }));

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

    expect(await screen.findByDisplayValue('36900')).toBeVisible();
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
