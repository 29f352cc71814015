import { hasPermission } from '@showlane/domain/accounts/permissions';
import { sql } from 'kysely';
import { fetchLists } from '../../database/fetchLists.js';
import { selectBookingsWithVehicle } from './bookingQueries.js';

const MAX_BOOKING_COUNT = 20;

const IS_OWNER_INACTIVE = sql`(SELECT NOT active FROM users WHERE id = slots.owner_id)`;

const selectEndedBookings = (transaction, state) =>
  selectBookingsWithVehicle(transaction, sql.table('booking_slots'))
    .where('slots.state', '=', sql.lit(state))
    .where('slots.end', '<=', sql`now()`)
    .orderBy('slots.end')
    .limit(MAX_BOOKING_COUNT);

/**
 * Returns the overdue bookings (for a manager, the whole dealer's) and the user's own bookings that
 * ended with no check-out. A manager also receives the missed bookings of deactivated users.
 */
export async function getFleetToday(transaction, user) {
  if (!hasPermission(user, 'writeBookings')) return {};

  return fetchLists(transaction, {
    overdue_bookings: selectEndedBookings(transaction, 'out'),
    missed_bookings: selectEndedBookings(transaction, 'booked').where(({ eb, or }) =>
      or([eb('slots.owner_id', '=', user.id), IS_OWNER_INACTIVE]),
    ),
  });
}
