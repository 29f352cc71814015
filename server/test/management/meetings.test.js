import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createUser, getRow, postRecord } from '../support/factories.js';
import {
  getRelativeDate,
  getRelativeNoon,
  insertMeetingAction,
  insertPastMeeting,
} from '../support/managementFactories.js';
import { createSalesTeam, insertActivity } from '../support/pipelineFactories.js';
import { eraseProspect } from '../support/privacyFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const createManager = () => createUser(context, { role: 'manager' });
const fetchBody = async (user, url, query) => (await user.api.get(url, query)).body;
const listIds = (records) => records.map(({ id }) => id);

async function createTeamWithAction(actionValues, prospectValues) {
  const team = await createSalesTeam(context, prospectValues);
  const meeting = await insertPastMeeting(context, team.manager, { dayOffset: -3 });
  const action = await insertMeetingAction(context, meeting, team.salesperson, actionValues);
  return { ...team, action, actionUrl: `/meeting-actions/${action.id}` };
}

describe('meeting results', () => {
  it("compares a person's figures with the targets set for that day", async () => {
    const { manager, salesperson, prospect } = await createSalesTeam(context);
    const targets = [{ user_id: salesperson.id, activity_count: 5 }];
    const { date } = await insertPastMeeting(context, manager, { dayOffset: -2, targets });
    await insertActivity(context, prospect, { done_at: getRelativeNoon(-2) });
    await insertActivity(context, prospect, { done_at: getRelativeNoon(-1) });

    const { rows } = await fetchBody(manager, '/meetings/results', { date });

    const row = rows.find(({ id }) => id === salesperson.id);
    assert.deepEqual([row.activity_count, row.targets.activity_count], [1, 5]);
  });

  it("sums the team's targets, leaving null where nobody has one", async () => {
    const { manager, salesperson, colleague } = await createSalesTeam(context);
    const targets = [salesperson, colleague].map(({ id }) => ({ user_id: id, quote_count: 2 }));
    const { date } = await insertPastMeeting(context, manager, { targets });

    const { totals } = await fetchBody(manager, '/meetings/results', { date });

    assert.deepEqual([totals.targets.quote_count, totals.targets.sales_count], [4, null]);
  });
});

describe('saving a meeting', () => {
  it("proposes the previous meeting's targets", async () => {
    const { manager, salesperson } = await createSalesTeam(context);
    await insertPastMeeting(context, manager, {
      targets: [{ user_id: salesperson.id, sales_count: 2 }],
    });

    const { targets } = await fetchBody(manager, '/meetings/current');

    assert.equal(targets.find((target) => target.user_id === salesperson.id).sales_count, 2);
  });

  it("creates the day's note once when the request is repeated", async () => {
    const manager = await createManager();
    const body = { id: randomUUID(), actions: [{ text: 'Order plates', owner_id: manager.id }] };

    const first = await manager.api.post('/meetings', body);
    const second = await manager.api.post('/meetings', body);

    assert.deepEqual([first.status, second.status], [201, 200]);
    assert.deepEqual(second.body, first.body);
  });

  it('adds an action once when an edit is repeated', async () => {
    const manager = await createManager();
    const { id } = await postRecord(manager, '/meetings', {});
    const actions = [{ id: randomUUID(), text: 'Order plates', owner_id: manager.id }];

    await manager.api.patch(`/meetings/${id}`, { actions });
    const { body } = await manager.api.patch(`/meetings/${id}`, { actions });

    assert.deepEqual(listIds(body.actions), listIds(actions));
  });

  it('returns 409 for a second meeting on one day', async () => {
    const manager = await createManager();

    const responses = await Promise.all([
      manager.api.post('/meetings', {}),
      manager.api.post('/meetings', {}),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  it('refuses to edit a past meeting', async () => {
    const manager = await createManager();
    const { id } = await insertPastMeeting(context, manager);

    const { body } = await manager.api.patch(`/meetings/${id}`, { targets: [] });

    assert.equal(body.code, 'meeting_not_today');
  });

  const INVALID_BODY_BUILDERS = {
    'a future results_date': () => ({ results_date: getRelativeDate(2) }),
    'a negative target': ({ id }) => ({ targets: [{ user_id: id, sales_count: -1 }] }),
    'two targets for one user': ({ id }) => ({ targets: [{ user_id: id }, { user_id: id }] }),
    'a target for an unknown user': () => ({ targets: [{ user_id: randomUUID() }] }),
    'an action with an unknown owner': () => ({
      actions: [{ text: 'Call', owner_id: randomUUID() }],
    }),
  };
  for (const [description, buildBody] of Object.entries(INVALID_BODY_BUILDERS)) {
    it(`returns 422 for ${description}`, async () => {
      const manager = await createManager();

      assert.equal((await manager.api.post('/meetings', buildBody(manager))).status, 422);
    });
  }

  it('returns 403 to a salesperson', async () => {
    const salesperson = await createUser(context);

    assert.equal((await salesperson.api.post('/meetings', {})).status, 403);
  });
});

describe('past meetings', () => {
  it('pages from the newest', async () => {
    const manager = await createManager();
    const older = await insertPastMeeting(context, manager, { dayOffset: -2 });
    const newer = await insertPastMeeting(context, manager);

    const first = await fetchBody(manager, '/meetings', { limit: 1 });
    const second = await fetchBody(manager, '/meetings', { cursor: first.next_cursor });

    assert.deepEqual(listIds([...first.items, ...second.items]), [newer.id, older.id]);
  });

  it("returns 404 for another dealer's meeting", async () => {
    const { id } = await insertPastMeeting(context, await createManager());
    const outsider = await createManager();

    assert.equal((await outsider.api.get(`/meetings/${id}`)).status, 404);
  });
});

describe('meeting actions', () => {
  it('carries an open action into the next meeting', async () => {
    const { manager, action } = await createTeamWithAction();

    const meeting = await postRecord(manager, '/meetings', {});

    assert.deepEqual(listIds(meeting.actions), [action.id]);
  });

  it('leaves out an action that was completed before the previous meeting', async () => {
    const { manager } = await createTeamWithAction({ done_at: getRelativeNoon(-2) });
    await insertPastMeeting(context, manager);

    assert.deepEqual((await fetchBody(manager, '/meetings/current')).actions, []);
  });

  it("shows an open action only on its owner's Today", async () => {
    const { salesperson, manager, action } = await createTeamWithAction();

    assert.deepEqual(listIds((await fetchBody(salesperson, '/today')).meeting_actions), [
      action.id,
    ]);
    assert.deepEqual((await fetchBody(manager, '/today')).meeting_actions, []);
  });

  it('lets the owner complete an action', async () => {
    const { salesperson, actionUrl } = await createTeamWithAction();

    assert.ok((await salesperson.api.patch(actionUrl, { is_done: true })).body.done_at);
  });

  it("returns 404 for a colleague's action", async () => {
    const { colleague, actionUrl } = await createTeamWithAction();

    assert.equal((await colleague.api.patch(actionUrl, { is_done: true })).status, 404);
  });

  it('returns 403 when the owner changes the text', async () => {
    const { salesperson, actionUrl } = await createTeamWithAction();

    assert.equal((await salesperson.api.patch(actionUrl, { text: 'Nothing' })).status, 403);
  });

  it('lets a manager reassign an action', async () => {
    const { manager, colleague, actionUrl } = await createTeamWithAction();

    const { body } = await manager.api.patch(actionUrl, { owner_id: colleague.id });

    assert.equal(body.owner_name, colleague.name);
  });

  it('lets a manager remove an action', async () => {
    const { manager, actionUrl } = await createTeamWithAction();

    await manager.api.delete(actionUrl);

    assert.deepEqual((await fetchBody(manager, '/meetings/current')).actions, []);
  });

  it("redacts an erased prospect's name", async () => {
    const { manager, prospect, action } = await createTeamWithAction(
      { text: 'Ring seán O’Neill (fleet) today' },
      { name: 'Seán O’Neill (Fleet)' },
    );

    await eraseProspect(context, manager, prospect);

    assert.equal((await getRow(context, 'meeting_actions', action.id)).text, 'Ring … today');
  });
});

describe("the team's day", () => {
  it("counts each colleague's appointments, overdue follow-ups and new leads", async () => {
    const { manager, salesperson, prospect } = await createSalesTeam(context);
    for (const dayOffset of [-2, -1, 0, 1]) {
      await insertActivity(context, prospect, { due_at: getRelativeNoon(dayOffset) });
    }

    const { team } = await fetchBody(manager, '/today');

    const member = team.find(({ id }) => id === salesperson.id);
    assert.deepEqual(
      [member.appointment_count, member.overdue_count, member.uncontacted_count],
      [1, 2, 1],
    );
  });

  it("lists a colleague's overdue follow-up", async () => {
    const { manager, salesperson, prospect } = await createSalesTeam(context);
    const activity = await insertActivity(context, prospect, { due_at: getRelativeNoon(-1) });

    const day = await fetchBody(manager, `/team-members/${salesperson.id}/today`);

    assert.deepEqual(listIds(day.agenda_items), [activity.id]);
  });

  it('returns 404 for someone at another dealer', async () => {
    const manager = await createManager();
    const outsider = await createUser(context);

    assert.equal((await manager.api.get(`/team-members/${outsider.id}/today`)).status, 404);
  });
});
