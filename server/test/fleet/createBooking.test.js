import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import {
  createColleague,
  createProspect,
  createUser,
  getRow,
  insertRow,
  postRecord,
  updateRow,
} from '../support/factories.js';
import {
  buildBookingBody,
  buildFuturePeriod,
  checkOutBooking,
  createBooking,
  createUserWithBooking,
  createUserWithVehicle,
  returnBooking,
} from '../support/fleetFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const postBooking = (user, vehicle, values) =>
  user.api.post('/bookings', buildBookingBody(vehicle, values));

describe('POST /bookings for a slot', () => {
  it('returns 409 with the overlapping period', async () => {
    const { user, vehicle } = await createUserWithBooking(
      context,
      buildFuturePeriod('10:00', '11:00'),
    );

    const { status, body } = await postBooking(user, vehicle, buildFuturePeriod('10:30', '11:30'));

    assert.equal(status, 409);
    assert.deepEqual(body.overlap, buildFuturePeriod('10:00', '11:00'));
  });

  it("names the period of a colleague's booking but not its customer", async () => {
    const { user, vehicle } = await createUserWithBooking(context, {
      customer_name: 'Hidden Name',
    });

    const { body } = await postBooking(await createColleague(context, user), vehicle);

    assert.match(body.message, /10:00 to 2099-01-15 11:00/);
    assert.doesNotMatch(JSON.stringify(body), /Hidden Name/);
  });

  it('accepts a booking that starts when another ends', async () => {
    const { user, vehicle } = await createUserWithBooking(
      context,
      buildFuturePeriod('10:00', '11:00'),
    );

    const response = await postBooking(user, vehicle, buildFuturePeriod('11:00', '12:00'));

    assert.equal(response.status, 201);
  });

  it("accepts a cancelled booking's slot", async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    await postRecord(user, `/bookings/${booking.id}/cancel`);

    const response = await postBooking(user, vehicle);

    assert.equal(response.status, 201);
  });

  it("accepts a returned booking's slot", async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    await checkOutBooking(user, booking);
    await returnBooking(user, booking);

    const response = await postBooking(user, vehicle);

    assert.equal(response.status, 201);
  });

  it('gives one booking and 49 answers of 409 to 50 simultaneous requests', async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const users = [user, await createColleague(context, user)];

    const responses = await Promise.all(
      times(50, (index) => postBooking(users[index % 2], vehicle)),
    );

    assert.deepEqual(countBy(responses, 'status'), { 201: 1, 409: 49 });
    const { body } = await user.api.get('/bookings', { vehicle_id: vehicle.id });
    assert.equal(body.items.length, 1);
  });

  it('returns 200 for a repeat with the same id', async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);

    const response = await postBooking(user, vehicle, { id: booking.id });

    assert.equal(response.status, 200);
  });

  it('is backed by a database constraint against overlaps', async () => {
    const { booking } = await createUserWithBooking(context);
    const row = await getRow(context, 'bookings', booking.id);

    const insert = insertRow(context, 'bookings', { ...row, id: randomUUID() });

    await assert.rejects(insert, { constraint: 'bookings_no_overlap' });
  });
});

describe('POST /bookings for a prospect', () => {
  async function bookProspect({ kind = 'test_drive', prospectChanges } = {}) {
    const { user, vehicle } = await createUserWithVehicle(context, { kind });
    const { id } = await createProspect(user);
    if (prospectChanges) await updateRow(context, 'prospects', id, prospectChanges);
    const response = await postBooking(user, vehicle, { prospect_id: id });
    return { response, prospect: await getRow(context, 'prospects', id) };
  }

  it('moves the status to test_drive', async () => {
    const { prospect } = await bookProspect();

    assert.equal(prospect.status, 'test_drive');
  });

  it('does not move a quoted status back', async () => {
    const { prospect } = await bookProspect({ prospectChanges: { status: 'quoted' } });

    assert.equal(prospect.status, 'quoted');
  });

  it('does not move the status for a courtesy car', async () => {
    const { prospect } = await bookProspect({ kind: 'courtesy' });

    assert.equal(prospect.status, 'new');
  });

  it('refuses a test drive for a closed prospect', async () => {
    const { response } = await bookProspect({
      prospectChanges: { status: 'won', closed_at: new Date() },
    });

    assert.equal(response.body.code, 'prospect_closed');
  });

  it('accepts a courtesy car for a closed prospect', async () => {
    const prospectChanges = { status: 'won', closed_at: new Date() };

    const { response } = await bookProspect({ kind: 'courtesy', prospectChanges });

    assert.equal(response.status, 201);
  });

  it('returns 410 for an erased prospect', async () => {
    const { response } = await bookProspect({ prospectChanges: { erased_at: new Date() } });

    assert.equal(response.status, 410);
  });

  it("gives a manager's booking to the prospect's owner", async () => {
    const { user: manager, vehicle } = await createUserWithVehicle(context, { role: 'manager' });
    const prospect = await createProspect(await createColleague(context, manager));

    const booking = await createBooking(manager, vehicle, { prospect_id: prospect.id });

    assert.equal(booking.owner_id, prospect.owner_id);
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(await createColleague(context, user));

    const response = await postBooking(user, vehicle, { prospect_id: prospect.id });

    assert.equal(response.status, 404);
  });
});

describe('POST /bookings validation', () => {
  const INVALID_BOOKINGS = [
    [
      'an end equal to the start',
      buildFuturePeriod('10:00', '10:00'),
      { end: 'booking_ends_before_start' },
    ],
    ['more than 90 days', { end: '2099-06-01T10:00:00Z' }, { end: 'booking_too_long' }],
    ['no prospect and no name', { customer_name: ' ' }, { customer_name: 'customer_required' }],
    ['an invalid phone', { customer_phone: '12' }, { customer_phone: 'invalid_phone' }],
    ['a start that is not an instant', { start: 'tomorrow' }, { start: 'invalid' }],
  ];

  for (const [description, values, expectedErrors] of INVALID_BOOKINGS) {
    it(`refuses ${description}`, async () => {
      const { user, vehicle } = await createUserWithVehicle(context);

      const { body } = await postBooking(user, vehicle, values);

      assert.deepEqual(body.field_errors, expectedErrors);
    });
  }

  it('refuses a vehicle in maintenance', async () => {
    const { user, vehicle } = await createUserWithVehicle(context, { status: 'maintenance' });

    const { body } = await postBooking(user, vehicle);

    assert.equal(body.code, 'vehicle_in_maintenance');
  });

  it('refuses an inactive vehicle', async () => {
    const { user, vehicle } = await createUserWithVehicle(context, { active: false });

    const { body } = await postBooking(user, vehicle);

    assert.equal(body.code, 'vehicle_inactive');
  });

  it("returns 404 for another dealer's vehicle", async () => {
    const { vehicle } = await createUserWithVehicle(context);

    const response = await postBooking(await createUser(context), vehicle);

    assert.equal(response.status, 404);
  });
});
