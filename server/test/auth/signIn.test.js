import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import argon2 from 'argon2';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import { MAX_ATTEMPT_COUNT } from '../../src/modules/auth/attemptLimit.js';
import { replacePassword } from '../../src/modules/auth/credentialService.js';
import { NEW_PASSWORD } from '../support/accountFactories.js';
import { createApiClient } from '../support/createApiClient.js';
import { createColleague, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const publicApi = createApiClient(context.server);

const postSignIn = (email, password = DEV_PASSWORD) =>
  publicApi.post('/auth/sign-in', { email, password });

const exhaustAttempts = (email) =>
  Promise.all(Array.from({ length: MAX_ATTEMPT_COUNT }, () => postSignIn(email, 'incorrect')));

describe('POST /auth/sign-in', () => {
  it('returns an access token that identifies the user', async () => {
    const user = await createUser(context);

    const { body } = await postSignIn(user.email);

    const profile = await createApiClient(context.server, body.access_token).get('/me');
    assert.equal(profile.body.id, user.id);
  });

  it('issues an access token that expires after 15 minutes', async () => {
    const user = await createUser(context);

    const { body } = await postSignIn(user.email);

    const { iat, exp } = context.server.jwt.decode(body.access_token);
    assert.equal(exp - iat, 15 * 60);
  });

  it('matches the e-mail address whatever its case and surrounding spaces', async () => {
    const user = await createUser(context);

    const { body } = await postSignIn(`  ${user.email.toUpperCase()} `);

    assert.equal(body.user.id, user.id);
  });

  it('returns 401 for an incorrect password', async () => {
    const user = await createUser(context);

    const response = await postSignIn(user.email, 'incorrect');

    assert.equal(response.status, 401);
    assert.equal(response.body.code, 'invalid_credentials');
  });

  it('answers an unknown account as it answers an incorrect password', async () => {
    const user = await createUser(context);
    const expected = await postSignIn(user.email, 'incorrect');

    const response = await postSignIn('unknown@showlane.test');

    assert.deepEqual(response.body, expected.body);
  });

  it('returns 401 for an inactive user', async () => {
    const user = await createUser(context, { active: false });

    const response = await postSignIn(user.email);

    assert.equal(response.status, 401);
  });

  it('returns 401 when the password is replaced while it is being verified', async (test) => {
    const user = await createUser(context);
    const { verify } = argon2;
    test.mock.method(argon2, 'verify', async (passwordHash, password) => {
      await replacePassword(context.database, { userId: user.id, password: NEW_PASSWORD });
      return verify(passwordHash, password);
    });

    const response = await postSignIn(user.email);

    assert.equal(response.status, 401);
  });

  it('returns 429 after too many failed attempts, even for the correct password', async () => {
    const user = await createUser(context);
    await exhaustAttempts(user.email);

    const response = await postSignIn(user.email);

    assert.equal(response.status, 429);
  });

  it('lets a colleague at the same address sign in while an account is limited', async () => {
    const user = await createUser(context);
    const colleague = await createColleague(context, user);
    await exhaustAttempts(user.email);

    const response = await postSignIn(colleague.email);

    assert.equal(response.status, 200);
  });

  it('accepts attempts again when the limit window has expired', async () => {
    const user = await createUser(context);
    await exhaustAttempts(user.email);
    await context.database
      .updateTable('attempt_counters')
      .set({ expires_at: new Date(0) })
      .execute();

    const response = await postSignIn(user.email);

    assert.equal(response.status, 200);
  });
});
