import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../support/createFakeServices';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { COLLEAGUE_EMAIL, startAppProcess, startSignedInProcess } from '../support/startAppProcess';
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

  it('finishes, and removes shared files, when the token store fails', async () => {
    const services = createFakeServices();
    const appProcess = await startSignedInProcess(await startFakeApi(), services);
    services.tokenStore.removeItem = () => Promise.reject(new Error('Keychain is unavailable'));

    await appProcess.signOut();

    expect(appProcess.session).toBeNull();
    expect(services.fileSharing.removeSharedFiles).toHaveBeenCalledTimes(1);
  });
});

describe('a kill during sign-in', () => {
  it("never leaves the last user's profile with the new user's tokens", async () => {
    const fakeApi = await startFakeApi();
    const services = createFakeServices();
    const appProcess = await startSignedInProcess(fakeApi, services);
    const storeTokens = jest
      .spyOn(services.tokenStore, 'setItem')
      .mockImplementation(appProcess.kill);
    appProcess.signIn(COLLEAGUE_EMAIL);
    await waitFor(() => expect(storeTokens).toHaveBeenCalled());

    const restartedProcess = await startAppProcess(fakeApi, services);

    expect(restartedProcess.session).toBeNull();
  });
});
