import {
  campaignListQuerySchema,
  createCampaignSchema,
  recipientCountSchema,
  updateCampaignSchema,
} from '@showlane/domain/campaigns/campaignSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCsv } from '../../http/csv.js';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getAddressFile } from './addressFile.js';
import { getCampaignOptions } from './campaignOptions.js';
import { listCampaigns } from './campaignQueries.js';
import {
  createDraft,
  deleteDraft,
  editDraft,
  getCampaignDetail,
  retryCampaign,
  sendCampaign,
} from './campaignService.js';
import { countRecipients } from './recipientQueries.js';

const ROUTE_CONFIG = { permission: 'manageCampaigns' };
const RECORD_ROUTE_OPTIONS = { config: ROUTE_CONFIG, schema: { params: idParamsSchema } };

export default async function registerCampaignRoutes(server, dependencies) {
  const { config } = dependencies;

  server.get(
    '/campaigns',
    { config: ROUTE_CONFIG, schema: { querystring: campaignListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listCampaigns(transaction, request.query)),
  );

  server.get('/campaigns/options', { config: ROUTE_CONFIG }, (request) =>
    request.runUserTransaction((transaction, user) =>
      getCampaignOptions(transaction, user, dependencies),
    ),
  );

  server.post(
    '/campaigns/recipient-count',
    { config: ROUTE_CONFIG, schema: { body: recipientCountSchema } },
    (request) =>
      request.runUserTransaction((transaction) => countRecipients(transaction, request.body)),
  );

  server.post(
    '/campaigns',
    { config: ROUTE_CONFIG, schema: { body: createCampaignSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createDraft(transaction, user, request.body, config),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get('/campaigns/:id', RECORD_ROUTE_OPTIONS, (request) =>
    request.runUserTransaction((transaction) =>
      getCampaignDetail(transaction, request.params.id, config),
    ),
  );

  server.patch(
    '/campaigns/:id',
    { config: ROUTE_CONFIG, schema: { params: idParamsSchema, body: updateCampaignSchema } },
    (request) =>
      request.runUserTransaction((transaction) =>
        editDraft(transaction, request.params.id, request.body, config),
      ),
  );

  server.delete('/campaigns/:id', RECORD_ROUTE_OPTIONS, async (request, reply) => {
    await request.runUserTransaction((transaction) => deleteDraft(transaction, request.params.id));
    return reply.code(204).send();
  });

  server.post('/campaigns/:id/send', RECORD_ROUTE_OPTIONS, (request) =>
    request.runUserTransaction((transaction) =>
      sendCampaign(transaction, request.params.id, dependencies),
    ),
  );

  server.post('/campaigns/:id/retry', RECORD_ROUTE_OPTIONS, (request) =>
    request.runUserTransaction((transaction) =>
      retryCampaign(transaction, request.params.id, config),
    ),
  );

  server.get('/campaigns/:id/addresses.csv', RECORD_ROUTE_OPTIONS, async (request, reply) => {
    const addressFile = await request.runUserTransaction((transaction) =>
      getAddressFile(transaction, request.params.id),
    );
    return sendCsv(reply, addressFile);
  });
}
