import argon2 from 'argon2';
import once from 'lodash/once.js';
import { UnauthenticatedError } from '../../http/errors.js';
import { clearAttempts, countAttempt } from './attemptLimit.js';
import { generateToken } from './tokens.js';

export const hashPassword = (password) => argon2.hash(password);

// Verified when no account matches, so that response time does not reveal which accounts exist.
const getDummyPasswordHash = once(() => hashPassword(generateToken()));

const findActiveAccount = (database, email) =>
  database
    .selectFrom('users')
    .innerJoin('user_passwords', 'user_passwords.user_id', 'users.id')
    .select(['users.id', 'user_passwords.password_hash'])
    .where('users.email', '=', email)
    .where('users.active', '=', true)
    .executeTakeFirst();

/** Returns the id of the active user with these credentials. Answers 401 or 429 otherwise. */
export async function verifyCredentials(database, { email, password }) {
  const attemptKey = `sign-in:${email}`;
  await countAttempt(database, attemptKey);

  const account = await findActiveAccount(database, email);
  const passwordHash = account?.password_hash ?? (await getDummyPasswordHash());
  if (!(await argon2.verify(passwordHash, password))) {
    throw new UnauthenticatedError('invalid_credentials', 'email or password is incorrect');
  }

  await clearAttempts(database, attemptKey);
  return account.id;
}
