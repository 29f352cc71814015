import { randomUUID } from 'node:crypto';
import { calculateDeletionDeadlines } from '@showlane/domain/privacy/deletionDeadlines';
import { screen } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const RELATED_ROUTE = 'POST /deletion-requests/:id/related-requests';
const PROCESS_ROUTE = 'POST /deletion-requests/:id/process';

const REQUEST = {
  id: randomUUID(),
  subject_kind: 'user',
  subject_name: 'Maya Doyle',
  org_name: 'Aurel Northgate',
  state: 'pending',
  requested_at: new Date(),
  ...calculateDeletionDeadlines(new Date()),
  open_prospect_count: 4,
  successors: [
    { id: randomUUID(), name: 'Orla Brennan', role: 'manager' },
    { id: randomUUID(), name: 'Conor Walsh', role: 'sales' },
  ],
};

const RELATED_RECORD = { id: randomUUID(), dealer_name: 'Aurel Airside', has_same_phone: true };
const CUSTOMER_VALUES = { subject_kind: 'prospect', related_records: [RELATED_RECORD] };

async function openRequest(values) {
  const request = { ...REQUEST, ...values };
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /deletion-requests', () => ({ items: [request], next_cursor: null }));
  fakeApi.setHandler('GET /deletion-requests/:id', () => request);
  fakeApi.setHandler(PROCESS_ROUTE, () => ({ ...request, state: 'done' }));

  await renderSignedInApp(fakeApi, { email: 'admin@showlane.test' });
  await pressControl('tab', 'More');
  await pressButton(/^Deletion requests/);
  await pressButton(/Maya Doyle/);
  return fakeApi;
}

describe('DeletionRequestScreen', () => {
  it('sends the chosen successor', async () => {
    const fakeApi = await openRequest();
    await pressControl('radio', /Conor Walsh/);

    await pressButton('Erase now');
    await pressButton('Erase for good');

    await screen.findByText('Their data has been erased.');
    expect(fakeApi.listRequests(PROCESS_ROUTE)).toMatchObject([
      { body: { successor_id: REQUEST.successors[1].id } },
    ]);
  });

  it('warns before erasing a customer who has a related record', async () => {
    await openRequest(CUSTOMER_VALUES);

    await pressButton('Erase now');

    expect(await screen.findByText(/^1 matching record hasn’t been added/)).toBeOnTheScreen();
  });

  it('adds a related record to the queue once confirmed', async () => {
    const fakeApi = await openRequest(CUSTOMER_VALUES);
    fakeApi.setHandler(RELATED_ROUTE, () => REQUEST);

    await pressButton('Add');
    await pressButton('Add to the queue');

    await screen.findByText('Added to the queue');
    expect(fakeApi.listRequests(RELATED_ROUTE)).toMatchObject([
      { body: { prospect_id: RELATED_RECORD.id } },
    ]);
  });

  it('shows the error and stays open when processing fails', async () => {
    const fakeApi = await openRequest();
    fakeApi.setHandler(PROCESS_ROUTE, () => {
      throw new FakeApiError(503, 'service_unavailable');
    });

    await pressButton('Erase now');
    await pressButton('Erase for good');

    expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Erase now' })).toBeVisible();
  });
});
