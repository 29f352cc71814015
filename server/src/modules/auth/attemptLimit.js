import { sql } from 'kysely';
import { ApiError } from '../../http/errors.js';
import { hashToken } from './tokens.js';

export const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW = '15 minutes';

/**
 * Counts an attempt under `key`, and answers 429 past the limit. Call it before checking the
 * secret, so that parallel guesses cannot outrun the count.
 */
export async function countAttempt(database, key) {
  const { attempt_count: attemptCount } = await database
    .insertInto('attempt_counters')
    .values({
      key_hash: hashToken(key),
      attempt_count: 1,
      expires_at: sql`now() + ${ATTEMPT_WINDOW}::interval`,
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`CASE WHEN attempt_counters.expires_at > now()
          THEN attempt_counters.attempt_count + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN attempt_counters.expires_at > now()
          THEN attempt_counters.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning('attempt_count')
    .executeTakeFirstOrThrow();

  if (attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `More than ${MAX_ATTEMPT_COUNT} attempts in ${ATTEMPT_WINDOW}`;
    throw new ApiError(429, 'too_many_attempts', message);
  }
}

export async function clearAttempts(database, key) {
  await database.deleteFrom('attempt_counters').where('key_hash', '=', hashToken(key)).execute();
}
