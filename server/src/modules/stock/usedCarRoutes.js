import {
  createUsedCarSchema,
  reserveUsedCarSchema,
  updateUsedCarSchema,
  usedCarListQuerySchema,
  usedCarSchema,
} from '@showlane/domain/stock/usedCarSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { releaseReservation, reserveUsedCar } from './reservationService.js';
import { listUsedCars } from './usedCarListQueries.js';
import { getUsedCar } from './usedCarQueries.js';
import { createUsedCar, editUsedCar, restockUsedCar } from './usedCarService.js';

// Salespeople write trade-ins and reservations, so the services check manageStock field by field.
const buildWriteOptions = (body) => ({
  config: { permission: 'writeProspects' },
  schema: { params: idParamsSchema, body },
});

export default async function registerUsedCarRoutes(server) {
  server.get(
    '/used-cars',
    { config: { permission: 'readStock' }, schema: { querystring: usedCarListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        listUsedCars(transaction, user, request.query),
      ),
  );

  server.post(
    '/used-cars',
    { config: { permission: 'writeProspects' }, schema: { body: createUsedCarSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createUsedCar(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/used-cars/:id',
    { config: { permission: 'readStock' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        getUsedCar(transaction, user, request.params.id),
      ),
  );

  server.patch('/used-cars/:id', buildWriteOptions(updateUsedCarSchema), (request) =>
    request.runUserTransaction((transaction, user) =>
      editUsedCar(transaction, user, request.params.id, request.body),
    ),
  );

  server.post('/used-cars/:id/restock', buildWriteOptions(usedCarSchema), (request) =>
    request.runUserTransaction((transaction, user) =>
      restockUsedCar(transaction, user, request.params.id, request.body),
    ),
  );

  server.post('/used-cars/:id/reserve', buildWriteOptions(reserveUsedCarSchema), (request) =>
    request.runUserTransaction((transaction, user) =>
      reserveUsedCar(transaction, user, request.params.id, request.body),
    ),
  );

  server.post(
    '/used-cars/:id/release',
    { config: { permission: 'writeProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        releaseReservation(transaction, user, request.params.id),
      ),
  );
}
