import { onlineManager } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import { DEV_PASSWORD } from '../../../dev/accounts';
import { createAuthService } from '../../src/services/createAuthService';

export const COLLEAGUE_EMAIL = 'sales2@showlane.test';

const startedProcesses = [];

afterEach(() => {
  startedProcesses.splice(0).forEach((appProcess) => appProcess.kill());
  onlineManager.setOnline(true);
});

/** Runs the app's services with no screens, restoring the session stored on the device, if any. */
export async function startAppProcess(fakeApi, services) {
  let isKilled = false;
  const storage = mapValues(
    services.storage,
    (method) => (key, value) => (isKilled ? new Promise(noop) : method(key, value)),
  );

  const appProcess = {
    session: null,
    signIn: (email = 'sales@showlane.test') =>
      authService.signIn({ email, password: DEV_PASSWORD }),
    signOut: () => authService.signOut(),
    /** From here on, the process sends no write, and its storage calls never run. */
    kill() {
      isKilled = true;
      authService.suspendSession();
    },
  };
  const authService = createAuthService({
    config: { apiUrl: fakeApi.url, appVersion: '1.0.0' },
    services: { ...services, storage },
    onChange: (changes) => Object.assign(appProcess, changes),
  });

  startedProcesses.push(appProcess);
  await authService.restoreSession();
  return appProcess;
}

export async function startSignedInProcess(fakeApi, services) {
  const appProcess = await startAppProcess(fakeApi, services);
  await appProcess.signIn();
  return appProcess;
}
