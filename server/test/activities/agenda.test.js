import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createActivity, createDoneActivity } from '../support/activityFactories.js';
import {
  createColleague,
  createDealer,
  createProspect,
  createUser,
  updateRow,
} from '../support/factories.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const listIds = (records) => records.map(({ id }) => id);

describe('GET /agenda', () => {
  it("bounds its days in the dealer's time zone", async () => {
    const dealer = await createDealer(context, { time_zone: 'Pacific/Auckland' });
    const salesperson = await createUser(context, { org_id: dealer.id });
    const prospect = await createProspect(salesperson);
    const justAfterMidnight = await createActivity(salesperson, prospect, {
      due_at: '2026-06-10T00:05:00+12:00',
    });
    await createActivity(salesperson, prospect, { due_at: '2026-06-11T00:05:00+12:00' });

    const { body } = await salesperson.api.get('/agenda', { from: '2026-06-10', to: '2026-06-10' });

    assert.deepEqual(listIds(body.items), [justAfterMidnight.id]);
  });

  it('returns 422 for a range longer than 31 days', async () => {
    const salesperson = await createUser(context);

    const response = await salesperson.api.get('/agenda', { from: '2026-01-01', to: '2026-02-01' });

    assert.equal(response.status, 422);
  });
});

describe('GET /calendar-items', () => {
  it('lists only activities that ask for sync and are not cancelled', async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(salesperson);
    const synced = await createActivity(salesperson, prospect, { sync_to_calendar: true });
    const cancelled = await createActivity(salesperson, prospect, { sync_to_calendar: true });
    await updateRow(context, 'activities', cancelled.id, { cancelled_at: new Date() });
    await createActivity(salesperson, prospect);

    const { body } = await salesperson.api.get('/calendar-items');

    assert.deepEqual(listIds(body.items), [synced.id]);
  });

  it("offers a reassigned activity to its new owner's phone, unclaimed", async () => {
    const salesperson = await createUser(context);
    const colleague = await createColleague(context, salesperson);
    const prospect = await createProspect(salesperson);
    await createActivity(salesperson, prospect, {
      sync_to_calendar: true,
      calendar_event_id: 'phone',
    });
    await updateRow(context, 'prospects', prospect.id, { owner_id: colleague.id });

    const { body } = await colleague.api.get('/calendar-items');

    assert.deepEqual(
      body.items.map((item) => item.calendar_event_id),
      [null],
    );
  });
});

describe('GET /today', () => {
  it('lists a prospect with no next step although a test drive has no prospect', async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(salesperson);
    await createDoneActivity(salesperson, prospect, '2026-01-05T10:00:00Z');
    await createBooking(salesperson, await createVehicle(context, salesperson));

    const { body } = await salesperson.api.get('/today');

    assert.deepEqual(
      body.prospects_without_next_step.map(({ id }) => id),
      [prospect.id],
    );
  });

  it('includes an overdue activity but not a completed one', async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(salesperson);
    const overdue = await createActivity(salesperson, prospect, { due_at: '2026-01-05T10:00:00Z' });
    await createDoneActivity(salesperson, prospect, '2026-01-05T10:00:00Z');

    const { body } = await salesperson.api.get('/today');

    assert.deepEqual(listIds(body.agenda_items), [overdue.id]);
  });

  it('lists a lead until it has been contacted', async () => {
    const salesperson = await createUser(context);
    const uncontacted = await createProspect(salesperson);
    await createDoneActivity(salesperson, await createProspect(salesperson));

    const { body } = await salesperson.api.get('/today');

    assert.deepEqual(listIds(body.uncontacted_leads), [uncontacted.id]);
  });

  it('lists a contacted prospect that has no planned step', async () => {
    const salesperson = await createUser(context);
    const unplanned = await createProspect(salesperson);
    const planned = await createProspect(salesperson);
    await createDoneActivity(salesperson, unplanned);
    await createDoneActivity(salesperson, planned);
    await createActivity(salesperson, planned);

    const { body } = await salesperson.api.get('/today');

    assert.deepEqual(listIds(body.prospects_without_next_step), [unplanned.id]);
  });

  it("counts only the user's own open prospects", async () => {
    const manager = await createUser(context, { role: 'manager' });
    await createProspect(manager);
    await createProspect(await createColleague(context, manager));

    const { body } = await manager.api.get('/today');

    assert.equal(body.open_count, 1);
  });
});
