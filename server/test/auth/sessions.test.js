import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../support/createApiClient.js';
import { createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const publicApi = createApiClient(context.server);

const postRefresh = (refreshToken) =>
  publicApi.post('/auth/refresh', { refresh_token: refreshToken });

describe('POST /auth/refresh', () => {
  it('returns a working access token', async () => {
    const user = await createUser(context);

    const { body } = await postRefresh(user.refreshToken);

    const profile = await createApiClient(context.server, body.access_token).get('/me');
    assert.equal(profile.body.id, user.id);
  });

  it('accepts a token again when the first reply was lost', async () => {
    const user = await createUser(context);
    await postRefresh(user.refreshToken);

    const response = await postRefresh(user.refreshToken);

    assert.equal(response.status, 200);
  });

  it('accepts the successor from either of two parallel refreshes', async () => {
    const user = await createUser(context);
    const [first] = await Promise.all([
      postRefresh(user.refreshToken),
      postRefresh(user.refreshToken),
    ]);

    const response = await postRefresh(first.body.refresh_token);

    assert.equal(response.status, 200);
  });

  it('ends the session when a token is presented after its successor', async () => {
    const user = await createUser(context);
    const successor = await postRefresh(user.refreshToken);
    await postRefresh(successor.body.refresh_token);

    const response = await postRefresh(user.refreshToken);

    assert.equal(response.status, 401);
    assert.equal((await user.api.get('/me')).status, 401);
  });

  it('returns 401 for a deactivated user', async () => {
    const user = await createUser(context);
    await updateRow(context, 'users', user.id, { active: false });

    const response = await postRefresh(user.refreshToken);

    assert.equal(response.status, 401);
  });

  it('stores no refresh token in plain text', async () => {
    const user = await createUser(context);

    const rows = await context.database.selectFrom('refresh_tokens').selectAll().execute();

    assert.ok(!JSON.stringify(rows).includes(user.refreshToken));
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the refresh token', async () => {
    const user = await createUser(context);

    await publicApi.post('/auth/sign-out', { refresh_token: user.refreshToken });

    assert.equal((await postRefresh(user.refreshToken)).status, 401);
  });

  it('revokes the access token at once', async () => {
    const user = await createUser(context);

    await publicApi.post('/auth/sign-out', { refresh_token: user.refreshToken });

    assert.equal((await user.api.get('/me')).status, 401);
  });
});

describe('authenticated routes', () => {
  it('return 401 without an access token', async () => {
    const response = await publicApi.get('/prospects');

    assert.equal(response.status, 401);
  });

  it('return 401 for an expired access token', async () => {
    const user = await createUser(context);
    const { sid } = context.server.jwt.decode(user.accessToken);
    const expiredToken = context.server.jwt.sign({ sid, iat: 1 });

    const response = await createApiClient(context.server, expiredToken).get('/me');

    assert.equal(response.status, 401);
  });

  it('return 403 when the role lacks the permission', async () => {
    const admin = await createUser(context, { role: 'admin' });

    const response = await admin.api.get('/prospects');

    assert.equal(response.status, 403);
  });
});
