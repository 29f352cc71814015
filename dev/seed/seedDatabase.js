import { sql } from 'kysely';
import { createSeedClock } from './createSeedClock.js';
import { buildHistories } from './histories/buildHistories.js';
import { resetRandomSequence } from './random.js';
import { seedActivities } from './seedActivities.js';
import { seedCampaigns } from './seedCampaigns.js';
import { seedDeletionRequests } from './seedDeletionRequests.js';
import { seedFleet } from './seedFleet.js';
import { seedManagement } from './seedManagement.js';
import { seedNews } from './seedNews.js';
import { seedDealerDetails, seedNationalOrganisation } from './seedOrganisations.js';
import { seedProspects } from './seedProspects.js';
import { seedQuotes } from './seedQuotes.js';
import { seedReferenceData } from './seedReferenceData.js';
import { seedSales } from './seedSales.js';
import { seedSavedReports } from './seedSavedReports.js';
import { seedUsedCars } from './seedUsedCars.js';
import { seedUsers } from './seedUsers.js';

/** Fills an empty database with a dealer network and its history up to `now`. */
export async function seedDatabase(database, now = new Date()) {
  resetRandomSequence();
  await database.transaction().execute(async (transaction) => {
    // Each step reads what earlier steps added to the context.
    const context = { transaction, clock: createSeedClock(now) };
    await seedNationalOrganisation(context);
    context.catalogue = await seedReferenceData(context);
    Object.assign(context, await seedDealerDetails(context));
    context.users = await seedUsers(context);
    context.histories = buildHistories(context);

    await seedProspects(context);
    await seedActivities(context);
    context.quotes = await seedQuotes(context);
    context.usedCars = await seedUsedCars(context);
    await seedSales(context);
    await seedFleet(context);
    await seedNews(context);
    await seedCampaigns(context);
    await seedManagement(context);
    await seedSavedReports(context);
    await seedDeletionRequests(context);
  });
  // Without statistics, the first requests are planned as if the tables were empty.
  await sql`ANALYZE`.execute(database);
}
