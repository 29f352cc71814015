import path from 'node:path';
import { Logger, runMigrations as migrateJobTables } from 'graphile-worker';
import noop from 'lodash/noop.js';
import { runner as runSqlMigrations } from 'node-pg-migrate';

/** Brings the database up to date and returns the SQL migrations that it applied. */
export async function migrateDatabase(databaseUrl) {
  await migrateJobTables({ connectionString: databaseUrl, logger: new Logger(() => noop) });
  return runSqlMigrations({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsSchema: 'migrations',
    createMigrationsSchema: true,
    migrationsTable: 'applied_migrations',
    singleTransaction: true,
    log: noop,
  });
}
