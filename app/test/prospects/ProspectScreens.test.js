import { screen } from '@testing-library/react-native';
import { DEV_PASSWORD } from '../../../dev/accounts';
import { createFakeServices } from '../support/createFakeServices';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildProspect } from '../support/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  SALES_EMAIL,
  storeSession,
} from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

async function openNewProspectForm() {
  const fakeApi = await startFakeApi();
  await renderSignedInApp(fakeApi);
  await pressButton('New prospect');
  await fillField('Name', 'Marco Bellini');
  return fakeApi;
}

async function setUpLinkedProspect(values) {
  const fakeApi = await startFakeApi();
  const services = createFakeServices();
  const prospect = buildProspect({ owner_id: fakeApi.getUser(SALES_EMAIL).id, ...values });
  fakeApi.prospects.set(prospect.id, prospect);
  services.links.getInitialUrl.mockResolvedValue(`showlane://prospects/${prospect.id}`);
  return { fakeApi, services };
}

describe('the prospect form', () => {
  it("shows the server's field error and keeps the typed values", async () => {
    const fakeApi = await openNewProspectForm();
    fakeApi.setHandler('POST /prospects', () => {
      throw new FakeApiError(422, 'invalid_input', { field_errors: { name: 'too_long' } });
    });

    await pressButton('Save prospect');

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marco Bellini');
  });

  it('sends one request for a double tap on Save', async () => {
    const fakeApi = await openNewProspectForm();

    await Promise.all([pressButton('Save prospect'), pressButton('Save prospect')]);

    await screen.findByText('Prospect saved');
    expect(fakeApi.listRequests('POST /prospects')).toHaveLength(1);
  });

  it('asks for the address that a consent needs', async () => {
    await openNewProspectForm();

    await pressControl('checkbox', 'SMS');

    expect(await screen.findByText('This is needed to send offers this way.')).toBeOnTheScreen();
  });
});

describe('the prospect detail', () => {
  it('opens from a cold-start link after sign-in', async () => {
    const { fakeApi, services } = await setUpLinkedProspect();
    renderApp(fakeApi, services);

    await fillField('E-mail', SALES_EMAIL);
    await fillField('Password', DEV_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Priya Raman' })).toBeOnTheScreen();
  });

  it('offers to log a call after opening the phone app', async () => {
    const { fakeApi, services } = await setUpLinkedProspect({ phone: '+353850123456' });
    await storeSession(fakeApi, services);
    renderApp(fakeApi, services);

    await pressButton('Call');

    expect(await screen.findByText('Log the call')).toBeOnTheScreen();
    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+353850123456');
  });

  it('shows the number on a device that cannot call', async () => {
    const { fakeApi, services } = await setUpLinkedProspect({ phone: '+353850123456' });
    services.links.openUrl.mockRejectedValue(new Error('No app handles tel:'));
    await storeSession(fakeApi, services);
    renderApp(fakeApi, services);

    await pressButton('Call');

    expect(
      await screen.findByText('The call wasn’t started. The number is 085 012 3456.'),
    ).toBeOnTheScreen();
  });

  it('says so when the prospect is not available', async () => {
    const { fakeApi, services } = await setUpLinkedProspect();
    fakeApi.prospects.clear();

    await storeSession(fakeApi, services);
    renderApp(fakeApi, services);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers a way back after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { fakeApi, services } = await setUpLinkedProspect({ phone: 'malformed' });
    await storeSession(fakeApi, services);
    renderApp(fakeApi, services);

    await pressButton('Back to Showlane');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
    expect(services.crashReporter.reportError).toHaveBeenCalled();
  });
});
