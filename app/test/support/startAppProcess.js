import { onlineManager } from '@tanstack/react-query';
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
  const appProcess = {
    session: null,
    signIn: (email = 'sales@showlane.test') =>
      authService.signIn({ email, password: DEV_PASSWORD }),
    signOut: () => authService.signOut(appProcess.session),
    /** From here on, the process stores nothing, whatever answers it gets. */
    kill: () => appProcess.session?.outbox.stopSending(),
  };
  const authService = createAuthService({
    config: { apiUrl: fakeApi.url, appVersion: '1.0.0' },
    services,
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
