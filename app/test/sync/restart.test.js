import { screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { DEV_PASSWORD } from '../../../dev/accounts';
import { buildEventNotes } from '../../src/services/sync/calendarEvents';
import { createFakeServices } from '../support/createFakeServices';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildActivity, buildProspect } from '../support/records';
import {
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  SALES_EMAIL,
} from '../support/renderApp';
import { COLLEAGUE_EMAIL } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

async function setUpTypedName() {
  const fakeApi = await startFakeApi();
  const services = await renderSignedInApp(fakeApi);
  await pressButton('New prospect');
  await fillField('Name', 'Marco Bellini');

  /** Restarts the app, opens the form, and returns the name once any draft has been read. */
  async function readNameAfterRestart(email) {
    screen.unmount();
    await renderSignedInApp(fakeApi, { services, email });
    await pressButton('New prospect');
    await fillField('Phone', '085');
    await waitUntilDrafted('085');
    return screen.getByLabelText('Name').props.value;
  }

  const waitUntilDrafted = (text) =>
    waitFor(async () => {
      const draftKeys = (await services.storage.getAllKeys()).filter((key) =>
        key.includes('drafts'),
      );
      expect(draftKeys.map(services.storage.getItem).join()).toContain(text);
    });

  await waitUntilDrafted('Marco');
  return { fakeApi, services, readNameAfterRestart };
}

describe('a half-filled prospect form', () => {
  it('survives a kill', async () => {
    const { readNameAfterRestart } = await setUpTypedName();

    expect(await readNameAfterRestart()).toBe('Marco Bellini');
  });

  it('does not show to the next user of the device', async () => {
    const { readNameAfterRestart } = await setUpTypedName();

    expect(await readNameAfterRestart(COLLEAGUE_EMAIL)).toBe('');
  });

  it('is not offered for a second save after a kill in mid-request', async () => {
    const { fakeApi, readNameAfterRestart } = await setUpTypedName();
    fakeApi.setHandler('POST /prospects', () => new Promise(noop));
    await pressButton('Save prospect');
    await waitFor(() => expect(fakeApi.listRequests('POST /prospects')).toHaveLength(1));

    expect(await readNameAfterRestart()).toBe('');
  });

  it('survives a kill after the server refused it', async () => {
    const { fakeApi, readNameAfterRestart } = await setUpTypedName();
    fakeApi.setHandler('POST /prospects', () => {
      throw new FakeApiError(422, 'invalid_input', { field_errors: { name: 'invalid' } });
    });
    await pressButton('Save prospect');
    await screen.findByRole('alert');

    expect(await readNameAfterRestart()).toBe('Marco Bellini');
  });
});

describe('an unmounted app', () => {
  it('leaves its stored entries to the next mount', async () => {
    const { fakeApi, services } = await setUpTypedName();
    const removeItem = jest.spyOn(services.storage, 'removeItem');
    fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
      screen.unmount();
      return callPrevious();
    });

    await pressButton('Save prospect');

    await waitFor(() => expect(services.haptics.signalSuccess).toHaveBeenCalled());
    expect(removeItem).not.toHaveBeenCalledWith(expect.stringContaining('outbox'));
  });
});

describe("a calendar event's link", () => {
  it('opens its prospect from a cold start, after sign-in', async () => {
    const fakeApi = await startFakeApi();
    const services = createFakeServices();
    const prospect = buildProspect({ name: 'Marco Bellini' });
    fakeApi.prospects.set(prospect.id, prospect);
    const notes = buildEventNotes(buildActivity({ prospect_id: prospect.id }), fakeApi.url);
    services.links.getInitialUrl.mockResolvedValue(notes.match(/showlane:\S+/)[0]);
    renderApp(fakeApi, services);

    await fillField('E-mail', SALES_EMAIL);
    await fillField('Password', DEV_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('Marco Bellini')).toBeOnTheScreen();
  });
});
