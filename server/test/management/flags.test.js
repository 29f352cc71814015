import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createUser } from '../support/factories.js';
import { buildFlagBody, createFlag, createManagedTeam } from '../support/managementFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const countOwnFlags = (users) =>
  Promise.all(users.map(async (user) => (await user.api.get('/today')).body.flags.length));
const setState = (user, flag, state) => user.api.patch(`/flags/${flag.id}`, { state });
const postFlag = (user, values) => user.api.post('/flags', buildFlagBody(values));

describe('raising a flag', () => {
  it("shows a flag against a user only on that user's Today", async () => {
    const { director, salesperson, colleague, manager } = await createManagedTeam(context);

    await createFlag(director, { target_user_id: salesperson.id });

    assert.deepEqual(await countOwnFlags([salesperson, colleague, manager]), [1, 0, 0]);
  });

  it("shows a flag against a dealer only on its managers' Today", async () => {
    const { director, salesperson, manager } = await createManagedTeam(context);

    await createFlag(director, { target_org_id: manager.org_id });

    assert.deepEqual(await countOwnFlags([manager, salesperson]), [1, 0]);
  });

  it('refuses a dealer in another region', async () => {
    const { director } = await createManagedTeam(context);
    const outsider = await createUser(context);

    const { body } = await postFlag(director, { target_org_id: outsider.org_id });

    assert.deepEqual(body.field_errors, { target_org_id: 'unknown_record' });
  });

  it('refuses a user in another region', async () => {
    const { director } = await createManagedTeam(context);
    const outsider = await createUser(context);

    const { body } = await postFlag(director, { target_user_id: outsider.id });

    assert.deepEqual(body.field_errors, { target_user_id: 'unknown_record' });
  });

  it('requires a target', async () => {
    const director = await createUser(context, { role: 'director' });

    assert.deepEqual((await postFlag(director)).body.field_errors, { target_org_id: 'required' });
  });

  it('returns 403 to a manager', async () => {
    const manager = await createUser(context, { role: 'manager' });

    assert.equal((await postFlag(manager, { target_org_id: manager.org_id })).status, 403);
  });
});

describe('completing a flag', () => {
  it("records the manager who completed the dealer's flag", async () => {
    const { director, manager } = await createManagedTeam(context);
    const flag = await createFlag(director, { target_org_id: manager.org_id });

    const { body } = await setState(manager, flag, 'done');

    assert.deepEqual([body.state, body.done_by], ['done', manager.id]);
  });

  it('lets the owner reopen a flag', async () => {
    const { director, salesperson } = await createManagedTeam(context);
    const flag = await createFlag(director, { target_user_id: salesperson.id });
    await setState(director, flag, 'done');

    const { body } = await setState(salesperson, flag, 'open');

    assert.deepEqual([body.state, body.done_at], ['open', null]);
  });

  it("returns 403 when a manager completes a salesperson's flag", async () => {
    const { director, manager, salesperson } = await createManagedTeam(context);
    const flag = await createFlag(director, { target_user_id: salesperson.id });

    assert.equal((await setState(manager, flag, 'done')).status, 403);
  });
});

describe("a director's Today", () => {
  it('holds only the open flags of their region', async () => {
    const { director, manager, salesperson } = await createManagedTeam(context);
    const otherTeam = await createManagedTeam(context);
    await createFlag(otherTeam.director, { target_user_id: otherTeam.salesperson.id });
    await setState(manager, await createFlag(director, { target_user_id: manager.id }), 'done');
    const openFlag = await createFlag(director, { target_user_id: salesperson.id });

    const { body } = await director.api.get('/today');

    assert.deepEqual([body.open_flags, body.open_flag_count], [[openFlag], 1]);
  });
});
