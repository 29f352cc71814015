import { waitFor } from '@testing-library/react-native';
import { createApiClient } from '../../src/services/api/createApiClient';
import { describeError } from '../../src/utils/describeError';
import { createFakeServices } from '../support/createFakeServices';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { startAppProcess, startSignedInProcess } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

async function setUpExpiredToken() {
  const fakeApi = await startFakeApi();
  const appProcess = await startSignedInProcess(fakeApi, createFakeServices());
  fakeApi.expireAccessTokens();
  return { fakeApi, appProcess, api: appProcess.session.api };
}

describe('an expired access token', () => {
  it('is renewed once for parallel requests', async () => {
    const { fakeApi, api } = await setUpExpiredToken();

    await Promise.all([api.get('/me'), api.get('/today'), api.get('/prospects')]);

    expect(fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('signs no one out when the refresh reply is lost', async () => {
    const { fakeApi, appProcess, api } = await setUpExpiredToken();
    fakeApi.setHandler('POST /auth/refresh', () => DROP_CONNECTION);

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });

    expect(appProcess.session).not.toBeNull();
  });

  it('ends the session when the refresh token is refused', async () => {
    const { fakeApi, appProcess, api } = await setUpExpiredToken();
    fakeApi.revokeRefreshTokens();

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'session_ended' });

    await waitFor(() => expect(appProcess).toMatchObject({ session: null, hasSessionEnded: true }));
  });
});

describe('signing out', () => {
  it('leaves no session to restore', async () => {
    const fakeApi = await startFakeApi();
    const services = createFakeServices();
    await (await startSignedInProcess(fakeApi, services)).signOut();

    const restartedProcess = await startAppProcess(fakeApi, services);

    expect(restartedProcess.session).toBeNull();
  });
});

describe('a slow server', () => {
  const createClient = (apiUrl) => createApiClient({ config: { apiUrl }, onError: jest.fn() });

  it('is given 15 seconds', () => {
    expect(createClient('https://api.example.com').defaults.timeout).toBe(15_000);
  });

  it('ends in a message that asks to try again', async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('POST /auth/sign-in', () => new Promise(() => {}));

    const message = await createClient(fakeApi.url)
      .post('/auth/sign-in', {}, { timeout: 1 })
      .catch(describeError);

    expect(message).toBe('Showlane is taking too long to answer. Please try again.');
  });
});
