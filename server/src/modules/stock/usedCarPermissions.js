import { hasPermission } from '@showlane/domain/accounts/permissions';
import { canChangeTradeIn, canEditCarDetails } from '@showlane/domain/stock/usedCarAccess';
import {
  CAR_DETAIL_FIELDS,
  STOCK_TERM_FIELDS,
  TRADE_IN_FIELDS,
} from '@showlane/domain/stock/usedCarSchemas';
import difference from 'lodash/difference.js';
import { assertPermission } from '../../http/assertPermission.js';
import { ForbiddenError } from '../../http/errors.js';

/** A salesperson brings a car in only as an unpriced trade-in. */
export function assertArrivalAllowed(user, { status = 'appraised', ...input }) {
  const isUnpricedTradeIn =
    input.trade_in_prospect_id && status === 'appraised' && !input.appraisal && !input.asking;
  if (!isUnpricedTradeIn) assertPermission(user, 'manageStock');
}

export function assertChangesAllowed(user, car, changes) {
  const forbiddenFields = difference(
    Object.keys(changes),
    hasPermission(user, 'manageStock') ? STOCK_TERM_FIELDS : [],
    canEditCarDetails(user, car) ? CAR_DETAIL_FIELDS : [],
    canChangeTradeIn(user, car) ? TRADE_IN_FIELDS : [],
  );
  if (forbiddenFields.length > 0) {
    throw new ForbiddenError(
      `Role ${user.role} cannot change ${forbiddenFields.join(', ')} of used car ${car.id}`,
    );
  }
}
