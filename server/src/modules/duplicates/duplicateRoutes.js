import {
  buildDuplicateCheckSchema,
  closeAsDuplicateSchema,
} from '@showlane/domain/pipeline/duplicateSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { closeAsDuplicate } from './closeAsDuplicate.js';
import { findMatchingProspects } from './findMatchingProspects.js';

export default async function registerDuplicateRoutes(server, { config }) {
  // A POST keeps the phone and e-mail out of URLs, which proxies log.
  server.post(
    '/prospects/duplicate-check',
    {
      config: { permission: 'writeProspects' },
      schema: { body: buildDuplicateCheckSchema(config.market.country) },
    },
    (request) =>
      request.runUserTransaction(async (transaction) => ({
        items: await findMatchingProspects(transaction, request.body),
        next_cursor: null,
      })),
  );

  server.post(
    '/prospects/:id/close-as-duplicate',
    {
      config: { permission: 'manageProspects' },
      schema: { params: idParamsSchema, body: closeAsDuplicateSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        closeAsDuplicate(transaction, request.params.id, request.body.duplicate_of_id),
      ),
  );
}
