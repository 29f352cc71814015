import { buildUsedCarSearchText } from '@showlane/domain/stock/buildUsedCarSearchText';
import { hasRequiredAsking } from '@showlane/domain/stock/usedCarSchemas';
import { sql } from 'kysely';
import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { assertNoEditConflict } from '../../http/assertNoEditConflict.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { lockWritableProspect } from '../prospects/prospectService.js';
import { assertVinAvailable } from './assertVinAvailable.js';
import { assertArrivalAllowed, assertChangesAllowed } from './usedCarPermissions.js';
import { getUsedCar, insertUsedCar, lockUsedCar, updateUsedCars } from './usedCarQueries.js';

const NOW = sql`now()`;

// A restocked car arrives again, with no link to its previous customers.
const RESTOCK_VALUES = {
  arrived_at: NOW,
  buyer_prospect_id: null,
  trade_in_prospect_id: null,
  trade_in_offer: null,
};

/** Returns the other columns that change when `car` moves to `status`. */
function getStatusEffects(car, status = car.status) {
  if (status === car.status) return {};
  if (car.status === 'sold') return RESTOCK_VALUES;
  // An appraised car is still with its owner, and arrives when it goes into stock.
  if (car.status === 'appraised') return { arrived_at: NOW };
  return { reserved_prospect_id: null };
}

/** An offer was made to one customer, so it ends when they are unlinked or replaced. */
function getTradeInEffects(car, prospectId) {
  const isSameCustomer =
    prospectId === undefined || (prospectId !== null && prospectId === car.trade_in_prospect_id);
  return isSameCustomer ? {} : { trade_in_offer: null };
}

function assertOfferHasCustomer(values, storedCar) {
  const isLinked =
    'trade_in_prospect_id' in values ? values.trade_in_prospect_id : storedCar?.trade_in_owner_id;
  if (values.trade_in_offer && !isLinked) {
    throw new FieldError({ trade_in_offer: 'requires_trade_in' });
  }
}

async function lockTradeInProspect(transaction, { trade_in_prospect_id: prospectId }) {
  if (prospectId) await lockWritableProspect(transaction, prospectId);
}

async function lockCarForChanges(transaction, user, id, changes) {
  await lockTradeInProspect(transaction, changes);
  await lockUsedCar(transaction, id);
  return getUsedCar(transaction, user, id);
}

async function saveChanges(transaction, user, car, changes) {
  const editedCar = { ...car, ...changes };
  const values = {
    ...getStatusEffects(car, changes.status),
    ...getTradeInEffects(car, changes.trade_in_prospect_id),
    ...changes,
    search_text: buildUsedCarSearchText(editedCar),
  };

  if (!hasRequiredAsking(editedCar)) throw new FieldError({ asking: 'required_for_stock' });
  assertOfferHasCustomer(values, car);
  if (editedCar.vin !== car.vin) {
    await assertVinAvailable(transaction, { dealerId: car.dealer_id, vin: editedCar.vin });
  }

  await updateUsedCars(transaction, { id: car.id }, values);
  return getUsedCar(transaction, user, car.id);
}

export async function createUsedCar(transaction, user, input) {
  assertArrivalAllowed(user, input);
  assertOfferHasCustomer(input);

  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'used_cars', id: input.id, user },
    async () => {
      await lockTradeInProspect(transaction, input);
      await assertVinAvailable(transaction, { dealerId: user.org_id, vin: input.vin });
      return insertUsedCar(transaction, {
        ...input,
        dealer_id: user.org_id,
        created_by: user.id,
        search_text: buildUsedCarSearchText(input),
      });
    },
  );
  return { record: await getUsedCar(transaction, user, id), isCreated };
}

export async function editUsedCar(transaction, user, id, { previous_values, ...changes }) {
  const car = await lockCarForChanges(transaction, user, id, changes);
  assertChangesAllowed(user, car, changes);
  assertNoEditConflict(car, changes, previous_values);
  return isEmpty(changes) ? car : saveChanges(transaction, user, car, changes);
}

/** Brings a sold car back on the same record, with `input` in place of its old prices. */
export async function restockUsedCar(transaction, user, id, input) {
  assertArrivalAllowed(user, input);
  const car = await lockCarForChanges(transaction, user, id, input);
  if (car.status !== 'sold') {
    throw new ConflictError('car_not_sold', `Used car ${id} has status ${car.status}`);
  }
  if (input.vin !== car.vin) throw new FieldError({ vin: 'vin_mismatch' });

  const changes = { status: 'appraised', appraisal: null, asking: null, ...input };
  return saveChanges(transaction, user, car, changes);
}
