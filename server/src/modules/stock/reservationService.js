import { canReleaseReservation } from '@showlane/domain/stock/usedCarAccess';
import { ForbiddenError } from '../../http/errors.js';
import { assertProspectOpen, lockWritableProspect } from '../prospects/prospectService.js';
import { getQuotableUsedCar } from './stockSaleService.js';
import { getUsedCar, lockUsedCar, releaseUsedCars, updateUsedCars } from './usedCarQueries.js';

export async function reserveUsedCar(transaction, user, id, { prospect_id: prospectId }) {
  assertProspectOpen(await lockWritableProspect(transaction, prospectId));
  await getQuotableUsedCar(transaction, { usedCarId: id, prospectId });
  await updateUsedCars(
    transaction,
    { id },
    { status: 'reserved', reserved_prospect_id: prospectId },
  );
  return getUsedCar(transaction, user, id);
}

/** Ends a car's reservation. A car that has none is returned unchanged, so a repeat is harmless. */
export async function releaseReservation(transaction, user, id) {
  const car = await lockUsedCar(transaction, id);
  if (car.status === 'reserved' && !canReleaseReservation(user, car)) {
    throw new ForbiddenError(`Used car ${id} is not reserved by user ${user.id}`);
  }
  await releaseUsedCars(transaction, { id, status: 'reserved' });
  return getUsedCar(transaction, user, id);
}
