import { createDatabase } from '@showlane/server/database/createDatabase';
import { migrateDatabase } from '@showlane/server/database/migrateDatabase';
import { seedDatabase } from '../seed/seedDatabase.js';
import { createDatabaseIfMissing } from './databaseAdministration.js';

/** Creates the database if it is missing, migrates it, and seeds it if it has no users. */
export async function prepareDatabase(config) {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const database = createDatabase(config);
  try {
    const anyUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (!anyUser) await seedDatabase(database);
  } finally {
    await database.destroy();
  }
}
