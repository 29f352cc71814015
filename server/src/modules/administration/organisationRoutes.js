import {
  brandingSchema,
  buildCreateOrganisationSchema,
  buildUpdateOrganisationSchema,
} from '@showlane/domain/accounts/organisationSchemas';
import { idParamsSchema, pageQuerySchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { listOrganisations } from './organisationQueries.js';
import {
  createOrganisation,
  editOrganisation,
  getOrganisationDetail,
  replaceBranding,
} from './organisationService.js';
import { listTimeZones } from './timeZoneQueries.js';

export default async function registerOrganisationRoutes(server, { config }) {
  const { country } = config.market;

  server.get(
    '/organisations',
    { config: { permission: 'administer' }, schema: { querystring: pageQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listOrganisations(transaction, request.query)),
  );

  server.post(
    '/organisations',
    {
      config: { permission: 'administer' },
      schema: { body: buildCreateOrganisationSchema(country) },
    },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createOrganisation(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/organisations/:id',
    { config: { permission: 'administer' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) =>
        getOrganisationDetail(transaction, request.params.id),
      ),
  );

  server.patch(
    '/organisations/:id',
    {
      config: { permission: 'administer' },
      schema: { params: idParamsSchema, body: buildUpdateOrganisationSchema(country) },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        editOrganisation(transaction, request.params.id, request.body),
      ),
  );

  server.put(
    '/organisations/:id/branding',
    {
      config: { permission: 'administer' },
      schema: { params: idParamsSchema, body: brandingSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        replaceBranding(transaction, request.params.id, request.body),
      ),
  );

  server.get('/time-zones', { config: { permission: 'administer' } }, (request) =>
    request.runUserTransaction(async (transaction) => ({
      items: await listTimeZones(transaction),
      next_cursor: null,
    })),
  );
}
