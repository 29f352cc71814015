import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { buildServer } from '../../src/buildServer.js';
import { readConfig } from '../../src/config.js';

// Fastify publishes each new instance here, before any route is registered.
const INITIALIZATION_CHANNEL = 'fastify.initialization';

// Fastify and the CORS plugin add these routes themselves.
const GENERATED_METHODS = ['HEAD', 'OPTIONS'];

/** Lists every route as `{ name, method, url, config, schema }`. `name` reads "GET /users/:id". */
export async function listRoutes() {
  const routes = [];

  function addRoute({ method: methods, url, config, schema = {} }) {
    for (const method of [methods].flat()) {
      if (GENERATED_METHODS.includes(method)) continue;
      routes.push({ name: `${method} ${url}`, method, url, config, schema });
    }
  }

  const addRouteHook = ({ fastify }) => fastify.addHook('onRoute', addRoute);
  subscribe(INITIALIZATION_CHANNEL, addRouteHook);
  const server = await buildServer({ config: readConfig(DEVELOPMENT_ENVIRONMENT) });
  unsubscribe(INITIALIZATION_CHANNEL, addRouteHook);
  await server.close();
  return routes;
}
