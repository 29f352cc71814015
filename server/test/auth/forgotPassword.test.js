import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import { MAX_ATTEMPT_COUNT } from '../../src/modules/auth/attemptLimit.js';
import {
  buildEmailAddress,
  deliverEmails,
  NEW_PASSWORD,
  postSignIn,
  requestPasswordLink,
  submitPasswordForm,
} from '../support/accountFactories.js';
import { createApiClient } from '../support/createApiClient.js';
import { createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const publicApi = createApiClient(context.server);

const postForgotPassword = (email) => publicApi.post('/auth/forgot-password', { email });

const exhaustAttempts = (sendRequest) =>
  Promise.all(Array.from({ length: MAX_ATTEMPT_COUNT }, sendRequest));

async function createUserWithLink() {
  const user = await createUser(context);
  return { user, linkPath: await requestPasswordLink(context, user.email) };
}

describe('POST /auth/forgot-password', () => {
  it('answers an unknown address as it answers a known one', async () => {
    const user = await createUser(context);
    const expected = await postForgotPassword(user.email);

    const response = await postForgotPassword(buildEmailAddress());

    assert.deepEqual([response.status, response.body], [expected.status, expected.body]);
  });

  it('sends nothing to an inactive user', async () => {
    const user = await createUser(context, { active: false });

    await postForgotPassword(user.email);

    assert.deepEqual(await deliverEmails(context, user.email), []);
  });

  it('leaves the current password working', async () => {
    const { user } = await createUserWithLink();

    assert.equal((await postSignIn(context, user.email, DEV_PASSWORD)).status, 200);
  });

  it('returns 429 after too many requests for one address', async () => {
    const email = buildEmailAddress();
    await exhaustAttempts(() => postForgotPassword(email));

    assert.equal((await postForgotPassword(email)).status, 429);
  });
});

describe('a password link', () => {
  it('replaces the previous password', async () => {
    const { user, linkPath } = await createUserWithLink();

    await submitPasswordForm(context, linkPath);

    assert.equal((await postSignIn(context, user.email, DEV_PASSWORD)).status, 401);
    assert.equal((await postSignIn(context, user.email, NEW_PASSWORD)).status, 200);
  });

  it('ends every session', async () => {
    const { user, linkPath } = await createUserWithLink();

    await submitPasswordForm(context, linkPath);

    assert.equal((await user.api.get('/me')).status, 401);
  });

  it('lifts the sign-in limit', async () => {
    const { user, linkPath } = await createUserWithLink();
    await exhaustAttempts(() => postSignIn(context, user.email, 'incorrect'));

    await submitPasswordForm(context, linkPath);

    assert.equal((await postSignIn(context, user.email, NEW_PASSWORD)).status, 200);
  });

  it('works for only one of two concurrent submissions', async () => {
    const { linkPath } = await createUserWithLink();

    const responses = await Promise.all([
      submitPasswordForm(context, linkPath),
      submitPasswordForm(context, linkPath),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 404]);
  });

  it('revokes the other links of the user', async () => {
    const { user, linkPath } = await createUserWithLink();

    await submitPasswordForm(context, await requestPasswordLink(context, user.email));

    assert.equal((await publicApi.get(linkPath)).status, 404);
  });

  it('is not used up by being opened', async () => {
    const { linkPath } = await createUserWithLink();
    await publicApi.get(linkPath);

    assert.equal((await submitPasswordForm(context, linkPath)).status, 200);
  });

  it('stops working when it expires', async () => {
    const { linkPath } = await createUserWithLink();
    await context.database
      .updateTable('password_links')
      .set({ expires_at: new Date(0) })
      .execute();

    const { body } = await submitPasswordForm(context, linkPath);

    assert.match(body, /This link no longer works/);
  });

  it('survives a refused password', async () => {
    const { linkPath } = await createUserWithLink();

    const response = await submitPasswordForm(context, linkPath, { password: 'short' });

    assert.equal(response.status, 422);
    assert.equal((await publicApi.get(linkPath)).status, 200);
  });

  it('refuses two passwords that differ', async () => {
    const { linkPath } = await createUserWithLink();

    const { body } = await submitPasswordForm(context, linkPath, { repeatedPassword: 'other' });

    assert.match(body, /don’t match/);
  });
});
