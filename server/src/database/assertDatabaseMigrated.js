import { readdir } from 'node:fs/promises';
import path from 'node:path';
import difference from 'lodash/difference.js';
import { ConfigError } from '../config.js';
import { assertDatabaseReachable } from './assertDatabaseReachable.js';
import { createDatabase } from './createDatabase.js';

const UNDEFINED_TABLE = '42P01';

async function listAppliedMigrationFiles(config) {
  const database = createDatabase(config);
  try {
    const rows = await database
      .selectFrom('migrations.applied_migrations')
      .select('name')
      .execute();
    return rows.map(({ name }) => `${name}.sql`);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return [];
    throw error;
  } finally {
    await database.destroy();
  }
}

/** Throws a ConfigError unless the database answers and has every migration of this release. */
export async function assertDatabaseMigrated(config) {
  await assertDatabaseReachable(config.databaseUrl);
  const migrationFiles = await readdir(path.join(import.meta.dirname, '../../migrations'));
  const pendingFiles = difference(migrationFiles, await listAppliedMigrationFiles(config));
  if (pendingFiles.length > 0) {
    throw new ConfigError(`The database lacks migration ${pendingFiles[0]}. Run: npm run migrate`);
  }
}
