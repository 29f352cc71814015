import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import { NEW_PASSWORD, postSignIn } from '../support/accountFactories.js';
import { createApiClient } from '../support/createApiClient.js';
import { createColleague, createUser, getRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const changePassword = (user, values) =>
  user.api.post('/auth/change-password', {
    current_password: DEV_PASSWORD,
    new_password: NEW_PASSWORD,
    ...values,
  });

describe('POST /auth/change-password', () => {
  it('makes the new password sign in', async () => {
    const user = await createUser(context);

    await changePassword(user);

    assert.equal((await postSignIn(context, user.email, NEW_PASSWORD)).status, 200);
  });

  it('keeps the current session', async () => {
    const user = await createUser(context);

    await changePassword(user);

    assert.equal((await user.api.get('/me')).status, 200);
  });

  it('ends the other sessions', async () => {
    const user = await createUser(context);
    const { body } = await postSignIn(context, user.email, DEV_PASSWORD);
    const otherSessionApi = createApiClient(context.server, body.access_token);

    await changePassword(user);

    assert.equal((await otherSessionApi.get('/me')).status, 401);
  });

  it('returns 422 on current_password when it is incorrect', async () => {
    const user = await createUser(context);

    const { body } = await changePassword(user, { current_password: 'incorrect' });

    assert.deepEqual(body.field_errors, { current_password: 'incorrect_password' });
  });

  for (const [password, errorCode] of [
    ['eleven char', 'password_too_short'],
    ['121212121212', 'password_too_simple'],
  ]) {
    it(`refuses new_password "${password}" as ${errorCode}`, async () => {
      const user = await createUser(context);

      const { body } = await changePassword(user, { new_password: password });

      assert.deepEqual(body.field_errors, { new_password: errorCode });
    });
  }
});

describe('PATCH /me', () => {
  it('changes the name and nothing else', async () => {
    const user = await createUser(context);

    const { body } = await user.api.patch('/me', { name: 'Maya Ryan', role: 'admin' });

    assert.deepEqual([body.name, body.role], ['Maya Ryan', 'sales']);
  });
});

describe('the users table', () => {
  it('lets a manager rename no colleague', async () => {
    const manager = await createUser(context, { role: 'manager' });
    const colleague = await createColleague(context, manager);

    await manager.runTransaction((transaction) =>
      transaction.updateTable('users').set({ name: 'Renamed' }).execute(),
    );

    assert.equal((await getRow(context, 'users', colleague.id)).name, colleague.name);
  });

  it('denies a salesperson a change of their own role', async () => {
    const user = await createUser(context);

    const update = user.runTransaction((transaction) =>
      transaction.updateTable('users').set({ role: 'admin' }).execute(),
    );

    await assert.rejects(update, /permission denied/);
  });
});
