import {
  buildCreateProspectSchema,
  buildUpdateProspectSchema,
  prospectListQuerySchema,
} from '@showlane/domain/prospects/prospectSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getProspectDetail } from './getProspectDetail.js';
import { listProspects } from './prospectListQueries.js';
import { createProspect, editProspect } from './prospectService.js';

export default async function registerProspectRoutes(server, { config }) {
  const { country } = config.market;

  server.get(
    '/prospects',
    { config: { permission: 'readProspects' }, schema: { querystring: prospectListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        listProspects(transaction, user, request.query),
      ),
  );

  server.post(
    '/prospects',
    {
      config: { permission: 'writeProspects' },
      schema: { body: buildCreateProspectSchema(country) },
    },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createProspect(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/prospects/:id',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        getProspectDetail(transaction, user, request.params.id),
      ),
  );

  server.patch(
    '/prospects/:id',
    {
      config: { permission: 'writeProspects' },
      schema: { params: idParamsSchema, body: buildUpdateProspectSchema(country) },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        editProspect(transaction, request.params.id, request.body),
      ),
  );
}
