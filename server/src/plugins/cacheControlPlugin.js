import fastifyPlugin from 'fastify-plugin';

/** Keeps responses out of a phone's HTTP cache, which outlives sign-out. A route may override it. */
export const cacheControlPlugin = fastifyPlugin(async (server) => {
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
