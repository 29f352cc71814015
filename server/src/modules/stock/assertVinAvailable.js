import { acquireTransactionLock } from '../../database/acquireTransactionLock.js';
import { ConflictError } from '../../http/errors.js';
import { USED_CAR_COLUMNS } from './usedCarQueries.js';

/** Answers 409, with the stored car as `record`, if `dealerId` already has a car with `vin`. */
export async function assertVinAvailable(transaction, { dealerId, vin }) {
  // A concurrent request for the same VIN waits here, and then finds the first one's car.
  await acquireTransactionLock(transaction, `vin:${dealerId}:${vin}`);
  const record = await transaction
    .selectFrom('used_cars')
    .select(USED_CAR_COLUMNS)
    .where('dealer_id', '=', dealerId)
    .where('vin', '=', vin)
    .executeTakeFirst();
  if (!record) return;

  throw new ConflictError('duplicate_vin', `Used car ${record.id} already has this vin`, {
    field_errors: { vin: 'duplicate_vin' },
    record,
  });
}
