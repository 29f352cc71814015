import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { RuleError } from '../../http/errors.js';
import { listCurrentAndNextBookings } from './bookingListQueries.js';
import { insertVehicle, lockVehicle, updateVehicle } from './vehicleQueries.js';
import { getVehicle } from './vehicleScheduleQueries.js';

export function assertVehicleNotOut(vehicle) {
  if (vehicle.status === 'out') {
    throw new RuleError('vehicle_out', `Vehicle ${vehicle.id} has status out`);
  }
}

export function assertVehicleInService(vehicle) {
  if (!vehicle.active) throw new RuleError('vehicle_inactive', `Vehicle ${vehicle.id} is inactive`);
  if (vehicle.status === 'maintenance') {
    throw new RuleError('vehicle_in_maintenance', `Vehicle ${vehicle.id} has status maintenance`);
  }
}

async function assertNoUpcomingBookings(transaction, id) {
  const bookings = await listCurrentAndNextBookings(transaction, [id]);
  if (bookings.length > 0) {
    throw new RuleError('vehicle_has_bookings', `Vehicle ${id} is out or has upcoming bookings`);
  }
}

export async function createVehicle(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'fleet_vehicles', id: input.id, user },
    () => insertVehicle(transaction, { ...input, dealer_id: user.org_id, created_by: user.id }),
  );
  return { record: await getVehicle(transaction, id), isCreated };
}

export async function editVehicle(transaction, id, changes) {
  const vehicle = await lockVehicle(transaction, id);
  const isKindChanged = Boolean(changes.kind) && changes.kind !== vehicle.kind;

  if (changes.status) assertVehicleNotOut(vehicle);
  if (changes.active === false || isKindChanged) await assertNoUpcomingBookings(transaction, id);

  if (!isEmpty(changes)) await updateVehicle(transaction, id, changes);
  return getVehicle(transaction, id);
}
