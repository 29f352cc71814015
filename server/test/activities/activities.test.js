import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createActivity, createDoneActivity } from '../support/activityFactories.js';
import {
  createColleague,
  createProspect,
  createUser,
  getRow,
  updateRow,
} from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const PAST_INSTANT = '2026-03-02T10:00:00.000Z';
const LATER_PAST_INSTANT = '2026-03-09T10:00:00.000Z';
const FUTURE_INSTANT = '2099-03-02T10:00:00.000Z';

const context = await setUpTestContext();

async function setUpProspect() {
  const salesperson = await createUser(context);
  const prospect = await createProspect(salesperson);
  return {
    salesperson,
    prospect,
    postActivity: (values, user = salesperson) =>
      user.api.post('/activities', {
        prospect_id: prospect.id,
        type: 'call',
        due_at: PAST_INSTANT,
        ...values,
      }),
    patchActivity: ({ id }, values, user = salesperson) =>
      user.api.patch(`/activities/${id}`, values),
    getStoredProspect: () => getRow(context, 'prospects', prospect.id),
  };
}

describe('POST /activities', () => {
  it('leaves the prospect new while the activity is only planned', async () => {
    const { postActivity, getStoredProspect } = await setUpProspect();

    await postActivity({});

    assert.equal((await getStoredProspect()).status, 'new');
  });

  it('moves a new prospect to contacted for an activity logged as done', async () => {
    const { postActivity, getStoredProspect } = await setUpProspect();

    await postActivity({ done_at: PAST_INSTANT });

    assert.equal((await getStoredProspect()).status, 'contacted');
  });

  it('records the first and last contact whatever order they are logged in', async () => {
    const { salesperson, prospect, getStoredProspect } = await setUpProspect();

    await createDoneActivity(salesperson, prospect, LATER_PAST_INSTANT);
    await createDoneActivity(salesperson, prospect, PAST_INSTANT);

    const stored = await getStoredProspect();
    assert.deepEqual(
      [stored.first_contacted_at, stored.last_contacted_at],
      [new Date(PAST_INSTANT), new Date(LATER_PAST_INSTANT)],
    );
  });

  it('stores a replayed activity once', async () => {
    const { salesperson, prospect, postActivity } = await setUpProspect();
    const id = randomUUID();
    await postActivity({ id });

    const replay = await postActivity({ id });

    const { body } = await salesperson.api.get('/activities', { prospect_id: prospect.id });
    assert.deepEqual([replay.status, body.items.length], [200, 1]);
  });

  it("gives an activity that a manager plans to the prospect's owner", async () => {
    const { salesperson, postActivity } = await setUpProspect();
    const manager = await createColleague(context, salesperson, { role: 'manager' });

    const { body } = await postActivity({}, manager);

    assert.equal(body.user_id, salesperson.id);
  });

  it('returns 422 for a done_at in the future', async () => {
    const { postActivity } = await setUpProspect();

    const { body } = await postActivity({ done_at: FUTURE_INSTANT });

    assert.deepEqual(body.field_errors, { done_at: 'done_in_future' });
  });

  it('returns 422 under a prospect that was closed as a duplicate', async () => {
    const { salesperson, prospect, postActivity } = await setUpProspect();
    const original = await createProspect(salesperson);
    await updateRow(context, 'prospects', prospect.id, { duplicate_of_id: original.id });

    const { body } = await postActivity({});

    assert.equal(body.code, 'prospect_duplicate');
  });

  it("returns 404 under a colleague's prospect", async () => {
    const { salesperson, postActivity } = await setUpProspect();

    const response = await postActivity({}, await createColleague(context, salesperson));

    assert.equal(response.status, 404);
  });
});

describe('PATCH /activities/:id', () => {
  it('moves a new prospect to contacted when the activity is completed', async () => {
    const { salesperson, prospect, patchActivity, getStoredProspect } = await setUpProspect();

    await patchActivity(await createActivity(salesperson, prospect), { done_at: PAST_INSTANT });

    assert.equal((await getStoredProspect()).status, 'contacted');
  });

  it('does not count an unanswered call as contact', async () => {
    const { salesperson, prospect, patchActivity, getStoredProspect } = await setUpProspect();

    await patchActivity(await createActivity(salesperson, prospect), {
      no_answer_count: 1,
      due_at: FUTURE_INSTANT,
    });

    assert.equal((await getStoredProspect()).first_contacted_at, null);
  });

  it('credits the user who completes the activity', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();
    const manager = await createColleague(context, salesperson, { role: 'manager' });

    const { body } = await patchActivity(
      await createActivity(salesperson, prospect),
      { done_at: PAST_INSTANT },
      manager,
    );

    assert.equal(body.user_id, manager.id);
  });

  it('completes an activity that was cancelled elsewhere meanwhile', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();
    const activity = await createActivity(salesperson, prospect);
    await patchActivity(activity, { cancelled_at: LATER_PAST_INSTANT });

    const { body } = await patchActivity(activity, { done_at: PAST_INSTANT });

    assert.deepEqual([body.done_at, body.cancelled_at], [PAST_INSTANT, null]);
  });

  it('returns 422 for cancelling a completed activity', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();

    const { body } = await patchActivity(await createDoneActivity(salesperson, prospect), {
      cancelled_at: PAST_INSTANT,
    });

    assert.equal(body.code, 'activity_done');
  });

  it('returns 409 when another device has already claimed the calendar event', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();
    const activity = await createActivity(salesperson, prospect, { calendar_event_id: 'phone' });

    const response = await patchActivity(activity, {
      calendar_event_id: 'tablet',
      previous_values: { calendar_event_id: null },
    });

    assert.equal(response.status, 409);
  });

  it('clears calendar_event_id when sync_to_calendar is turned off', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();
    const activity = await createActivity(salesperson, prospect, {
      sync_to_calendar: true,
      calendar_event_id: 'phone',
    });

    const { body } = await patchActivity(activity, { sync_to_calendar: false });

    assert.equal(body.calendar_event_id, null);
  });

  it('accepts a reschedule whose previous due_at is current', async () => {
    const { salesperson, prospect, patchActivity } = await setUpProspect();
    const activity = await createActivity(salesperson, prospect);

    const { body } = await patchActivity(activity, {
      due_at: FUTURE_INSTANT,
      previous_values: { due_at: activity.due_at },
    });

    assert.equal(body.due_at, FUTURE_INSTANT);
  });
});
