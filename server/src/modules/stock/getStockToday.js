import { hasPermission } from '@showlane/domain/accounts/permissions';
import { sql } from 'kysely';
import { selectUsedCars } from './usedCarQueries.js';

const MAX_PENDING_APPRAISALS = 20;

/** The cars that wait for an appraisal, longest wait first. */
export async function getStockToday(transaction, user) {
  if (!hasPermission(user, 'manageStock')) return {};
  return {
    pending_appraisals: await selectUsedCars(transaction, user)
      .where('used_cars.id', 'in', sql`(SELECT used_car_id FROM list_pending_appraisals())`)
      .orderBy('used_cars.arrived_at')
      .limit(MAX_PENDING_APPRAISALS)
      .execute(),
  };
}
