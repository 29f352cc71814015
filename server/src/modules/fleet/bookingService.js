// Every write takes its locks in this order: prospect, booking, vehicle.
import { findBookingErrors } from '@showlane/domain/fleet/bookingRules';
import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { assertNoEditConflict } from '../../http/assertNoEditConflict.js';
import { FieldError } from '../../http/errors.js';
import {
  advanceProspectStatus,
  assertProspectOpen,
  lockWritableProspect,
} from '../prospects/prospectService.js';
import { assertSlotFree } from './assertSlotFree.js';
import {
  findBookingProspectId,
  getBooking,
  insertBooking,
  lockBooking,
  updateBooking,
} from './bookingQueries.js';
import { BookingStateError } from './BookingStateError.js';
import { lockVehicle } from './vehicleQueries.js';
import { assertVehicleInService } from './vehicleService.js';

const getProspectFields = (prospect) => ({
  owner_id: prospect.owner_id,
  customer_name: prospect.name,
  customer_phone: null,
});

async function reserveSlot(transaction, user, input) {
  const prospect =
    input.prospect_id && (await lockWritableProspect(transaction, input.prospect_id));
  const vehicle = await lockVehicle(transaction, input.vehicle_id);
  assertVehicleInService(vehicle);
  await assertSlotFree(transaction, user, input);

  if (prospect && vehicle.kind === 'test_drive') {
    assertProspectOpen(prospect);
    await advanceProspectStatus(transaction, prospect, 'test_drive');
  }

  return insertBooking(transaction, {
    ...input,
    kind: vehicle.kind,
    dealer_id: vehicle.dealer_id,
    created_by: user.id,
    ...(prospect ? getProspectFields(prospect) : { owner_id: user.id }),
  });
}

export async function createBooking(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'bookings', id: input.id, user },
    () => reserveSlot(transaction, user, input),
  );
  return { record: await getBooking(transaction, id), isCreated };
}

const isFieldEditable = (field, state) =>
  state === 'booked' || field === 'calendar_event_id' || (state === 'out' && field === 'end');

function assertChangesAllowed(booking, changes) {
  const fixedField = Object.keys(changes).find((field) => !isFieldEditable(field, booking.state));
  if (fixedField) throw new BookingStateError(booking, `changing ${fixedField}`);

  const fieldErrors = findBookingErrors({ ...booking, ...changes });
  if (!isEmpty(fieldErrors)) throw new FieldError(fieldErrors);
}

async function lockChangedSlot(transaction, user, booking) {
  const vehicle = await lockVehicle(transaction, booking.vehicle_id);
  if (vehicle.kind !== booking.kind) throw new FieldError({ vehicle_id: 'vehicle_kind_differs' });
  assertVehicleInService(vehicle);
  await assertSlotFree(transaction, user, booking);
}

export async function editBooking(transaction, user, id, { previous_values, ...changes }) {
  const prospectId = await findBookingProspectId(transaction, id);
  const prospect = prospectId && (await lockWritableProspect(transaction, prospectId));

  const booking = await lockBooking(transaction, id);
  assertNoEditConflict(booking, changes, previous_values);
  assertChangesAllowed(booking, changes);
  if (prospect && booking.kind === 'test_drive' && changes.start) assertProspectOpen(prospect);
  if (changes.vehicle_id || changes.start || changes.end) {
    await lockChangedSlot(transaction, user, { ...booking, ...changes });
  }

  const values = { ...changes, ...(prospect && getProspectFields(prospect)) };
  if (!isEmpty(values)) await updateBooking(transaction, id, values);
  return getBooking(transaction, id);
}

/** Takes no prospect lock, so that the slot of an erased prospect can still be freed. */
export async function cancelBooking(transaction, id, { isNoShow = false }) {
  const booking = await lockBooking(transaction, id);
  if (booking.state !== 'booked') throw new BookingStateError(booking, 'cancelling');
  if (isNoShow && booking.start > new Date()) throw new FieldError({ no_show: 'invalid' });

  await updateBooking(transaction, id, { state: 'cancelled', no_show: isNoShow });
  return getBooking(transaction, id);
}
