import { markLostSchema, markWonSchema } from '@showlane/domain/pipeline/closingSchemas';
import { reassignSchema } from '@showlane/domain/pipeline/reassignSchema';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { markProspectLost, markProspectWon, reopenProspect } from './closingService.js';
import { listFrequentCompetitors } from './listFrequentCompetitors.js';
import { reassignProspects } from './reassignProspects.js';

export default async function registerPipelineRoutes(server) {
  server.post(
    '/prospects/:id/mark-won',
    {
      config: { permission: 'writeProspects' },
      schema: { params: idParamsSchema, body: markWonSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        markProspectWon(transaction, request.params.id, request.body),
      ),
  );

  server.post(
    '/prospects/:id/mark-lost',
    {
      config: { permission: 'writeProspects' },
      schema: { params: idParamsSchema, body: markLostSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        markProspectLost(transaction, request.params.id, request.body),
      ),
  );

  server.post(
    '/prospects/:id/reopen',
    { config: { permission: 'manageProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        reopenProspect(transaction, user, request.params.id),
      ),
  );

  server.post(
    '/prospects/reassign',
    { config: { permission: 'manageProspects' }, schema: { body: reassignSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        reassignProspects(transaction, user, request.body),
      ),
  );

  server.get('/competitors', { config: { permission: 'writeProspects' } }, (request) =>
    request.runUserTransaction(async (transaction) => ({
      items: await listFrequentCompetitors(transaction),
      next_cursor: null,
    })),
  );
}
