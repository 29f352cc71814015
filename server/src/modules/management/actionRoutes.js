import { updateActionSchema } from '@showlane/domain/management/meetingSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { editAction, removeAction } from './actionService.js';

export default async function registerActionRoutes(server) {
  server.patch(
    '/meeting-actions/:id',
    {
      config: { permission: 'completeTasks' },
      schema: { params: idParamsSchema, body: updateActionSchema },
    },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        editAction(transaction, user, request.params.id, request.body),
      ),
  );

  server.delete(
    '/meeting-actions/:id',
    { config: { permission: 'manageMeetings' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await request.runUserTransaction((transaction) =>
        removeAction(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
