import { postRefresh } from './authApi';

/**
 * Makes `api` send the access token, and renew it once when a request gets 401. Only a refused
 * refresh token calls `onSessionEnded`: a network failure during the refresh is temporary.
 * Returns `getTokens()`.
 */
export function authenticateApiClient(api, { publicApi, tokens, onTokensRenewed, onSessionEnded }) {
  let currentTokens = tokens;
  let pendingRenewal = null;

  const getAuthorization = () => `Bearer ${currentTokens.access_token}`;

  async function renewTokens() {
    try {
      currentTokens = await postRefresh(publicApi, currentTokens.refresh_token);
      await onTokensRenewed(currentTokens);
    } catch (error) {
      if (error.code === 'session_ended') onSessionEnded();
      throw error;
    } finally {
      pendingRenewal = null;
    }
  }

  api.interceptors.request.use((requestConfig) => {
    requestConfig.headers.Authorization = getAuthorization();
    return requestConfig;
  });

  api.interceptors.response.use(undefined, async (error) => {
    const { status, requestConfig } = error;
    if (status !== 401 || requestConfig.isRetry) throw error;

    // Parallel requests share one renewal, and a late 401 for an older token needs none.
    if (requestConfig.headers.Authorization === getAuthorization()) {
      pendingRenewal ??= renewTokens();
      await pendingRenewal;
    }
    return api.request({ ...requestConfig, isRetry: true });
  });

  return () => currentTokens;
}
