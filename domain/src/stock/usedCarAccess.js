// Used-car staff and managers may do all of this to any car. A salesperson acts on their own deals.
import { hasPermission } from '../accounts/permissions.js';

const canManageStock = (user) => hasPermission(user, 'manageStock');

/** An appraisal rests on the details, so a salesperson corrects them only until it is made. */
export const canEditCarDetails = (user, car) =>
  canManageStock(user) || (car.trade_in_owner_id === user.id && car.is_awaiting_appraisal);

/** Covers linking a prospect, unlinking them and setting the offer. */
export const canChangeTradeIn = (user, car) =>
  canManageStock(user) ||
  (hasPermission(user, 'writeProspects') &&
    car.status !== 'sold' &&
    [null, user.id].includes(car.trade_in_owner_id));

export const canReleaseReservation = (user, car) =>
  canManageStock(user) || car.reserved_owner_id === user.id;
