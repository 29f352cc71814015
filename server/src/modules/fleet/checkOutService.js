import { findReturnErrors } from '@showlane/domain/fleet/bookingRules';
import { sql } from 'kysely';
import isEmpty from 'lodash/isEmpty.js';
import { FieldError } from '../../http/errors.js';
import { getBooking, lockBooking, recordBookingReturn, updateBooking } from './bookingQueries.js';
import { BookingStateError } from './BookingStateError.js';
import { lockVehicle, updateVehicle } from './vehicleQueries.js';
import { assertVehicleInService, assertVehicleNotOut } from './vehicleService.js';

export async function checkOutBooking(transaction, id, input) {
  const booking = await lockBooking(transaction, id);
  if (booking.state !== 'booked') throw new BookingStateError(booking, 'a check-out');

  const vehicle = await lockVehicle(transaction, booking.vehicle_id);
  assertVehicleNotOut(vehicle);
  assertVehicleInService(vehicle);

  await updateBooking(transaction, id, { ...input, state: 'out', checked_out_at: sql`now()` });
  await updateVehicle(transaction, vehicle.id, {
    status: 'out',
    mileage_km: input.out_km,
    fuel_level: input.fuel_out,
  });
  return getBooking(transaction, id);
}

/** Anyone at the dealer can take a car back, so this never reads or locks the prospect. */
export async function returnBooking(transaction, id, input) {
  const booking = await getBooking(transaction, id);
  const fieldErrors = findReturnErrors({ ...booking, ...input });
  if (!isEmpty(fieldErrors)) throw new FieldError(fieldErrors);

  const isRecorded = await recordBookingReturn(transaction, id, input);
  if (!isRecorded) throw new BookingStateError(booking, 'a return');

  await updateVehicle(transaction, booking.vehicle_id, {
    status: 'available',
    mileage_km: input.in_km,
    fuel_level: input.fuel_in,
  });
  return getBooking(transaction, id);
}
