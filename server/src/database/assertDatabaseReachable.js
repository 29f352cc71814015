import pg from 'pg';
import { ConfigError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './createDatabase.js';

export async function assertDatabaseReachable(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  }
  await client.end();
}
