import path from 'node:path';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { buildLoggerOptions } from './loggerOptions.js';
import { appVersionPlugin } from './plugins/appVersionPlugin.js';
import { authenticationPlugin } from './plugins/authenticationPlugin.js';
import { cacheControlPlugin } from './plugins/cacheControlPlugin.js';
import { connectionDrainPlugin } from './plugins/connectionDrainPlugin.js';
import { errorMappingPlugin, handleError } from './plugins/errorMappingPlugin.js';
import { openApiPlugin } from './plugins/openApiPlugin.js';
import { rateLimitPlugin } from './plugins/rateLimitPlugin.js';

const MAX_BODY_BYTES = 256 * 1024;

// Up to this size, setting up a compression stream costs more than compressing.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

// Importing every module can outlast Fastify's default of 10 seconds on a busy machine.
const PLUGIN_TIMEOUT_MS = 60_000;

/** Builds the API. `emailSender` and `smsSender` are null when that channel is not configured. */
export async function buildServer({ config, database, emailSender, smsSender }) {
  const server = Fastify({
    logger: buildLoggerOptions(config),
    bodyLimit: MAX_BODY_BYTES,
    pluginTimeout: PLUGIN_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);

  await server.register(errorMappingPlugin);
  await server.register(connectionDrainPlugin);
  await server.register(helmet);
  await server.register(cacheControlPlugin);
  await server.register(cors, {
    origin: config.corsOrigin ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await server.register(compress, {
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await server.register(appVersionPlugin, { config });
  await server.register(authenticationPlugin, { config, database });
  await server.register(rateLimitPlugin, { config });
  await server.register(openApiPlugin);
  await server.register(autoload, {
    dir: path.join(import.meta.dirname, 'modules'),
    matchFilter: /Routes\.js$/,
    dirNameRoutePrefix: false,
    options: { config, database, emailSender, smsSender },
  });

  return server;
}
