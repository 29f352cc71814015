import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function describeRoute(routeDocument) {
  const { schema, url } = jsonSchemaTransform(routeDocument);
  const security = routeDocument.route.config.isPublic ? [] : [{ accessToken: [] }];
  return { url, schema: { ...schema, security } };
}

export const openApiPlugin = fastifyPlugin(async (server) => {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Showlane API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
});
