import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

/** Counts signed-in requests per session, so that a showroom behind one address shares no limit. */
export const rateLimitPlugin = fastifyPlugin(async (server, { config }) => {
  await server.register(rateLimit, {
    max: config.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.sessionId ?? request.ip,
  });
});
