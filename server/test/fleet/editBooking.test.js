import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick.js';
import { cancelFutureTestDrives } from '../../src/modules/fleet/prospectBookingService.js';
import { createColleague, createProspect, getRow } from '../support/factories.js';
import {
  buildFuturePeriod,
  buildRelativePeriod,
  checkOutBooking,
  createBooking,
  createUserWithBooking,
  createUserWithVehicle,
  createVehicle,
} from '../support/fleetFactories.js';
import { eraseProspect } from '../support/privacyFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const patchBooking = (user, booking, changes) => user.api.patch(`/bookings/${booking.id}`, changes);
const cancelBooking = (user, booking, body) =>
  user.api.post(`/bookings/${booking.id}/cancel`, body);

describe('PATCH /bookings/:id', () => {
  it('moves a booking to a period that overlaps only itself', async () => {
    const { user, booking } = await createUserWithBooking(
      context,
      buildFuturePeriod('10:00', '11:00'),
    );
    const period = buildFuturePeriod('10:30', '11:30');

    const { body } = await patchBooking(user, booking, period);

    assert.deepEqual(pick(body, 'start', 'end'), period);
  });

  it('returns 409 when an extension overlaps the next booking', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    const nextBooking = await createBooking(user, vehicle, buildFuturePeriod('11:00', '12:00'));

    const response = await patchBooking(user, booking, { end: nextBooking.end });

    assert.equal(response.status, 409);
  });

  it('refuses a start after the stored end', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await patchBooking(user, booking, { start: '2099-02-01T10:00:00Z' });

    assert.deepEqual(body.field_errors, { end: 'booking_ends_before_start' });
  });

  it('moves a booking to another vehicle', async () => {
    const { user, booking } = await createUserWithBooking(context);
    const otherVehicle = await createVehicle(context, user);

    const { body } = await patchBooking(user, booking, { vehicle_id: otherVehicle.id });

    assert.equal(body.vehicle.plate, otherVehicle.plate);
  });

  it('refuses to move a test drive to a courtesy car', async () => {
    const { user, booking } = await createUserWithBooking(context);
    const courtesyCar = await createVehicle(context, user, { kind: 'courtesy' });

    const { body } = await patchBooking(user, booking, { vehicle_id: courtesyCar.id });

    assert.deepEqual(body.field_errors, { vehicle_id: 'vehicle_kind_differs' });
  });

  it("refuses to rebook a closed prospect's missed test drive", async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(user);
    const booking = await createBooking(user, vehicle, {
      prospect_id: prospect.id,
      ...buildRelativePeriod(-90, -30),
    });
    await user.api.post(`/prospects/${prospect.id}/mark-lost`, { lost_reason: 'price' });

    const { body } = await patchBooking(user, booking, buildFuturePeriod('10:00', '11:00'));

    assert.equal(body.code, 'prospect_closed');
  });

  it('extends a booking that is out', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await checkOutBooking(user, booking);

    const { body } = await patchBooking(user, booking, { end: '2099-01-16T09:00:00.000Z' });

    assert.equal(body.end, '2099-01-16T09:00:00.000Z');
  });

  it('refuses to change the start of a booking that is out', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await checkOutBooking(user, booking);

    const { body } = await patchBooking(user, booking, buildFuturePeriod('09:00', '11:00'));

    assert.equal(body.code, 'booking_state_changed');
  });

  it('stores calendar_event_id on a cancelled booking', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await cancelBooking(user, booking);

    const { body } = await patchBooking(user, booking, { calendar_event_id: 'event-1' });

    assert.equal(body.calendar_event_id, 'event-1');
  });

  it('returns 409 when previous_values is stale', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await patchBooking(user, booking, { calendar_event_id: 'from-the-tablet' });

    const { body } = await patchBooking(user, booking, {
      calendar_event_id: 'from-the-phone',
      previous_values: { calendar_event_id: null },
    });

    assert.equal(body.code, 'edit_conflict');
  });

  it('accepts a body with no changes', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const { body } = await patchBooking(user, booking, {});

    assert.deepEqual(body, booking);
  });

  it("returns 404 for a colleague's booking", async () => {
    const { user, booking } = await createUserWithBooking(context);

    const response = await patchBooking(await createColleague(context, user), booking, {
      licence_checked: true,
    });

    assert.equal(response.status, 404);
  });
});

describe('POST /bookings/:id/cancel', () => {
  it('records a no-show as a cancellation', async () => {
    const { user, booking } = await createUserWithBooking(context, buildRelativePeriod(-90, -30));

    const { body } = await cancelBooking(user, booking, { no_show: true });

    assert.deepEqual(pick(body, 'state', 'no_show'), { state: 'cancelled', no_show: true });
  });

  it("frees the slot of an erased prospect's booking", async () => {
    const { user, vehicle } = await createUserWithVehicle(context, { kind: 'courtesy' });
    const prospect = await createProspect(user);
    const booking = await createBooking(user, vehicle, { prospect_id: prospect.id });
    await eraseProspect(context, user, prospect);

    const { body } = await cancelBooking(user, booking);

    assert.deepEqual(pick(body, 'state', 'customer_name'), {
      state: 'cancelled',
      customer_name: '',
    });
  });

  it('refuses a no-show before the start', async () => {
    const { user, booking } = await createUserWithBooking(context);

    const response = await cancelBooking(user, booking, { no_show: true });

    assert.equal(response.status, 422);
  });

  it('refuses a booking that is out', async () => {
    const { user, booking } = await createUserWithBooking(context);
    await checkOutBooking(user, booking);

    const { body } = await cancelBooking(user, booking);

    assert.equal(body.code, 'booking_state_changed');
  });

  it("returns 404 for a colleague's booking", async () => {
    const { user, booking } = await createUserWithBooking(context);

    const response = await cancelBooking(await createColleague(context, user), booking);

    assert.equal(response.status, 404);
  });
});

describe('cancelFutureTestDrives', () => {
  async function createProspectBooking(kind) {
    const { user, vehicle } = await createUserWithVehicle(context, { kind });
    const prospect = await createProspect(user);
    const booking = await createBooking(user, vehicle, { prospect_id: prospect.id });
    const cancelTestDrives = () =>
      user.runTransaction((transaction) => cancelFutureTestDrives(transaction, prospect.id));
    return { user, booking, cancelTestDrives };
  }

  it('cancels an upcoming test drive', async () => {
    const { booking, cancelTestDrives } = await createProspectBooking('test_drive');

    assert.equal(await cancelTestDrives(), 1);
    assert.equal((await getRow(context, 'bookings', booking.id)).state, 'cancelled');
  });

  it('keeps a test drive that is out', async () => {
    const { user, booking, cancelTestDrives } = await createProspectBooking('test_drive');
    await checkOutBooking(user, booking);

    assert.equal(await cancelTestDrives(), 0);
  });

  it('keeps a courtesy booking', async () => {
    const { cancelTestDrives } = await createProspectBooking('courtesy');

    assert.equal(await cancelTestDrives(), 0);
  });
});
