import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import { createApiClient } from './createApiClient.js';
import { createDealer, postRecord } from './factories.js';

export const NEW_PASSWORD = `new-${DEV_PASSWORD}`;

export const buildEmailAddress = () => `${randomUUID().slice(0, 8)}@showlane.test`;

/** The body of POST /users: by default a salesperson at a new dealer. */
export const buildUserInput = async (context, values = {}) => ({
  name: 'Niamh Kelly',
  email: buildEmailAddress(),
  role: 'sales',
  ...values,
  org_id: values.org_id ?? (await createDealer(context)).id,
});

export const inviteUser = async (context, administrator, values) =>
  postRecord(administrator, '/users', await buildUserInput(context, values));

/** Runs the queued jobs and returns every e-mail that `address` has received. */
export async function deliverEmails(context, address) {
  await context.runQueuedJobs();
  return context.smtpServer.messages.filter((message) => message.to.text === address);
}

/** Runs the queued jobs and returns the path of the newest password link sent to `address`. */
export async function deliverPasswordLink(context, address) {
  const messages = await deliverEmails(context, address);
  return messages.at(-1).text.match(/\/set-password\/\S+/)[0];
}

export async function requestPasswordLink(context, email) {
  await createApiClient(context.server).post('/auth/forgot-password', { email });
  return deliverPasswordLink(context, email);
}

export const submitPasswordForm = (
  context,
  linkPath,
  { password = NEW_PASSWORD, repeatedPassword = password } = {},
) =>
  createApiClient(context.server).sendRequest({
    method: 'POST',
    url: linkPath,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ password, repeated_password: repeatedPassword }).toString(),
  });

export const postSignIn = (context, email, password) =>
  createApiClient(context.server).post('/auth/sign-in', { email, password });

export const readLogoFixture = (fileName = 'logo.png') =>
  readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));

export function postLogo(user, content = readLogoFixture()) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'logo');
  return user.api.sendRequest({ method: 'POST', url: '/logos', body });
}
