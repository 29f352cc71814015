import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { DEV_ACCOUNTS } from '../../../dev/accounts';
import { DROP_CONNECTION, FakeApiError } from './fakeApiErrors';
import { registerDefaultRoutes } from './registerDefaultRoutes';

const runningServers = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

const toRoutePattern = (route) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

async function readRequest(incoming) {
  const url = new URL(incoming.url, 'http://localhost');
  const bodyText = await readText(incoming);
  return {
    route: `${incoming.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: incoming.headers['content-type']?.includes('json') ? JSON.parse(bodyText) : undefined,
    accessToken: incoming.headers.authorization?.replace('Bearer ', ''),
  };
}

/**
 * Starts an in-memory API on loopback, which stops after the test. It stores what it is sent and
 * applies no business rule.
 *
 * `setHandler('PATCH /prospects/:id', (request, callPrevious) => body)` adds or overrides a route.
 * A handler delays by awaiting, fails by throwing FakeApiError, or returns DROP_CONNECTION.
 * A string is sent as an HTML page.
 */
export async function startFakeApi() {
  const handlers = [];
  const requests = [];

  function callHandler(request, [handler, ...previousHandlers]) {
    if (!handler) throw new FakeApiError(404, 'not_found');
    const params = handler.pattern.exec(request.route).groups;
    return handler.handleRequest({ ...request, params }, () =>
      callHandler(request, previousHandlers),
    );
  }

  const server = createServer(async (incoming, outgoing) => {
    const sendJson = (status, body = {}) =>
      outgoing.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    const request = await readRequest(incoming);
    requests.push(request);
    try {
      const body = await callHandler(
        request,
        handlers.filter(({ pattern }) => pattern.test(request.route)),
      );
      if (body === DROP_CONNECTION) outgoing.destroy();
      else if (typeof body === 'string') outgoing.setHeader('content-type', 'text/html').end(body);
      else sendJson(200, body);
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      sendJson(error.status, error.body);
    }
  });
  runningServers.push(server.listen(0, '127.0.0.1'));
  await once(server, 'listening');

  const fakeApi = {
    url: `http://127.0.0.1:${server.address().port}`,
    setHandler: (route, handleRequest) =>
      handlers.unshift({ pattern: toRoutePattern(route), handleRequest }),
    listRequests: (route) =>
      requests.filter((request) => toRoutePattern(route).test(request.route)),
  };
  return { ...fakeApi, ...registerDefaultRoutes(fakeApi, DEV_ACCOUNTS) };
}
