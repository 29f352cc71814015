import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { NotFoundError } from '../../http/errors.js';
import { selectVehicles } from './vehicleQueries.js';

/**
 * Selects bookings as the API returns them, from `slotSource`, a set of booking_slots rows.
 * Row-level security leaves the customer's fields null on a colleague's booking.
 */
export const selectBookings = (transaction, slotSource) =>
  transaction
    .selectFrom(slotSource.as('slots'))
    .leftJoinLateral(selectVisibleCustomer, (join) => join.onTrue())
    .selectAll('slots')
    .selectAll('customer')
    .select(({ eb, selectFrom }) => [
      eb('customer.customer_name', 'is not', null).as('is_customer_visible'),
      selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'slots.owner_id')
        .as('owner_name'),
    ]);

// A prospect's booking shows the prospect's current name and phone.
function selectVisibleCustomer({ selectFrom }) {
  return (
    selectFrom('bookings')
      .leftJoin('prospects', 'prospects.id', 'bookings.prospect_id')
      .select(({ fn }) => [
        'bookings.prospect_id',
        'bookings.calendar_event_id',
        'prospects.closed_at as prospect_closed_at',
        'prospects.erased_at as prospect_erased_at',
        fn.coalesce('prospects.name', 'bookings.customer_name').as('customer_name'),
        fn.coalesce('prospects.phone', 'bookings.customer_phone').as('customer_phone'),
      ])
      .whereRef('bookings.id', '=', 'slots.id')
      // The limit keeps this a primary-key lookup for each slot, never a scan of bookings.
      .limit(1)
      .as('customer')
  );
}

export const selectBookingsWithVehicle = (transaction, slotSource) =>
  selectBookings(transaction, slotSource).select(
    jsonObjectFrom(
      selectVehicles(transaction).whereRef('fleet_vehicles.id', '=', 'slots.vehicle_id'),
    ).as('vehicle'),
  );

export const getBooking = (transaction, id) =>
  selectBookingsWithVehicle(transaction, sql`find_booking_slot(${id})`).executeTakeFirstOrThrow(
    () => new NotFoundError('booking', id),
  );

export async function findBookingProspectId(transaction, id) {
  const booking = await transaction
    .selectFrom('bookings')
    .select('prospect_id')
    .where('id', '=', id)
    .executeTakeFirst();
  return booking?.prospect_id;
}

/** Answers 404 for a colleague's booking, which a salesperson may not change. */
export const lockBooking = (transaction, id) =>
  transaction
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('booking', id));

export async function insertBooking(transaction, values) {
  const [{ id }] = await transaction
    .insertInto('bookings')
    .values(values)
    .returning('id')
    .execute();
  return id;
}

export async function updateBooking(transaction, id, values) {
  await transaction.updateTable('bookings').set(values).where('id', '=', id).execute();
}

/** Returns false, and changes nothing, unless the booking's state is "out". */
export async function recordBookingReturn(transaction, id, { in_km: inKm, fuel_in: fuelIn }) {
  const { rows } = await sql`SELECT record_booking_return(${id}, ${inKm}, ${fuelIn})`.execute(
    transaction,
  );
  return rows.length > 0;
}
