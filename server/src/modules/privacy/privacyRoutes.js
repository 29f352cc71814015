import {
  createDeletionRequestSchema,
  deletionRequestListQuerySchema,
  processDeletionSchema,
  relatedDeletionSchema,
} from '@showlane/domain/privacy/deletionSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getProspect } from '../prospects/prospectQueries.js';
import { listDeletionRequests } from './deletionRequestQueries.js';
import {
  createDeletionRequest,
  createRelatedDeletionRequest,
  getDeletionRequestReview,
} from './deletionRequestService.js';
import { processDeletionRequest } from './erasureService.js';
import { listVisibleRelatedRecords } from './relatedRecordQueries.js';

export default async function registerPrivacyRoutes(server) {
  server.get(
    '/prospects/:id/deletion-preview',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction(async (transaction) => ({
        ...(await getProspect(transaction, request.params.id)),
        related_records: await listVisibleRelatedRecords(transaction, request.params.id),
      })),
  );

  server.get(
    '/deletion-requests',
    { config: { permission: 'useApp' }, schema: { querystring: deletionRequestListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listDeletionRequests(transaction, request.query)),
  );

  server.post(
    '/deletion-requests',
    { config: { permission: 'useApp' }, schema: { body: createDeletionRequestSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createDeletionRequest(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/deletion-requests/:id',
    { config: { permission: 'administer' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) =>
        getDeletionRequestReview(transaction, request.params.id),
      ),
  );

  server.post(
    '/deletion-requests/:id/related-requests',
    {
      config: { permission: 'administer' },
      schema: { params: idParamsSchema, body: relatedDeletionSchema },
    },
    async (request, reply) => {
      const ids = { requestId: request.params.id, prospectId: request.body.prospect_id };
      const result = await request.runUserTransaction((transaction, user) =>
        createRelatedDeletionRequest(transaction, user, ids),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.post(
    '/deletion-requests/:id/process',
    {
      config: { permission: 'administer' },
      schema: { params: idParamsSchema, body: processDeletionSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        processDeletionRequest(transaction, request.params.id, request.body?.successor_id),
      ),
  );
}
