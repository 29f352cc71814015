import {
  bookingListQuerySchema,
  buildCreateBookingSchema,
  buildUpdateBookingSchema,
  cancelBookingSchema,
  checkOutSchema,
  returnSchema,
} from '@showlane/domain/fleet/bookingSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { listBookings } from './bookingListQueries.js';
import { getBooking } from './bookingQueries.js';
import { cancelBooking, createBooking, editBooking } from './bookingService.js';
import { checkOutBooking, returnBooking } from './checkOutService.js';

const buildWriteOptions = (body) => ({
  config: { permission: 'writeBookings' },
  schema: { params: idParamsSchema, body },
});

export default async function registerBookingRoutes(server, { config }) {
  const { country } = config.market;

  server.get(
    '/bookings',
    { config: { permission: 'readFleet' }, schema: { querystring: bookingListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listBookings(transaction, request.query)),
  );

  server.post(
    '/bookings',
    {
      config: { permission: 'writeBookings' },
      schema: { body: buildCreateBookingSchema(country) },
    },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createBooking(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/bookings/:id',
    { config: { permission: 'readFleet' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getBooking(transaction, request.params.id)),
  );

  server.patch('/bookings/:id', buildWriteOptions(buildUpdateBookingSchema(country)), (request) =>
    request.runUserTransaction((transaction, user) =>
      editBooking(transaction, user, request.params.id, request.body),
    ),
  );

  server.post('/bookings/:id/cancel', buildWriteOptions(cancelBookingSchema), (request) =>
    request.runUserTransaction((transaction) =>
      cancelBooking(transaction, request.params.id, { isNoShow: request.body?.no_show }),
    ),
  );

  server.post('/bookings/:id/check-out', buildWriteOptions(checkOutSchema), (request) =>
    request.runUserTransaction((transaction) =>
      checkOutBooking(transaction, request.params.id, request.body),
    ),
  );

  server.post('/bookings/:id/return', buildWriteOptions(returnSchema), (request) =>
    request.runUserTransaction((transaction) =>
      returnBooking(transaction, request.params.id, request.body),
    ),
  );
}
