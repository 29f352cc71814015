import { idParamsSchema } from '@showlane/domain/validation/fields';
import { NotFoundError } from '../../http/errors.js';
import { findLogo } from './brandingQueries.js';

export default async function registerLogoRoutes(server, { database }) {
  // Public and embeddable from any origin, because e-mail clients load it.
  server.get(
    '/logos/:id',
    { config: { isPublic: true }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const logo = await findLogo(database, request.params.id);
      if (!logo) throw new NotFoundError('logo', request.params.id);
      return reply
        .type(logo.content_type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(logo.content);
    },
  );
}
