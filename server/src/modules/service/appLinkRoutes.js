import { idParamsSchema } from '@showlane/domain/validation/fields';

const LINKED_RESOURCES = ['prospects', 'bookings'];

/** Calendar events link here, because some calendar apps make only https links tappable. */
export default async function registerAppLinkRoutes(server) {
  for (const resource of LINKED_RESOURCES) {
    server.get(
      `/open/${resource}/:id`,
      { config: { isPublic: true }, schema: { params: idParamsSchema } },
      (request, reply) => reply.redirect(`showlane://${resource}/${request.params.id}`),
    );
  }
}
