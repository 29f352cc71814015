import { fleetCustomerListQuerySchema } from '@showlane/domain/catalogue/catalogueSchemas';
import { getCatalogue, listFleetCustomers } from './catalogueQueries.js';

export default async function registerCatalogueRoutes(server) {
  server.get('/catalogue', { config: { permission: 'useApp' } }, (request) =>
    request.runUserTransaction(getCatalogue),
  );

  server.get(
    '/fleet-customers',
    { config: { permission: 'useApp' }, schema: { querystring: fleetCustomerListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listFleetCustomers(transaction, request.query)),
  );
}
