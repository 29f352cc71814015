import noop from 'lodash/noop';
import { postSignOut } from './api/authApi';
import { authenticateApiClient } from './api/authenticateApiClient';
import { openQueryCache } from './storage/openQueryCache';
import { startSync } from './sync/startSync';

/**
 * Builds all that belongs to one signed-in user. Nothing in it is shared with the next user of the
 * device, so one person's queued work can never be sent with another's token.
 */
export async function openSession({
  services,
  createClient,
  credentialStore,
  credentials,
  onEnded,
}) {
  const { tokens, user } = credentials;
  const publicApi = createClient();
  const api = createClient();
  let isOpen = true;

  const getTokens = authenticateApiClient(api, {
    publicApi,
    tokens,
    onTokensRenewed: (renewedTokens) => isOpen && credentialStore.writeTokens(renewedTokens),
    onSessionEnded: () => isOpen && onEnded(closeSession),
  });

  const { queryClient, eraseCache } = await openQueryCache(services, user.id);
  const sync = await startSync({ services, api, queryClient, user });

  async function closeSession() {
    isOpen = false;
    await sync.calendarSync.stopSync();
    await sync.outbox.flushBriefly();
    sync.outbox.stopSending();
    await credentialStore.clearCredentials();
    await eraseCache();
    await services.fileSharing.removeSharedFiles().catch(services.crashReporter.reportError);
    // Offline, the server cannot be told. The device no longer holds the token either way.
    postSignOut(publicApi, getTokens().refresh_token).catch(noop);
  }

  return { api, queryClient, ...sync, closeSession };
}
