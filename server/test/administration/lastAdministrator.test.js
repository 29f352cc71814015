import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { inviteUser } from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

async function createOnlyAdministrator() {
  await context.database.updateTable('users').set({ active: false }).execute();
  return createUser(context, { role: 'admin' });
}

const patchOwnUser = (user, changes) => user.api.patch(`/users/${user.id}`, changes);

describe('the last administrator', () => {
  it('cannot be deactivated', async () => {
    const administrator = await createOnlyAdministrator();

    const { body } = await patchOwnUser(administrator, { active: false });

    assert.equal(body.code, 'last_administrator');
  });

  it('cannot take another role', async () => {
    const administrator = await createOnlyAdministrator();

    const { body } = await patchOwnUser(administrator, { role: 'director' });

    assert.equal(body.code, 'last_administrator');
  });

  it('stays the last while another has not accepted their invitation', async () => {
    const administrator = await createOnlyAdministrator();
    await inviteUser(context, administrator, { role: 'admin', org_id: administrator.org_id });

    const { body } = await patchOwnUser(administrator, { active: false });

    assert.equal(body.code, 'last_administrator');
  });

  it('remains when two administrators deactivate themselves concurrently', async () => {
    const administrators = [
      await createOnlyAdministrator(),
      await createUser(context, { role: 'admin' }),
    ];

    const responses = await Promise.all(
      administrators.map((user) => patchOwnUser(user, { active: false })),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  });
});
