import { sql } from 'kysely';
import { deleteOldRefreshTokens } from './sessionService.js';

// Refresh tokens are deleted with their session.
const EXPIRING_TABLES = ['sessions', 'password_links', 'attempt_counters'];

async function removeExpiredCredentials({ database }) {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expires_at', '<', sql`now()`)
      .execute();
  }
  await deleteOldRefreshTokens(database);
}

export default {
  taskName: 'remove_expired_credentials',
  schedule: '30 3 * * *',
  runTask: removeExpiredCredentials,
};
