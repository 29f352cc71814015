import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import pick from 'lodash/pick.js';
import { createModel } from '../support/catalogueFactories.js';
import { createColleague, createUser } from '../support/factories.js';
import {
  buildRelativePeriod,
  checkOutBooking,
  createUserWithBooking,
  createUserWithVehicle,
  createVehicle,
} from '../support/fleetFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const patchVehicle = (user, vehicle, changes) => user.api.patch(`/vehicles/${vehicle.id}`, changes);

async function postVehicle(user, values) {
  const model = await createModel(context);
  return user.api.post('/vehicles', {
    kind: 'courtesy',
    plate: '271-D-1042',
    model_id: model.id,
    mileage_km: 120,
    ...values,
  });
}

describe('POST /vehicles', () => {
  it('adds an available vehicle with its plate in capitals', async () => {
    const manager = await createUser(context, { role: 'manager' });

    const { body } = await postVehicle(manager, { plate: ' 271-d-1042 ' });

    assert.deepEqual(pick(body, 'plate', 'status'), { plate: '271-D-1042', status: 'available' });
  });

  it('returns 409 for the same plate with other separators', async () => {
    const { user } = await createUserWithVehicle(context, { role: 'manager', plate: '271-D-1042' });

    const { status, body } = await postVehicle(user, { plate: '271 d 1042' });

    assert.equal(status, 409);
    assert.deepEqual(body.field_errors, { plate: 'duplicate_plate' });
  });

  it('refuses an unknown model', async () => {
    const manager = await createUser(context, { role: 'manager' });

    const { body } = await postVehicle(manager, { model_id: randomUUID() });

    assert.deepEqual(body.field_errors, { model_id: 'unknown_record' });
  });

  it('returns 403 to a salesperson', async () => {
    const response = await postVehicle(await createUser(context));

    assert.equal(response.status, 403);
  });
});

describe('PATCH /vehicles/:id', () => {
  it('sets maintenance and keeps the upcoming booking', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context, { role: 'manager' });

    const { body } = await patchVehicle(user, vehicle, { status: 'maintenance' });

    assert.deepEqual([body.status, body.next_booking.id], ['maintenance', booking.id]);
  });

  it('refuses to change the status of a vehicle that is out', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context, { role: 'manager' });
    await checkOutBooking(user, booking);

    const { body } = await patchVehicle(user, vehicle, { status: 'available' });

    assert.equal(body.code, 'vehicle_out');
  });

  for (const changes of [{ active: false }, { kind: 'courtesy' }]) {
    it(`refuses ${JSON.stringify(changes)} while a booking is upcoming`, async () => {
      const { user, vehicle } = await createUserWithBooking(context, { role: 'manager' });

      const { body } = await patchVehicle(user, vehicle, changes);

      assert.equal(body.code, 'vehicle_has_bookings');
    });
  }

  it('moves a deactivated vehicle to the inactive list', async () => {
    const { user, vehicle } = await createUserWithVehicle(context, { role: 'manager' });

    await patchVehicle(user, vehicle, { active: false });

    assert.equal((await user.api.get('/vehicles')).body.items.length, 0);
    assert.equal((await user.api.get('/vehicles', { active: false })).body.items.length, 1);
  });
});

describe('GET /vehicles', () => {
  async function getListedVehicle(user, query) {
    const { body } = await user.api.get('/vehicles', query);
    return body.items[0];
  }

  it('filters by kind', async () => {
    const { user } = await createUserWithVehicle(context, { kind: 'test_drive' });
    const courtesyCar = await createVehicle(context, user, { kind: 'courtesy' });

    const { body } = await user.api.get('/vehicles', { kind: 'courtesy' });

    assert.deepEqual(
      body.items.map(({ id }) => id),
      [courtesyCar.id],
    );
  });

  it('continues from a cursor', async () => {
    const { user } = await createUserWithVehicle(context, { plate: 'A1' });
    await createVehicle(context, user, { plate: 'B2' });
    const { body: firstPage } = await user.api.get('/vehicles', { limit: 1 });

    const vehicle = await getListedVehicle(user, { cursor: firstPage.next_cursor });

    assert.equal(vehicle.plate, 'B2');
  });

  it("shows a vehicle as booked within an hour of a colleague's booking", async () => {
    const { user } = await createUserWithBooking(context, buildRelativePeriod(50, 80));

    const vehicle = await getListedVehicle(await createColleague(context, user));

    assert.equal(vehicle.status, 'booked');
  });

  it('shows a vehicle as available more than an hour before its booking', async () => {
    const { user } = await createUserWithBooking(context, buildRelativePeriod(70, 100));

    const vehicle = await getListedVehicle(user);

    assert.equal(vehicle.status, 'available');
  });

  it("selects a date's bookings in the dealer's time zone", async () => {
    // Dublin is an hour ahead of UTC in July.
    const { user } = await createUserWithBooking(context, {
      start: '2099-07-01T23:00:00Z',
      end: '2099-07-01T23:45:00Z',
    });

    assert.equal((await getListedVehicle(user, { from: '2099-07-01' })).bookings.length, 0);
    assert.equal((await getListedVehicle(user, { from: '2099-07-02' })).bookings.length, 1);
  });

  it('lists a booking of several days on a day in its middle', async () => {
    const { user, booking } = await createUserWithBooking(context, { end: '2099-01-20T10:00:00Z' });

    const vehicle = await getListedVehicle(user, { from: '2099-01-17' });

    assert.equal(vehicle.bookings[0].id, booking.id);
  });

  it('refuses a date range longer than any booking', async () => {
    const user = await createUser(context);

    const { body } = await user.api.get('/vehicles', { from: '2099-01-01', to: '2099-12-31' });

    assert.deepEqual(body.field_errors, { to: 'invalid' });
  });
});
