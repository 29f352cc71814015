import { sql } from 'kysely';
import { UnauthenticatedError } from '../../http/errors.js';
import { generateToken, hashToken } from './tokens.js';

const SESSION_EXPIRY = sql`now() + interval '60 days'`;

/** Superseded tokens are kept to detect a copied one. This many cover a day of constant use. */
export const KEPT_GENERATION_COUNT = 100;

async function issueRefreshToken(transaction, session) {
  const refreshToken = generateToken();
  await transaction
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashToken(refreshToken),
      session_id: session.id,
      generation: session.generation + 1,
    })
    .execute();
  return { sessionId: session.id, refreshToken };
}

const renewSession = (transaction, refreshToken) =>
  transaction
    .updateTable('sessions')
    .from(['refresh_tokens', 'users'])
    .set({ generation: sql.ref('refresh_tokens.generation'), expires_at: SESSION_EXPIRY })
    .where('refresh_tokens.token_hash', '=', hashToken(refreshToken))
    .whereRef('sessions.id', '=', 'refresh_tokens.session_id')
    .whereRef('sessions.generation', '<=', 'refresh_tokens.generation')
    .where('sessions.expires_at', '>', sql`now()`)
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('users.active', '=', true)
    .returning(['sessions.id', 'sessions.generation'])
    .executeTakeFirst();

export const startSession = (database, userId) =>
  database.transaction().execute(async (transaction) => {
    const session = await transaction
      .insertInto('sessions')
      .values({ user_id: userId, expires_at: SESSION_EXPIRY })
      .returning(['id', 'generation'])
      .executeTakeFirstOrThrow();
    return issueRefreshToken(transaction, session);
  });

export async function endSession(database, refreshToken) {
  await database
    .deleteFrom('sessions')
    .using('refresh_tokens')
    .whereRef('refresh_tokens.session_id', '=', 'sessions.id')
    .where('refresh_tokens.token_hash', '=', hashToken(refreshToken))
    .execute();
}

/**
 * Exchanges a refresh token for its successor. A token stays valid until a successor is
 * presented, so parallel refreshes and lost replies sign no one out. Presenting it after that
 * means it was copied, and ends the session.
 */
export async function rotateRefreshToken(database, refreshToken) {
  const successor = await database.transaction().execute(async (transaction) => {
    const session = await renewSession(transaction, refreshToken);
    return session && issueRefreshToken(transaction, session);
  });
  if (successor) return successor;

  await endSession(database, refreshToken);
  throw new UnauthenticatedError(
    'session_ended',
    'refresh_token is unknown, expired or superseded',
  );
}

/** A session in use never expires, and gains a token with every refresh. */
export const deleteOldRefreshTokens = (database) =>
  database
    .deleteFrom('refresh_tokens')
    .using('sessions')
    .whereRef('sessions.id', '=', 'refresh_tokens.session_id')
    .where('refresh_tokens.generation', '<', sql`sessions.generation - ${KEPT_GENERATION_COUNT}`)
    .execute();
