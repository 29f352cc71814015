import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { selectBookings } from './bookingQueries.js';

const START_KEYSET = {
  columns: ['slots.start', 'slots.id'],
  cursorSchema: z.tuple([instantField, idField]),
};

const IS_UPCOMING = sql`(slots.state = 'out' OR (slots.state = 'booked' AND slots."end" > now()))`;

const buildVehicleSlotSource = (vehicleIds, endsAfter) => sql`(
  SELECT slot.*
  FROM unnest(${vehicleIds}::uuid[]) AS vehicle (id), list_booking_slots(vehicle.id, ${endsAfter}) AS slot
)`;

const selectProspectBookingIds = (transaction, prospectId) =>
  transaction.selectFrom('bookings').select('id').where('prospect_id', '=', prospectId);

/** Lists the bookings that occupy any of `vehicleIds` during a period, and those still out. */
export const listPeriodBookings = (transaction, vehicleIds, { start, end }) =>
  selectBookings(transaction, buildVehicleSlotSource(vehicleIds, start))
    .where('slots.state', '<>', 'cancelled')
    .where(sql`least(slots.start, slots.checked_out_at)`, '<', end)
    .orderBy('slots.start')
    .execute();

/** Lists, for each of `vehicleIds`, the booking that is out and the next one that is booked. */
export const listCurrentAndNextBookings = (transaction, vehicleIds) =>
  selectBookings(transaction, buildVehicleSlotSource(vehicleIds, sql`now()`))
    .distinctOn(['slots.vehicle_id', 'slots.state'])
    .where(IS_UPCOMING)
    .orderBy('slots.vehicle_id')
    .orderBy('slots.state')
    .orderBy('slots.start')
    .execute();

/**
 * Returns a page of bookings: upcoming ones soonest first, otherwise latest first.
 * Colleagues' bookings are included only in the list of one vehicle.
 */
export function listBookings(transaction, filters) {
  const { vehicle_id: vehicleId, prospect_id: prospectId, period, ...page } = filters;
  const slotSource = vehicleId ? sql`list_booking_slots(${vehicleId})` : sql.table('booking_slots');
  const isUpcoming = period === 'upcoming';

  let query = selectBookings(transaction, slotSource);
  if (prospectId) {
    query = query.where('slots.id', 'in', selectProspectBookingIds(transaction, prospectId));
  }
  if (period) query = query.where(IS_UPCOMING, '=', isUpcoming);
  return fetchPage(query, { ...START_KEYSET, direction: isUpcoming ? 'asc' : 'desc' }, page);
}
