import { ConfigError, readDatabaseUrl } from '../config.js';
import { assertDatabaseReachable } from '../database/assertDatabaseReachable.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

const INSUFFICIENT_PRIVILEGE = '42501';

function explainPrivilegeError(error) {
  if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
  throw new ConfigError(
    `PostgreSQL refused a migration: ${error.message}.\nThe user in DATABASE_URL must own the ` +
      'database, have CREATEROLE, and be the one who created any existing showlane_ roles.',
  );
}

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseReachable(databaseUrl);
  const appliedMigrations = await migrateDatabase(databaseUrl).catch(explainPrivilegeError);
  console.log(`Applied ${appliedMigrations.length} migrations.`);
});
