import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import sendPasswordLinkJob from '../../src/modules/auth/sendPasswordLinkJob.js';
import {
  buildEmailAddress,
  buildUserInput,
  deliverEmails,
  deliverPasswordLink,
  inviteUser,
  NEW_PASSWORD,
  postSignIn,
  submitPasswordForm,
} from '../support/accountFactories.js';
import {
  createDealer,
  createRegion,
  createUser,
  getNationalOrganisation,
} from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const contextWithoutSmtp = await setUpTestContext({ SMTP_URL: '' });
const administrator = await createUser(context, { role: 'admin' });

describe('POST /users', () => {
  it('e-mails a link with which the new user sets a password and signs in', async () => {
    const user = await inviteUser(context, administrator);

    await submitPasswordForm(context, await deliverPasswordLink(context, user.email));

    const { body } = await postSignIn(context, user.email, NEW_PASSWORD);
    assert.equal(body.user.id, user.id);
  });

  it('gives the user status invited until they set a password', async () => {
    const user = await inviteUser(context, administrator);

    assert.equal(user.status, 'invited');
  });

  it('answers a repeated request with 200 and sends no second invitation', async () => {
    const input = await buildUserInput(context, { id: randomUUID() });
    await administrator.api.post('/users', input);
    await context.runQueuedJobs();

    const response = await administrator.api.post('/users', input);

    assert.equal(response.status, 200);
    assert.equal((await deliverEmails(context, input.email)).length, 1);
  });

  it('returns 409 on email when another user has the address in any case', async () => {
    const input = await buildUserInput(context, { email: administrator.email.toUpperCase() });

    const response = await administrator.api.post('/users', input);

    assert.equal(response.status, 409);
    assert.deepEqual(response.body.field_errors, { email: 'email_in_use' });
  });

  for (const [role, level, createOrganisation] of [
    ['sales', 'region', createRegion],
    ['admin', 'region', createRegion],
    ['manager', 'national', getNationalOrganisation],
    ['director', 'dealer', createDealer],
  ]) {
    it(`refuses role ${role} at level ${level}`, async () => {
      const organisation = await createOrganisation(context);
      const input = await buildUserInput(context, { role, org_id: organisation.id });

      const { body } = await administrator.api.post('/users', input);

      assert.deepEqual(body.field_errors, { role: 'role_not_at_level' });
    });
  }

  it('refuses an unknown org_id', async () => {
    const input = await buildUserInput(context, { org_id: randomUUID() });

    const { body } = await administrator.api.post('/users', input);

    assert.deepEqual(body.field_errors, { org_id: 'unknown_record' });
  });

  it('returns 403 to a director', async () => {
    const director = await createUser(context, { role: 'director' });

    const response = await director.api.post('/users', await buildUserInput(context));

    assert.equal(response.status, 403);
  });

  it('refuses to invite when SMTP is not configured', async () => {
    const { api } = await createUser(contextWithoutSmtp, { role: 'admin' });

    const { body } = await api.post('/users', await buildUserInput(contextWithoutSmtp));

    assert.equal(body.code, 'account_email_unavailable');
  });
});

describe('an invitation', () => {
  it('is sent again on request', async () => {
    const user = await inviteUser(context, administrator);
    await context.runQueuedJobs();

    await administrator.api.post(`/users/${user.id}/resend-invitation`);

    assert.equal((await deliverEmails(context, user.email)).length, 2);
  });

  it('is not sent to a user who has a password', async () => {
    const user = await createUser(context);

    const { body } = await administrator.api.post(`/users/${user.id}/resend-invitation`);

    assert.equal(body.code, 'not_invited');
  });

  it('goes to the new address when the e-mail is corrected', async () => {
    const user = await inviteUser(context, administrator);
    await context.runQueuedJobs();
    const email = buildEmailAddress();

    await administrator.api.patch(`/users/${user.id}`, { email });

    assert.equal((await deliverEmails(context, email)).length, 1);
  });

  it('stops working when the e-mail is corrected', async () => {
    const user = await inviteUser(context, administrator);
    const linkPath = await deliverPasswordLink(context, user.email);

    await administrator.api.patch(`/users/${user.id}`, { email: buildEmailAddress() });

    assert.equal((await submitPasswordForm(context, linkPath)).status, 404);
  });

  it('shows markup in a name as text', async () => {
    const user = await inviteUser(context, administrator, { name: '<b>Niamh</b>' });

    const [message] = await deliverEmails(context, user.email);

    assert.match(message.html, /&lt;b&gt;Niamh/);
  });
});

describe('sendPasswordLinkJob', () => {
  function sendRefusedInvitation(user, smtpCode) {
    context.smtpServer.rejections.set(user.email, smtpCode);
    return sendPasswordLinkJob.runTask(
      { ...context, logger: context.server.log },
      { user_id: user.id, purpose: 'invitation' },
    );
  }

  it('rejects on a temporary SMTP failure, with no address in the error', async () => {
    const user = await createUser(context);

    const task = sendRefusedInvitation(user, 451);

    await assert.rejects(task, { message: 'SMTP failed with EENVELOPE, reply code 451' });
  });

  it('completes without a retry when the recipient is refused permanently', async () => {
    const user = await createUser(context);

    await assert.doesNotReject(sendRefusedInvitation(user, 550));
  });
});
