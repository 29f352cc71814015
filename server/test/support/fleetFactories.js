import { addMinutes } from 'date-fns/addMinutes';
import uniqueId from 'lodash/uniqueId.js';
import { createModel } from './catalogueFactories.js';
import { createUser, insertRow, postRecord } from './factories.js';

// A winter date, on which Europe/Dublin is at UTC.
const FUTURE_DATE = '2099-01-15';

export const CHECK_OUT_VALUES = { licence_checked: true, out_km: 5000, fuel_out: 75 };

/** Builds a period between two HH:mm times of one far future date. */
export const buildFuturePeriod = (startTime, endTime) => ({
  start: `${FUTURE_DATE}T${startTime}:00.000Z`,
  end: `${FUTURE_DATE}T${endTime}:00.000Z`,
});

/** Builds a period from two offsets, in minutes, from the current time. */
export const buildRelativePeriod = (startOffset, endOffset) => ({
  start: addMinutes(new Date(), startOffset).toISOString(),
  end: addMinutes(new Date(), endOffset).toISOString(),
});

/** Adds a test-drive Terra to the fleet of `user`'s dealer. */
export const createVehicle = async (context, user, values = {}) =>
  insertRow(context, 'fleet_vehicles', {
    dealer_id: user.org_id,
    created_by: user.id,
    kind: 'test_drive',
    plate: uniqueId('271-D-'),
    colour_hex: '#1F4E9E',
    mileage_km: 5000,
    ...values,
    model_id:
      values.model_id ?? (await createModel(context, { name: 'Terra', body_style: 'suv' })).id,
  });

export const buildBookingBody = (vehicle, values = {}) => ({
  vehicle_id: vehicle.id,
  customer_name: 'Owen Daly',
  customer_phone: '085 012 3456',
  ...buildFuturePeriod('10:00', '11:00'),
  ...values,
});

export const createBooking = (user, vehicle, values) =>
  postRecord(user, '/bookings', buildBookingBody(vehicle, values));

export const checkOutBooking = (user, booking, values = {}) =>
  postRecord(user, `/bookings/${booking.id}/check-out`, { ...CHECK_OUT_VALUES, ...values });

export const returnBooking = (user, booking, values = {}) =>
  postRecord(user, `/bookings/${booking.id}/return`, { in_km: 5040, fuel_in: 50, ...values });

/** Creates a user at a new dealer that has one vehicle. */
export async function createUserWithVehicle(context, { role, ...vehicleValues } = {}) {
  const user = await createUser(context, { role });
  return { user, vehicle: await createVehicle(context, user, vehicleValues) };
}

/** Creates a user at a new dealer whose one vehicle they have booked. */
export async function createUserWithBooking(context, { role, ...bookingValues } = {}) {
  const { user, vehicle } = await createUserWithVehicle(context, { role });
  return { user, vehicle, booking: await createBooking(user, vehicle, bookingValues) };
}
