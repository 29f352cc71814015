import { TIME_ZONE } from './createSeedClock.js';
import { DEALER_PROFILES } from './dealerProfiles.js';
import { insertRows } from './insertRows.js';

export const seedNationalOrganisation = ({ transaction }) =>
  insertRows(transaction, 'organisations', [
    {
      code: 'IE',
      name: 'Aurel Ireland',
      level: 'national',
      time_zone: TIME_ZONE,
      postal_address: 'Aurel House, Citywest, Dublin 24',
      phone: '+35315550100',
    },
  ]);

/** Adds contact details to the imported dealers. `dealers` lists those that get records. */
export async function seedDealerDetails({ transaction }) {
  const dealers = [];
  for (const profile of DEALER_PROFILES) {
    const dealer = await transaction
      .updateTable('organisations')
      .set({ postal_address: `${profile.street}, ${profile.town}`, phone: profile.phone })
      .where('code', '=', profile.code)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (profile.skill) dealers.push({ ...profile, ...dealer });
  }
  const organisations = await transaction.selectFrom('organisations').selectAll().execute();
  return {
    dealers,
    orgIdsByCode: Object.fromEntries(organisations.map(({ code, id }) => [code, id])),
  };
}
