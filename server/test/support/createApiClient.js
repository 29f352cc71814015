/** Calls `server` through inject. Each method resolves to `{ status, body, headers, rawBody }`. */
export function createApiClient(server, accessToken) {
  async function sendRequest(options) {
    const authorization = accessToken && { authorization: `Bearer ${accessToken}` };
    const response = await server.inject({
      ...options,
      headers: { ...authorization, ...options.headers },
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      rawBody: response.rawPayload,
    };
  }

  return {
    sendRequest,
    get: (url, query) => sendRequest({ method: 'GET', url, query }),
    post: (url, body) => sendRequest({ method: 'POST', url, body }),
    put: (url, body) => sendRequest({ method: 'PUT', url, body }),
    patch: (url, body) => sendRequest({ method: 'PATCH', url, body }),
    delete: (url) => sendRequest({ method: 'DELETE', url }),
  };
}
