import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { inviteUser } from '../support/accountFactories.js';
import { createColleague, createDealer, createProspect, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const administrator = await createUser(context, { role: 'admin' });

async function listUserIds(query) {
  const { body } = await administrator.api.get('/users', query);
  return body.items.map(({ id }) => id);
}

describe('GET /users', () => {
  it('finds a name whatever its case, accents and apostrophes', async () => {
    const user = await createUser(context, { name: 'Siobhán O’Brien' });

    assert.deepEqual(await listUserIds({ search_text: 'obrien SIOBHAN' }), [user.id]);
  });

  it('finds users by the name of their organisation', async () => {
    const dealer = await createDealer(context, { name: 'Aurel Tralee' });
    const user = await createUser(context, { org_id: dealer.id });

    assert.deepEqual(await listUserIds({ search_text: 'tralee' }), [user.id]);
  });

  it('filters by status', async () => {
    const user = await createUser(context);
    const inactiveUser = await createColleague(context, user, { active: false });

    const userIds = await listUserIds({ org_id: user.org_id, status: 'inactive' });

    assert.deepEqual(userIds, [inactiveUser.id]);
  });

  it('counts every status whichever one is selected', async () => {
    const { org_id } = await createUser(context);
    await inviteUser(context, administrator, { org_id });

    const { body } = await administrator.api.get('/users', { org_id, status: 'invited' });

    assert.deepEqual(body.status_counts, { active: 1, invited: 1, inactive: 0 });
  });

  it('continues by name from a cursor', async () => {
    const lastUser = await createUser(context, { name: 'Zoe Quinn' });
    await createColleague(context, lastUser, { name: 'Aoife Byrne' });
    const query = { org_id: lastUser.org_id, limit: 1 };
    const firstPage = await administrator.api.get('/users', query);

    const userIds = await listUserIds({ ...query, cursor: firstPage.body.next_cursor });

    assert.deepEqual(userIds, [lastUser.id]);
  });

  it('returns 403 to a manager', async () => {
    const manager = await createUser(context, { role: 'manager' });

    assert.equal((await manager.api.get('/users')).status, 403);
  });
});

describe('GET /users/:id', () => {
  it('counts the open prospects of the user', async () => {
    const user = await createUser(context);
    await createProspect(user);

    const { body } = await administrator.api.get(`/users/${user.id}`);

    assert.equal(body.open_prospect_count, 1);
  });

  it('offers only active colleagues as successors', async () => {
    const user = await createUser(context);
    const colleague = await createColleague(context, user);
    await createColleague(context, user, { active: false });

    const { body } = await administrator.api.get(`/users/${user.id}`);

    assert.deepEqual(
      body.possible_successors.map(({ id }) => id),
      [colleague.id],
    );
  });
});

describe('user_passwords', () => {
  it('hides password_hash from an administrator', async () => {
    const query = administrator.runTransaction((transaction) =>
      transaction.selectFrom('user_passwords').select('password_hash').execute(),
    );

    await assert.rejects(query, /permission denied/);
  });
});
