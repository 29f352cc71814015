import { randomBytes } from 'node:crypto';
import { assertDatabaseReachable } from '@showlane/server/database/assertDatabaseReachable';
import pg from 'pg';
import { DEVELOPMENT_ENVIRONMENT } from '../environment.js';

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Returns the address of another database on the server that `databaseUrl` names. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns a unique database address on the development server, such as showlane_test_1a2b3c4d. */
export const buildTemporaryDatabaseUrl = (purpose) =>
  replaceDatabaseName(
    DEVELOPMENT_ENVIRONMENT.DATABASE_URL,
    `showlane_${purpose}_${randomBytes(4).toString('hex')}`,
  );

async function runOnMaintenanceDatabase(databaseUrl, callback) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(maintenanceUrl);
  const client = new pg.Client(maintenanceUrl);
  await client.connect();
  try {
    await callback(client, getDatabaseName(databaseUrl));
  } finally {
    await client.end();
  }
}

export const createDatabaseIfMissing = (databaseUrl) =>
  runOnMaintenanceDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
  });

export const dropDatabase = (databaseUrl) =>
  runOnMaintenanceDatabase(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`),
  );
