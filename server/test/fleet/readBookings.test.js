import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getFleetToday } from '../../src/modules/fleet/getFleetToday.js';
import {
  createColleague,
  createDealer,
  createProspect,
  createUser,
  getRow,
  updateRow,
} from '../support/factories.js';
import {
  buildBookingBody,
  buildFuturePeriod,
  buildRelativePeriod,
  checkOutBooking,
  createBooking,
  createUserWithBooking,
  createUserWithVehicle,
} from '../support/fleetFactories.js';
import { markLost } from '../support/pipelineFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const listIds = (records) => records.map(({ id }) => id);

describe('GET /bookings/:id', () => {
  it('shows a colleague the time and the owner, not the customer', async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(user, { phone: '0850123456' });
    const booking = await createBooking(user, vehicle, { prospect_id: prospect.id });
    const colleague = await createColleague(context, user);

    const { body } = await colleague.api.get(`/bookings/${booking.id}`);

    assert.deepEqual(body, {
      ...booking,
      owner_name: user.name,
      is_customer_visible: false,
      prospect_id: null,
      customer_name: null,
      customer_phone: null,
    });
  });

  it("shows a prospect's current name and phone", async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(user);
    const booking = await createBooking(user, vehicle, { prospect_id: prospect.id });
    await user.api.patch(`/prospects/${prospect.id}`, { name: 'Priya Nair', phone: '0850123457' });

    const { body } = await user.api.get(`/bookings/${booking.id}`);

    assert.deepEqual([body.customer_name, body.customer_phone], ['Priya Nair', '+353850123457']);
  });

  it("gives the prospect's closed_at", async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(user);
    const booking = await createBooking(user, vehicle, { prospect_id: prospect.id });
    const { closed_at: closedAt } = await markLost(user, prospect);

    const { body } = await user.api.get(`/bookings/${booking.id}`);

    assert.equal(body.prospect_closed_at, closedAt);
  });

  it('shows the manager the customer', async () => {
    const { user, booking } = await createUserWithBooking(context);
    const manager = await createColleague(context, user, { role: 'manager' });

    const { body } = await manager.api.get(`/bookings/${booking.id}`);

    assert.equal(body.customer_name, 'Owen Daly');
  });

  it("shows the region's director the customer", async () => {
    const { booking } = await createUserWithBooking(context);
    const dealer = await getRow(context, 'organisations', booking.dealer_id);
    const director = await createUser(context, { role: 'director', org_id: dealer.parent_id });

    const { body } = await director.api.get(`/bookings/${booking.id}`);

    assert.equal(body.customer_name, 'Owen Daly');
  });

  it("returns 404 to another region's director", async () => {
    const { booking } = await createUserWithBooking(context);
    const { parent_id: otherRegionId } = await createDealer(context);
    const director = await createUser(context, { role: 'director', org_id: otherRegionId });

    const response = await director.api.get(`/bookings/${booking.id}`);

    assert.equal(response.status, 404);
  });
});

describe('GET /bookings', () => {
  it("pages a vehicle's upcoming bookings soonest first, colleagues' included", async () => {
    const { user, vehicle, booking } = await createUserWithBooking(context);
    const colleague = await createColleague(context, user);
    const earlierBooking = await createBooking(
      colleague,
      vehicle,
      buildFuturePeriod('08:00', '09:00'),
    );
    const query = { vehicle_id: vehicle.id, period: 'upcoming', limit: 1 };

    const { body: firstPage } = await user.api.get('/bookings', query);
    const { body: secondPage } = await user.api.get('/bookings', {
      ...query,
      cursor: firstPage.next_cursor,
    });

    assert.deepEqual(listIds([...firstPage.items, ...secondPage.items]), [
      earlierBooking.id,
      booking.id,
    ]);
  });

  it('lists an ended booking as past', async () => {
    const { user, vehicle } = await createUserWithBooking(context);
    const endedBooking = await createBooking(user, vehicle, buildRelativePeriod(-90, -30));

    const { body } = await user.api.get('/bookings', { vehicle_id: vehicle.id, period: 'past' });

    assert.deepEqual(listIds(body.items), [endedBooking.id]);
  });

  it("does not match a colleague's booking by prospect_id", async () => {
    const { user, vehicle } = await createUserWithVehicle(context);
    const prospect = await createProspect(user);
    await createBooking(user, vehicle, { prospect_id: prospect.id });
    const colleague = await createColleague(context, user);

    const { body } = await colleague.api.get('/bookings', {
      vehicle_id: vehicle.id,
      prospect_id: prospect.id,
    });

    assert.deepEqual(body.items, []);
  });

  it("lists nothing of another dealer's vehicle", async () => {
    const { vehicle } = await createUserWithBooking(context);
    const otherDealerUser = await createUser(context);

    const { body } = await otherDealerUser.api.get('/bookings', { vehicle_id: vehicle.id });

    assert.deepEqual(body.items, []);
  });
});

describe('fleet permissions', () => {
  it('return 403 when a director books', async () => {
    const { vehicle } = await createUserWithVehicle(context);
    const director = await createUser(context, { role: 'director' });

    const response = await director.api.post('/bookings', buildBookingBody(vehicle));

    assert.equal(response.status, 403);
  });

  it('return 403 when an administrator lists bookings', async () => {
    const admin = await createUser(context, { role: 'admin' });

    const response = await admin.api.get('/bookings');

    assert.equal(response.status, 403);
  });
});

describe('getFleetToday', () => {
  const createEndedBooking = () => createUserWithBooking(context, buildRelativePeriod(-90, -30));

  it('lists a booking that ended with no check-out as missed', async () => {
    const { user, vehicle, booking } = await createEndedBooking();
    await createBooking(user, vehicle, buildRelativePeriod(-10, 30));

    const today = await user.runTransaction(getFleetToday);

    assert.deepEqual(listIds(today.missed_bookings), [booking.id]);
  });

  it("omits an active salesperson's missed booking for the manager", async () => {
    const { user } = await createEndedBooking();
    const manager = await createColleague(context, user, { role: 'manager' });

    const today = await manager.runTransaction(getFleetToday);

    assert.deepEqual(today.missed_bookings, []);
  });

  it("lists a deactivated salesperson's missed booking to the manager", async () => {
    const { user, booking } = await createEndedBooking();
    const manager = await createColleague(context, user, { role: 'manager' });
    await updateRow(context, 'users', user.id, { active: false });

    const today = await manager.runTransaction(getFleetToday);

    assert.deepEqual(listIds(today.missed_bookings), [booking.id]);
  });

  it("lists a salesperson's overdue car to the manager, with the phone to call", async () => {
    const { user, booking } = await createEndedBooking();
    await checkOutBooking(user, booking);
    const manager = await createColleague(context, user, { role: 'manager' });

    const today = await manager.runTransaction(getFleetToday);

    assert.equal(today.overdue_bookings[0].customer_phone, '+353850123456');
  });

  it("omits a colleague's overdue car", async () => {
    const { user, booking } = await createEndedBooking();
    await checkOutBooking(user, booking);
    const colleague = await createColleague(context, user);

    const today = await colleague.runTransaction(getFleetToday);

    assert.deepEqual(today.overdue_bookings, []);
  });
});
