import { z } from 'zod';
import { isConnectFailure, SendError } from './SendError.js';

const GATEWAY_TIMEOUT_MS = 15_000;
const MAX_PROVIDER_ID_LENGTH = 200;

const gatewayAnswerSchema = z.object({
  id: z.union([z.string().max(MAX_PROVIDER_ID_LENGTH), z.number().transform(String)]),
});

const isTemporaryStatus = (status) => status === 408 || status === 429 || status >= 500;

async function postMessage({ smsGatewayUrl, smsGatewayToken }, message) {
  try {
    return await fetch(smsGatewayUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${smsGatewayToken}`,
      },
      body: JSON.stringify(message),
      // A followed redirect becomes a GET, whose 200 would pass for an accepted message.
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
  } catch ({ name, cause }) {
    const isUnsent = isConnectFailure(cause) || cause?.code === 'UND_ERR_CONNECT_TIMEOUT';
    throw new SendError(
      isUnsent ? 'unavailable' : 'unconfirmed',
      `SMS gateway request failed with ${cause?.code ?? name}`,
    );
  }
}

/**
 * Returns an SmsSender that posts to the operator's gateway, or null if none is configured.
 * `send(to, body)` returns `{ providerId }` or rejects with a SendError.
 */
export function createSmsSender(config) {
  if (!config.smsGatewayUrl) return null;

  return {
    async send(to, body) {
      const response = await postMessage(config, { to, body });
      // The status alone decides the outcome, so the body need not be JSON.
      const answer = await response.json().catch(() => null);
      if (!response.ok) {
        throw new SendError(
          isTemporaryStatus(response.status) ? 'unavailable' : 'rejected',
          `SMS gateway answered status ${response.status}`,
        );
      }
      return { providerId: gatewayAnswerSchema.safeParse(answer).data?.id ?? null };
    },
  };
}
