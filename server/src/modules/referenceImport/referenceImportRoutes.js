import { idParamsSchema, pageQuerySchema } from '@showlane/domain/validation/fields';
import { RuleError } from '../../http/errors.js';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getImportRun, listImportRuns } from './referenceImportQueries.js';
import { queueReferenceImport } from './referenceImportService.js';

const createRunSchema = idParamsSchema.partial().nullish();

export default async function registerReferenceImportRoutes(server, { config }) {
  const isConfigured = Boolean(config.referenceDataDirectory);

  server.get(
    '/reference-imports',
    { config: { permission: 'administer' }, schema: { querystring: pageQuerySchema } },
    (request) =>
      request.runUserTransaction(async (transaction) => ({
        ...(await listImportRuns(transaction, request.query)),
        is_configured: isConfigured,
      })),
  );

  server.get(
    '/reference-imports/:id',
    { config: { permission: 'administer' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getImportRun(transaction, request.params.id)),
  );

  server.post(
    '/reference-imports',
    { config: { permission: 'administer' }, schema: { body: createRunSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) => {
        if (!isConfigured) {
          throw new RuleError('import_not_configured', 'REFERENCE_DATA_DIRECTORY is not set');
        }
        return queueReferenceImport(transaction, user, request.body?.id);
      });
      return sendCreateResult(reply, result);
    },
  );
}
