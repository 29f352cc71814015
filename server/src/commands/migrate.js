import { readDatabaseUrl } from '../config.js';
import { assertDatabaseReachable } from '../database/assertDatabaseReachable.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseReachable(databaseUrl);
  const appliedMigrations = await migrateDatabase(databaseUrl);
  console.log(`Applied ${appliedMigrations.length} migrations.`);
});
