import {
  createFlagSchema,
  flagListQuerySchema,
  flagTargetsQuerySchema,
  updateFlagSchema,
} from '@showlane/domain/management/flagSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { listTeamMembers } from '../team/teamQueries.js';
import { getFlag, listFlags } from './flagQueries.js';
import { raiseFlag, setFlagState } from './flagService.js';

const OWNER_CONFIG = { permission: 'completeTasks' };
const DIRECTOR_CONFIG = { permission: 'raiseFlags' };

export default async function registerFlagRoutes(server) {
  server.get(
    '/flags',
    { config: OWNER_CONFIG, schema: { querystring: flagListQuerySchema } },
    (request) => request.runUserTransaction((transaction) => listFlags(transaction, request.query)),
  );

  server.get(
    '/flags/targets',
    { config: DIRECTOR_CONFIG, schema: { querystring: flagTargetsQuerySchema } },
    (request) =>
      request.runUserTransaction(async (transaction) => ({
        items: await listTeamMembers(transaction, request.query.dealer_id),
        next_cursor: null,
      })),
  );

  server.get(
    '/flags/:id',
    { config: OWNER_CONFIG, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getFlag(transaction, request.params.id)),
  );

  server.post(
    '/flags',
    { config: DIRECTOR_CONFIG, schema: { body: createFlagSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        raiseFlag(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.patch(
    '/flags/:id',
    { config: OWNER_CONFIG, schema: { params: idParamsSchema, body: updateFlagSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        setFlagState(transaction, user, request.params.id, request.body.state),
      ),
  );
}
