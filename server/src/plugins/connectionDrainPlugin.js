import fastifyPlugin from 'fastify-plugin';

/**
 * Closing the server closes only the connections that are idle at that moment. This closes a busy
 * one after its response, where keep-alive would otherwise delay the shutdown.
 */
export const connectionDrainPlugin = fastifyPlugin(async (server) => {
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onResponse', async () => {
    if (isClosing) server.server.closeIdleConnections();
  });
});
