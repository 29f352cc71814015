import { sql } from 'kysely';
import { RuleError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { countAttempt } from './attemptLimit.js';
import { replacePassword } from './credentialService.js';
import { generateToken, hashToken } from './tokens.js';

export const SEND_PASSWORD_LINK_TASK = 'send_password_link';

/** By purpose. Each is a PostgreSQL interval that the e-mail also quotes. */
export const LINK_LIFETIMES = { invitation: '7 days', reset: '1 hour' };

export function assertEmailConfigured(emailSender) {
  if (!emailSender) throw new RuleError('account_email_unavailable', 'SMTP_URL is not set');
}

/** The job issues the link as it sends it, so no token is ever stored in a payload. */
export const enqueuePasswordEmail = (transaction, { userId, purpose }) =>
  enqueueJob(transaction, {
    taskName: SEND_PASSWORD_LINK_TASK,
    payload: { user_id: userId, purpose },
    jobKey: `${SEND_PASSWORD_LINK_TASK}:${userId}`,
  });

/** Enqueues a job for an unknown `email` too, so that response time reveals no account. */
export async function requestPasswordReset(database, email) {
  await countAttempt(database, `forgot-password:${email}`);
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  await enqueuePasswordEmail(database, { userId: user?.id ?? null, purpose: 'reset' });
}

/** Stores a single-use link and returns its URL. */
export async function issuePasswordLink(database, config, { userId, purpose }) {
  const token = generateToken();
  await database
    .insertInto('password_links')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: sql`now() + ${LINK_LIFETIMES[purpose]}::interval`,
    })
    .execute();
  return `${config.publicUrl}/set-password/${token}`;
}

/** Returns `{ id, org_id, email }`, or undefined if the link is unknown, used or expired. */
export const findPasswordLinkUser = (database, token) =>
  database
    .selectFrom('password_links')
    .innerJoin('users', 'users.id', 'password_links.user_id')
    .select(['users.id', 'users.org_id', 'users.email'])
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', sql`now()`)
    .where('users.active', '=', true)
    .executeTakeFirst();

/** Sets the password and uses the link up. Returns false if another request used it first. */
export const redeemPasswordLink = (database, { token, password }) =>
  database.transaction().execute(async (transaction) => {
    const link = await transaction
      .deleteFrom('password_links')
      .where('token_hash', '=', hashToken(token))
      .where('expires_at', '>', sql`now()`)
      .returning('user_id')
      .executeTakeFirst();
    if (link) await replacePassword(transaction, { userId: link.user_id, password });
    return Boolean(link);
  });
