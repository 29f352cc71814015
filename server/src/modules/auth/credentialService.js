import argon2 from 'argon2';
import once from 'lodash/once.js';
import { FieldError, UnauthenticatedError } from '../../http/errors.js';
import { clearAttempts, countAttempt } from './attemptLimit.js';
import { startSession } from './sessionService.js';
import { generateToken } from './tokens.js';

export const hashPassword = (password) => argon2.hash(password);

// Verified when no account matches, so that response time does not reveal which accounts exist.
const getDummyPasswordHash = once(() => hashPassword(generateToken()));

const buildSignInAttemptKey = (email) => `sign-in:${email}`;

const findActiveAccount = (database, email) =>
  database
    .selectFrom('users')
    .innerJoin('user_passwords', 'user_passwords.user_id', 'users.id')
    .select(['users.id', 'user_passwords.password_hash'])
    .where('users.email', '=', email)
    .where('users.active', '=', true)
    .executeTakeFirst();

// FOR SHARE waits for a password change that has not committed yet.
const isPasswordUnchanged = async (database, account) =>
  Boolean(
    await database
      .selectFrom('user_passwords')
      .select('user_id')
      .where('user_id', '=', account.id)
      .where('password_hash', '=', account.password_hash)
      .forShare()
      .executeTakeFirst(),
  );

const createCredentialsError = () =>
  new UnauthenticatedError('invalid_credentials', 'email or password is incorrect');

/** Returns `{ userId, sessionId, refreshToken }` for an active user. Answers 401 or 429 otherwise. */
export async function signIn(database, { email, password }) {
  const attemptKey = buildSignInAttemptKey(email);
  await countAttempt(database, attemptKey);

  const account = await findActiveAccount(database, email);
  const passwordHash = account?.password_hash ?? (await getDummyPasswordHash());
  if (!(await argon2.verify(passwordHash, password))) throw createCredentialsError();

  // A password change during the verification ended only the sessions that existed by then.
  const session = await startSession(database, account.id);
  if (!(await isPasswordUnchanged(database, account))) throw createCredentialsError();

  await clearAttempts(database, attemptKey);
  return { userId: account.id, ...session };
}

/** Answers 422 on current_password, or 429, unless `password` is that of `userId`. */
export async function assertCurrentPassword(database, userId, password) {
  const attemptKey = `change-password:${userId}`;
  await countAttempt(database, attemptKey);

  const { password_hash: passwordHash } = await database
    .selectFrom('user_passwords')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!(await argon2.verify(passwordHash, password))) {
    throw new FieldError({ current_password: 'incorrect_password' });
  }

  await clearAttempts(database, attemptKey);
}

/**
 * Stores a new password, lifts the sign-in limit, and revokes every password link and every
 * session of the user other than `keptSessionId`.
 */
export async function replacePassword(transaction, { userId, password, keptSessionId = null }) {
  const passwordHash = await hashPassword(password);
  await transaction
    .insertInto('user_passwords')
    .values({ user_id: userId, password_hash: passwordHash })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({ password_hash: passwordHash }),
    )
    .execute();

  await transaction.deleteFrom('password_links').where('user_id', '=', userId).execute();
  await transaction
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();

  const { email } = await transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await clearAttempts(transaction, buildSignInAttemptKey(email));
}
