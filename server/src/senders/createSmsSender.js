const GATEWAY_TIMEOUT_MS = 15_000;

/** Returns an SmsSender that posts to the operator's gateway, or null if none is configured. */
export function createSmsSender({ smsGatewayUrl, smsGatewayToken }) {
  if (!smsGatewayUrl) return null;

  return {
    async send(to, body) {
      const response = await fetch(smsGatewayUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${smsGatewayToken}` },
        body: JSON.stringify({ to, body }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS gateway answered status ${response.status}`);
      const { id } = await response.json();
      return { providerId: id };
    },
  };
}
