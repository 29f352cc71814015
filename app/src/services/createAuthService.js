import { postSignIn } from './api/authApi';
import { createApiClient } from './api/createApiClient';
import { openSession } from './openSession';
import { createCredentialStore } from './storage/createCredentialStore';

/** Signs users in and out, and reports each change of AuthProvider's state to `onChange`. */
export function createAuthService({ config, services, onChange }) {
  const credentialStore = createCredentialStore(services);

  function handleApiError(error) {
    if (error.status === 426) onChange({ isUpdateRequired: true });
    if (error.isTemporary && error.code !== 'cancelled') services.network.checkReachability();
  }

  const createClient = () => createApiClient({ config, onError: handleApiError });
  const publicApi = createClient();

  async function endSession(closeSession, hasSessionEnded) {
    await closeSession();
    onChange({ user: null, session: null, hasSessionEnded });
  }

  async function startSession(credentials) {
    const session = await openSession({
      services,
      createClient,
      credentialStore,
      credentials,
      onEnded: (closeSession) => endSession(closeSession, true),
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
      await credentialStore.writeTokens(tokens);
      await credentialStore.writeUser(user);
      await startSession({ tokens, user });
    },

    signOut: (session) => endSession(session.closeSession, false),

    async updateUser(user) {
      onChange({ user });
      await credentialStore.writeUser(user);
    },
  };
}
