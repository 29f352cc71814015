import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import countBy from 'lodash/countBy.js';
import pick from 'lodash/pick.js';
import { recordBookingReturn } from '../../src/modules/fleet/bookingQueries.js';
import { createColleague, createUser, postRecord, updateRow } from '../support/factories.js';
import {
  buildBookingBody,
  buildFuturePeriod,
  CHECK_OUT_VALUES,
  checkOutBooking,
  createBooking,
  createUserWithBooking,
  returnBooking,
} from '../support/fleetFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const postCheckOut = (user, booking, values) =>
  user.api.post(`/bookings/${booking.id}/check-out`, { ...CHECK_OUT_VALUES, ...values });

const postReturn = (user, booking, inKm) =>
  user.api.post(`/bookings/${booking.id}/return`, { in_km: inKm, fuel_in: 50 });

async function createCheckedOutBooking() {
  const records = await createUserWithBooking(context);
  await checkOutBooking(records.user, records.booking, { out_km: 5000 });
  return records;
}

describe('POST /bookings/:id/check-out', () => {
  it('records the mileage and fuel', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await postCheckOut(user, booking, { out_km: 5010, fuel_out: 0 });

    assert.deepEqual(pick(body, 'state', 'out_km', 'fuel_out'), {
      state: 'out',
      out_km: 5010,
      fuel_out: 0,
    });
  });

  it('moves the vehicle to out', async () => {
    const { user, vehicle } = await createCheckedOutBooking();

    const { body } = await user.api.get(`/vehicles/${vehicle.id}`);

    assert.equal(body.status, 'out');
  });

  it('holds the vehicle from an early check-out until the booked end', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    const { checked_out_at: checkedOutAt } = await checkOutBooking(user, booking);

    const { body } = await user.api.post(
      '/bookings',
      buildBookingBody(vehicle, buildFuturePeriod('08:00', '09:00')),
    );

    assert.deepEqual(body.overlap, { start: checkedOutAt, end: booking.end });
  });

  it('requires the licence check', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await postCheckOut(user, booking, { licence_checked: false });

    assert.deepEqual(body.field_errors, { licence_checked: 'licence_not_checked' });
  });

  it('refuses fuel above 100%', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await postCheckOut(user, booking, { fuel_out: 101 });

    assert.deepEqual(body.field_errors, { fuel_out: 'too_large' });
  });

  it('refuses a vehicle that is still out with another booking', async () => {
    const { user, vehicle } = await createCheckedOutBooking();
    const nextBooking = await createBooking(user, vehicle, buildFuturePeriod('11:00', '12:00'));

    const { body } = await postCheckOut(user, nextBooking);

    assert.equal(body.code, 'vehicle_out');
  });

  it('accepts only one of two simultaneous check-outs of a vehicle', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    const nextBooking = await createBooking(user, vehicle, buildFuturePeriod('11:00', '12:00'));

    const responses = await Promise.all([
      postCheckOut(user, booking),
      postCheckOut(user, nextBooking),
    ]);

    assert.deepEqual(countBy(responses, 'status'), { 200: 1, 422: 1 });
  });

  it('refuses a vehicle in maintenance', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    await updateRow(context, 'fleet_vehicles', vehicle.id, { status: 'maintenance' });

    const { body } = await postCheckOut(user, booking);

    assert.equal(body.code, 'vehicle_in_maintenance');
  });

  it('refuses a cancelled booking', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await postRecord(user, `/bookings/${booking.id}/cancel`);

    const { body } = await postCheckOut(user, booking);

    assert.equal(body.code, 'booking_state_changed');
  });
});

describe('POST /bookings/:id/return', () => {
  it('returns 422 when in_km is below out_km', async () => {
    const { user, booking } = await createCheckedOutBooking();

    const { status, body } = await postReturn(user, booking, 4900);

    assert.equal(status, 422);
    assert.deepEqual(body.field_errors, { in_km: 'below_check_out_mileage' });
  });

  it('accepts in_km equal to out_km', async () => {
    const { user, booking } = await createCheckedOutBooking();

    const { body } = await postReturn(user, booking, 5000);

    assert.equal(body.state, 'returned');
  });

  it('makes the vehicle available with its new mileage and fuel', async () => {
    const { user, booking } = await createCheckedOutBooking();

    const { body } = await postReturn(user, booking, 5042);

    assert.deepEqual(pick(body.vehicle, 'status', 'mileage_km', 'fuel_level'), {
      status: 'available',
      mileage_km: 5042,
      fuel_level: 50,
    });
  });

  it('lets a colleague take the car back without seeing the customer', async () => {
    const { user, booking } = await createCheckedOutBooking();

    const { body } = await postReturn(await createColleague(context, user), booking, 5042);

    assert.deepEqual(pick(body, 'state', 'customer_name'), {
      state: 'returned',
      customer_name: null,
    });
  });

  it('refuses a second return', async () => {
    const { user, booking } = await createCheckedOutBooking();
    await returnBooking(user, booking);

    const { body } = await postReturn(user, booking, 9000);

    assert.equal(body.code, 'booking_state_changed');
  });

  it('refuses a booking that was never checked out', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await postReturn(user, booking, 5042);

    assert.equal(body.code, 'booking_state_changed');
  });

  it("is refused by the database for another dealer's user", async () => {
    const { booking } = await createCheckedOutBooking();
    const otherDealerUser = await createUser(context);

    const isRecorded = await otherDealerUser.runTransaction((transaction) =>
      recordBookingReturn(transaction, booking.id, { in_km: 5042, fuel_in: 50 }),
    );

    assert.equal(isRecorded, false);
  });
});
