import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const REGION = { id: randomUUID(), name: 'East', level: 'region' };
const NORTHGATE = { id: randomUUID(), name: 'Northgate', level: 'dealer', parent_id: REGION.id };
const ORGANISATIONS = [REGION, NORTHGATE];

const SALESPERSON = {
  id: randomUUID(),
  name: 'Niamh Kelly',
  email: 'niamh@showlane.test',
  role: 'sales',
  active: true,
  status: 'active',
  org_id: NORTHGATE.id,
  org_name: NORTHGATE.name,
  org_level: 'dealer',
  open_prospect_count: 0,
  created_at: '2020-01-08T10:00:00Z',
};

const FAILED_RUN = {
  id: randomUUID(),
  source: 'nightly',
  state: 'failed',
  created_at: '2020-01-08T02:00:00Z',
  changes: [],
  error_count: 1,
  errors: [{ file: 'options.csv', row: 7, column: 'kind', code: 'invalid_choice', value: 'paint' }],
};

async function renderAdministratorApp(handlersByRoute = {}) {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /today', () => ({
    user_count: 1,
    dealer_count: 2,
    model_count: 0,
    last_import: FAILED_RUN,
  }));
  fakeApi.setHandler('GET /users', () => ({ items: [], next_cursor: null }));
  fakeApi.setHandler('GET /organisations', () => ({ items: ORGANISATIONS, next_cursor: null }));
  for (const [route, handler] of Object.entries(handlersByRoute))
    fakeApi.setHandler(route, handler);
  await renderSignedInApp(fakeApi, { email: 'admin@showlane.test' });
}

async function openInvitationForm() {
  await pressControl('tab', 'Users');
  await pressButton('Invite user');
}

async function chooseOrganisation({ name }) {
  await pressButton(/^Works at/);
  await pressControl('radio', new RegExp(`^${name}`));
}

describe('AdminTodayScreen', () => {
  it('shows the location and cause of an import error', async () => {
    await renderAdministratorApp();

    expect(await screen.findByText('options.csv · row 7 · kind')).toBeOnTheScreen();
    expect(screen.getByText('Use trim, colour or extra.')).toBeOnTheScreen();
  });

  it.each([
    [0, 1],
    [6, 0],
  ])('with %i models, shows %i set-up checklists', async (modelCount, expectedCount) => {
    await renderAdministratorApp({
      'GET /today': () => ({ user_count: 2, dealer_count: 1, model_count: modelCount }),
    });

    await screen.findByText('Last import');

    expect(screen.queryAllByText('Get ready to sell')).toHaveLength(expectedCount);
  });

  it('shows the outcome of a run started from the failed one', async () => {
    const succeededRun = { ...FAILED_RUN, id: randomUUID(), state: 'succeeded' };
    let lastRun = FAILED_RUN;
    await renderAdministratorApp({
      'GET /today': () => ({ last_import: lastRun }),
      'POST /reference-imports': () => succeededRun,
      'GET /reference-imports/:id': ({ params }) =>
        params.id === lastRun.id ? lastRun : { ...succeededRun, state: 'queued' },
    });
    await pressButton(/nothing was changed/);
    await pressButton('Run now');
    await screen.findByText('Import running');

    lastRun = succeededRun;
    await screen.findByText('Files');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Imported/ })).toBeOnTheScreen();
  });
});

describe('UserForm', () => {
  it('replaces a role that does not fit a newly chosen organisation', async () => {
    await renderAdministratorApp();
    await openInvitationForm();
    await chooseOrganisation(NORTHGATE);

    await chooseOrganisation(REGION);

    expect(await screen.findByRole('radio', { name: 'Director' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Salesperson' })).toBeNull();
  });

  it('offers organisations from beyond the first page', async () => {
    await renderAdministratorApp({
      'GET /organisations': ({ query }) =>
        query.cursor
          ? { items: [NORTHGATE], next_cursor: null }
          : { items: [REGION], next_cursor: 'next' },
    });
    await openInvitationForm();

    await pressButton(/^Works at/);

    expect(await screen.findByRole('radio', { name: /^Northgate/ })).toBeOnTheScreen();
  });

  it('sends only the edited fields of an existing user', async () => {
    const handlePatch = jest.fn(() => SALESPERSON);
    await renderAdministratorApp({
      'GET /users': () => ({ items: [SALESPERSON], next_cursor: null }),
      'GET /users/:id': () => SALESPERSON,
      'PATCH /users/:id': handlePatch,
    });
    await pressControl('tab', 'Users');
    await pressButton(/Niamh Kelly/);
    await pressButton('Edit');

    await fillField('Name', 'Niamh Ryan');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(handlePatch.mock.calls[0][0].body).toEqual({ name: 'Niamh Ryan' });
  });

  it('keeps the typed values when the address is in use', async () => {
    await renderAdministratorApp({
      'POST /users': () => {
        throw new FakeApiError(409, 'email_in_use', { field_errors: { email: 'email_in_use' } });
      },
    });
    await openInvitationForm();
    await fillField('Name', 'Niamh Kelly');
    await fillField('E-mail', 'niamh@showlane.test');
    await chooseOrganisation(NORTHGATE);

    await pressButton('Send invitation');

    expect(await screen.findByText(/Someone already has this address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Niamh Kelly');
  });
});
