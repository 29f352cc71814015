import { ConflictError, NotFoundError } from '../../http/errors.js';

const VEHICLE_COLUMNS = [
  'fleet_vehicles.id',
  'fleet_vehicles.dealer_id',
  'fleet_vehicles.kind',
  'fleet_vehicles.plate',
  'fleet_vehicles.model_id',
  'fleet_vehicles.colour_hex',
  'fleet_vehicles.status',
  'fleet_vehicles.mileage_km',
  'fleet_vehicles.fuel_level',
  'fleet_vehicles.active',
  'models.name as model_name',
  'models.body_style',
  'organisations.name as dealer_name',
];

export const selectVehicles = (transaction) =>
  transaction
    .selectFrom('fleet_vehicles')
    .innerJoin('models', 'models.id', 'fleet_vehicles.model_id')
    .innerJoin('organisations', 'organisations.id', 'fleet_vehicles.dealer_id')
    .select(VEHICLE_COLUMNS);

/** Serialises writes to a vehicle's slots. Without it, overlapping inserts can deadlock. */
export const lockVehicle = (transaction, id) =>
  transaction
    .selectFrom('fleet_vehicles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('vehicle', id));

function rethrowDuplicatePlate(error) {
  if (error.constraint !== 'fleet_vehicles_unique_plate') throw error;
  throw new ConflictError('duplicate_plate', 'Another vehicle of this dealer has this plate', {
    field_errors: { plate: 'duplicate_plate' },
  });
}

export async function insertVehicle(transaction, values) {
  const { id } = await transaction
    .insertInto('fleet_vehicles')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicatePlate);
  return id;
}

export async function updateVehicle(transaction, id, values) {
  await transaction
    .updateTable('fleet_vehicles')
    .set(values)
    .where('id', '=', id)
    .execute()
    .catch(rethrowDuplicatePlate);
}
