import {
  createVehicleSchema,
  updateVehicleSchema,
  vehicleListQuerySchema,
} from '@showlane/domain/fleet/vehicleSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getVehicle, listVehicles } from './vehicleScheduleQueries.js';
import { createVehicle, editVehicle } from './vehicleService.js';

export default async function registerVehicleRoutes(server) {
  server.get(
    '/vehicles',
    { config: { permission: 'readFleet' }, schema: { querystring: vehicleListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        listVehicles(transaction, user, request.query),
      ),
  );

  server.post(
    '/vehicles',
    { config: { permission: 'manageFleet' }, schema: { body: createVehicleSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createVehicle(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/vehicles/:id',
    { config: { permission: 'readFleet' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getVehicle(transaction, request.params.id)),
  );

  server.patch(
    '/vehicles/:id',
    {
      config: { permission: 'manageFleet' },
      schema: { params: idParamsSchema, body: updateVehicleSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        editVehicle(transaction, request.params.id, request.body),
      ),
  );
}
