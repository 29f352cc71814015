import {
  activityListQuerySchema,
  createActivitySchema,
  updateActivitySchema,
} from '@showlane/domain/activities/activitySchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getActivity, listActivities } from './activityQueries.js';
import { createActivity, editActivity } from './activityService.js';

export default async function registerActivityRoutes(server) {
  server.get(
    '/activities',
    { config: { permission: 'readProspects' }, schema: { querystring: activityListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listActivities(transaction, request.query)),
  );

  server.post(
    '/activities',
    { config: { permission: 'writeProspects' }, schema: { body: createActivitySchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createActivity(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/activities/:id',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getActivity(transaction, request.params.id)),
  );

  server.patch(
    '/activities/:id',
    {
      config: { permission: 'writeProspects' },
      schema: { params: idParamsSchema, body: updateActivitySchema },
    },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        editActivity(transaction, user, request.params.id, request.body),
      ),
  );
}
