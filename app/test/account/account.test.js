import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEV_PASSWORD } from '../../../dev/accounts';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  SALES_EMAIL,
} from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const DOWNLOAD_URLS = {
  ios: 'https://ios.showlane.test',
  android: 'https://android.showlane.test',
};

async function submitNewPassword(newPassword) {
  await pressControl('tab', 'More');
  await pressButton(/^Settings/);
  await pressButton(/^Change password/);
  await fillField('Current password', DEV_PASSWORD);
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

async function requestResetLink(handleRequest) {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('POST /auth/forgot-password', handleRequest);
  renderApp(fakeApi);
  await fillField('E-mail', SALES_EMAIL);
  await pressButton('Forgot your password?');
  await pressButton('Send link');
}

async function renderOutdatedApp() {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /app-version', () => ({ download_urls: DOWNLOAD_URLS }));
  fakeApi.setHandler('POST /auth/change-password', () => {
    throw new FakeApiError(426, 'update_required');
  });
  const services = await renderSignedInApp(fakeApi);
  await submitNewPassword(`new-${DEV_PASSWORD}`);
  await screen.findByRole('button', { name: 'Update Showlane' });
  return services;
}

describe('ChangePasswordScreen', () => {
  it('refuses a short password without calling the API', async () => {
    const fakeApi = await startFakeApi();
    await renderSignedInApp(fakeApi);

    await submitNewPassword('short');

    expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /auth/change-password')).toEqual([]);
  });

  it('shows an incorrect current password under its field', async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('POST /auth/change-password', () => {
      throw new FakeApiError(422, 'invalid_input', {
        field_errors: { current_password: 'incorrect_password' },
      });
    });
    await renderSignedInApp(fakeApi);

    await submitNewPassword(`new-${DEV_PASSWORD}`);

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('ForgotPasswordScreen', () => {
  it('requests a link for the address typed on Sign-in', async () => {
    const handleRequest = jest.fn();

    await requestResetLink(handleRequest);

    await screen.findByText('Check your e-mail');
    expect(handleRequest.mock.calls[0][0].body).toEqual({ email: SALES_EMAIL });
  });

  it('says so when the server is unreachable', async () => {
    await requestResetLink(() => DROP_CONNECTION);

    expect(await screen.findByText(/Showlane can’t be reached/)).toBeOnTheScreen();
  });
});

describe('UpdateRequiredScreen', () => {
  it('opens the store page of the platform', async () => {
    const { links } = await renderOutdatedApp();

    await pressButton('Update Showlane');

    await waitFor(() => expect(links.openUrl).toHaveBeenCalledWith(DOWNLOAD_URLS[Platform.OS]));
  });

  it('keeps the session on the device', async () => {
    const { tokenStore } = await renderOutdatedApp();

    expect(tokenStore.getItem('session.tokens')).toContain('refresh_token');
  });
});
