import { postSignIn } from './api/authApi';
import { createApiClient } from './api/createApiClient';
import { openSession } from './openSession';
import { createCredentialStore } from './storage/createCredentialStore';

/** Signs users in and out, and reports each change of AuthProvider's state to `onChange`. */
export function createAuthService({ config, services, onChange }) {
  const credentialStore = createCredentialStore(services);
  let session = null;

  function handleApiError(error) {
    if (error.status === 426) onChange({ isUpdateRequired: true });
    if (error.isTemporary) services.network.checkReachability();
  }

  const createClient = () => createApiClient({ config, onError: handleApiError });
  const publicApi = createClient();

  async function endSession({ hasSessionEnded }) {
    await session.closeSession();
    session = null;
    onChange({ user: null, session, hasSessionEnded });
  }

  async function startSession(credentials) {
    session = await openSession({
      services,
      createClient,
      credentialStore,
      credentials,
      onEnded: () => endSession({ hasSessionEnded: true }),
    });
    onChange({ user: credentials.user, session });
  }

  return {
    publicApi,

    async restoreSession() {
      try {
        const credentials = await credentialStore.readCredentials();
        if (credentials) await startSession(credentials);
      } catch (error) {
        services.crashReporter.reportError(error);
      }
      onChange({ isRestoring: false });
    },

    async signIn({ email, password }) {
      const { user, ...tokens } = await postSignIn(publicApi, { email, password });
      await credentialStore.writeCredentials({ tokens, user });
      await startSession({ tokens, user });
    },

    signOut: () => endSession({ hasSessionEnded: false }),

    suspendSession: () => session?.suspendSession(),

    async updateUser(user) {
      onChange({ user });
      await credentialStore.writeUser(user);
    },
  };
}
