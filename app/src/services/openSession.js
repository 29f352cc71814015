import noop from 'lodash/noop';
import { postSignOut } from './api/authApi';
import { authenticateApiClient } from './api/authenticateApiClient';
import { openQueryCache } from './storage/openQueryCache';
import { startSync } from './sync/startSync';

// Long enough to release each calendar event to the user's other devices.
const SIGN_OUT_FLUSH_TIMEOUT_MS = 10_000;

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
    onSessionEnded: () => isOpen && onEnded(),
  });

  const { queryClient, eraseCache } = await openQueryCache(services, user.id);
  const sync = await startSync({ services, api, queryClient, user });

  /** Stops the background work, and leaves all that is stored for the next start. */
  function suspendSession() {
    isOpen = false;
    sync.outbox.stopSending();
  }

  async function closeSession() {
    isOpen = false;
    await sync.calendarSync.stopSync();
    await sync.outbox.flushWithTimeout(SIGN_OUT_FLUSH_TIMEOUT_MS);
    sync.outbox.stopSending();
    const removals = [
      credentialStore.clearCredentials(),
      eraseCache(),
      services.fileSharing.removeSharedFiles(),
    ];
    await Promise.all(removals.map((removal) => removal.catch(services.crashReporter.reportError)));
    // Offline, the server cannot be told. The device no longer holds the token either way.
    postSignOut(publicApi, getTokens().refresh_token).catch(noop);
  }

  return { api, queryClient, ...sync, suspendSession, closeSession };
}
