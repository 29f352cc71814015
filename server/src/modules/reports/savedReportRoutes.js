import { createSavedReportSchema } from '@showlane/domain/reports/reportSchemas';
import { idParamsSchema, pageQuerySchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import {
  createSavedReport,
  deleteSavedReport,
  getSavedReport,
  listSavedReports,
} from './savedReportQueries.js';

const config = { permission: 'readReports' };

export default async function registerSavedReportRoutes(server) {
  server.get('/saved-reports', { config, schema: { querystring: pageQuerySchema } }, (request) =>
    request.runUserTransaction((transaction) => listSavedReports(transaction, request.query)),
  );

  server.post(
    '/saved-reports',
    { config, schema: { body: createSavedReportSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createSavedReport(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get('/saved-reports/:id', { config, schema: { params: idParamsSchema } }, (request) =>
    request.runUserTransaction((transaction) => getSavedReport(transaction, request.params.id)),
  );

  server.delete(
    '/saved-reports/:id',
    { config, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await request.runUserTransaction((transaction) =>
        deleteSavedReport(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
