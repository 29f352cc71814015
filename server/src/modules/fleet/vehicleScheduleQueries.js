import { getCurrentDate, getDayBounds } from '@showlane/domain/common/dates';
import { getVehicleStatus } from '@showlane/domain/fleet/fleetStatus';
import { buildTextField, idField, MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';
import { listCurrentAndNextBookings, listPeriodBookings } from './bookingListQueries.js';
import { selectVehicles } from './vehicleQueries.js';

const cursorTextField = buildTextField(MAX_NAME_LENGTH);

const NAME_KEYSET = {
  columns: ['vehicles.dealer_name', 'vehicles.model_name', 'vehicles.plate', 'vehicles.id'],
  direction: 'asc',
  cursorSchema: z.tuple([cursorTextField, cursorTextField, cursorTextField, idField]),
};

const listIds = (vehicles) => vehicles.map(({ id }) => id);

/** Adds `current_booking` (the one that is out), `next_booking`, and the status that they give. */
async function addCurrentStatus(transaction, vehicles) {
  const bookings = await listCurrentAndNextBookings(transaction, listIds(vehicles));
  const bookingsByVehicleId = groupBy(bookings, 'vehicle_id');

  return vehicles.map((storedVehicle) => {
    const { out = null, booked = null } = keyBy(bookingsByVehicleId[storedVehicle.id], 'state');
    const vehicle = { ...storedVehicle, current_booking: out, next_booking: booked };
    return { ...vehicle, status: getVehicleStatus(vehicle, new Date()) };
  });
}

async function addPeriodBookings(transaction, vehicles, period) {
  const bookings = await listPeriodBookings(transaction, listIds(vehicles), period);
  const bookingsByVehicleId = groupBy(bookings, 'vehicle_id');
  return vehicles.map((vehicle) => ({
    ...vehicle,
    bookings: bookingsByVehicleId[vehicle.id] ?? [],
  }));
}

export async function getVehicle(transaction, id) {
  const storedVehicle = await selectVehicles(transaction)
    .where('fleet_vehicles.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('vehicle', id));
  const [vehicle] = await addCurrentStatus(transaction, [storedVehicle]);
  return vehicle;
}

/** Returns a page of vehicles, each with its `bookings` on the dates `from` to `to`. */
export async function listVehicles(transaction, user, filters) {
  const {
    kind,
    active,
    from = getCurrentDate(user.time_zone),
    to = from,
    ...pageRequest
  } = filters;
  const period = {
    start: getDayBounds(from, user.time_zone).start,
    end: getDayBounds(to, user.time_zone).end,
  };

  let query = transaction
    .selectFrom(selectVehicles(transaction).as('vehicles'))
    .selectAll()
    .where('active', '=', active);
  if (kind) query = query.where('kind', '=', kind);

  const page = await fetchPage(query, NAME_KEYSET, pageRequest);
  const vehicles = await addCurrentStatus(transaction, page.items);
  return { ...page, items: await addPeriodBookings(transaction, vehicles, period) };
}
