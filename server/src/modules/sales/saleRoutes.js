import { saleListQuerySchema, updateSaleSchema } from '@showlane/domain/sales/saleSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { getSale, listSales } from './saleQueries.js';
import { editSale } from './saleService.js';

export default async function registerSaleRoutes(server) {
  server.get(
    '/sales',
    { config: { permission: 'readProspects' }, schema: { querystring: saleListQuerySchema } },
    (request) => request.runUserTransaction((transaction) => listSales(transaction, request.query)),
  );

  server.get(
    '/sales/:id',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getSale(transaction, request.params.id)),
  );

  server.patch(
    '/sales/:id',
    {
      config: { permission: 'writeProspects' },
      schema: { params: idParamsSchema, body: updateSaleSchema },
    },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        editSale(transaction, user, request.params.id, request.body),
      ),
  );
}
