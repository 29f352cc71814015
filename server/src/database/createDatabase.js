import { Kysely, PostgresDialect } from 'kysely';
import noop from 'lodash/noop.js';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { PreparingClient } from './PreparingClient.js';
import { typeParsers } from './typeParsers.js';

export const CONNECTION_TIMEOUT_MS = 5000;

// A connection keeps its prepared statements while idle. Its replacement starts with none.
const CONNECTION_LIFETIME_SECONDS = 30 * 60;

/** Creates the owner connection pool, which row-level security does not restrict. */
export function createDatabase({ databaseUrl, databasePoolSize }) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    // Even for national reports, JIT compilation takes longer than it saves.
    onConnect: (client) => client.query('SET jit = off'),
    types: typeParsers,
  });

  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  return new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
}
