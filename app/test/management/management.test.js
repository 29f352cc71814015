import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { buildToday } from '../support/records';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const SALESPERSON = { id: randomUUID(), name: 'Maya Doyle' };
const COLLEAGUE = { id: randomUUID(), name: 'Conor Walsh' };
const SALES_TARGET_LABEL = 'Sales target for Maya Doyle';
const ACTION = {
  id: randomUUID(),
  text: 'Order plates',
  owner_id: SALESPERSON.id,
  owner_name: SALESPERSON.name,
  meeting_date: '2027-01-07',
  done_at: null,
};

async function openMeeting(viewName) {
  const fakeApi = await startFakeApi();
  const meeting = {
    id: null,
    date: '2027-01-08',
    results_date: '2027-01-07',
    targets: [{ user_id: SALESPERSON.id, name: SALESPERSON.name, sales_count: 1 }],
    actions: [ACTION],
    team: [SALESPERSON, COLLEAGUE],
  };
  fakeApi.setHandler('GET /meetings/current', () => meeting);
  fakeApi.setHandler('POST /meetings', () => meeting);
  fakeApi.setHandler('PATCH /meetings/:id', () => meeting);
  fakeApi.setHandler('PATCH /meeting-actions/:id', () => ACTION);
  fakeApi.setHandler('DELETE /meeting-actions/:id', () => ({}));
  await renderSignedInApp(fakeApi, { email: 'manager@showlane.test' });
  await pressControl('tab', 'More');
  await pressButton(/^Daily meeting/);
  await pressControl('tab', viewName);
  return { fakeApi, meeting };
}

describe('the daily meeting', () => {
  it('saves a blank target as null', async () => {
    const { fakeApi } = await openMeeting('Targets');

    await fillField(SALES_TARGET_LABEL, '');
    await pressButton('Save meeting');

    await screen.findByText('Meeting saved');
    expect(fakeApi.listRequests('POST /meetings')[0].body.targets[0].sales_count).toBeNull();
  });

  it('refuses a target that is not a whole number', async () => {
    const { fakeApi } = await openMeeting('Targets');

    await fillField(SALES_TARGET_LABEL, '.5');
    await pressButton('Save meeting');

    await screen.findByText(/^Enter a whole number/);
    expect(fakeApi.listRequests('POST /meetings')).toEqual([]);
  });

  it('returns to the targets when a save is refused for one of them', async () => {
    await openMeeting('Targets');
    await fillField(SALES_TARGET_LABEL, '.5');
    await pressControl('tab', 'Actions');

    await pressButton('Save meeting');

    expect(await screen.findByText(/^Enter a whole number/)).toBeVisible();
  });

  it('updates the team total as a target is typed', async () => {
    await openMeeting('Targets');

    await fillField(SALES_TARGET_LABEL, '4');

    expect(await screen.findByLabelText('Sales: 4')).toBeOnTheScreen();
  });

  it('keeps typed targets after a 409, and saves them to the existing meeting', async () => {
    const { fakeApi, meeting } = await openMeeting('Targets');
    fakeApi.setHandler('POST /meetings', () => {
      Object.assign(meeting, { id: randomUUID(), actions: [{ ...ACTION, text: 'Wash the cars' }] });
      throw new FakeApiError(409, 'meeting_exists');
    });
    await fillField(SALES_TARGET_LABEL, '3');
    await pressButton('Save meeting');
    await pressControl('tab', 'Actions');
    await screen.findByText('Wash the cars');

    await pressButton('Save meeting');

    await screen.findByText('Meeting saved');
    expect(fakeApi.listRequests('PATCH /meetings/:id')[0].body.targets[0].sales_count).toBe(3);
  });

  it('reassigns a carried-forward action', async () => {
    const { fakeApi } = await openMeeting('Actions');

    await pressButton(/^Order plates/);
    await pressControl('radio', COLLEAGUE.name);
    await pressButton('Save action');

    await waitFor(() =>
      expect(fakeApi.listRequests('PATCH /meeting-actions/:id')).toMatchObject([
        { body: { owner_id: COLLEAGUE.id } },
      ]),
    );
  });

  it('removes a carried-forward action after confirmation', async () => {
    const { fakeApi } = await openMeeting('Actions');
    await pressButton(/^Order plates/);

    await pressButton('Remove action');
    await screen.findByText('Remove this action?');
    await pressButton('Remove action');

    await waitFor(() =>
      expect(fakeApi.listRequests('DELETE /meeting-actions/:id')).toHaveLength(1),
    );
  });
});

describe('actions on Today', () => {
  it('reverts a tick that could not be saved', async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('GET /today', () => buildToday({ meeting_actions: [ACTION] }));
    fakeApi.setHandler('PATCH /meeting-actions/:id', () => DROP_CONNECTION);
    await renderSignedInApp(fakeApi);

    await pressButton('Mark done: Order plates');

    await screen.findByText(/can’t be reached/);
    expect(await screen.findByRole('button', { name: 'Mark done: Order plates' })).toBeTruthy();
  });
});
