import { timeZoneField } from '@showlane/domain/accounts/organisationSchemas';

const GEOGRAPHIC_ZONE = '^(UTC$|(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';

const selectTimeZones = (transaction) =>
  transaction.selectFrom('pg_timezone_names').select('name').where('name', '~', GEOGRAPHIC_ZONE);

/** Lists the IANA zones that both PostgreSQL and JavaScript know. Phones cannot list their own. */
export async function listTimeZones(transaction) {
  const rows = await selectTimeZones(transaction).orderBy('name').execute();
  return rows.map(({ name }) => name).filter((name) => timeZoneField.safeParse(name).success);
}

export const isKnownTimeZone = async (transaction, timeZone) =>
  Boolean(await selectTimeZones(transaction).where('name', '=', timeZone).executeTakeFirst());
