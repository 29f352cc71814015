import { ConfigError } from '../../config.js';
import { findNationalOrganisation, insertOrganisation } from './organisationQueries.js';
import { isKnownTimeZone } from './timeZoneQueries.js';
import { findUserByEmail, insertUser } from './userQueries.js';

async function createNationalOrganisation(transaction, { organisationName, timeZone }) {
  if (!organisationName || !timeZone) {
    throw new ConfigError('The first administrator needs --organisation and --time-zone.');
  }
  if (!(await isKnownTimeZone(transaction, timeZone))) {
    throw new ConfigError(`PostgreSQL does not know --time-zone ${timeZone}.`);
  }
  return insertOrganisation(transaction, {
    name: organisationName,
    level: 'national',
    time_zone: timeZone,
  });
}

/**
 * Returns the id of the active administrator with `options.email`, creating that user and the
 * national organisation if they are missing. Never changes an existing user.
 */
export async function bootstrapAdministrator(transaction, options) {
  const { email, name } = options;
  const storedUser = await findUserByEmail(transaction, email);
  if (storedUser?.role === 'admin' && storedUser.active) return storedUser.id;
  if (storedUser) {
    throw new ConfigError(`--email ${email} belongs to a user who is not an active administrator.`);
  }

  const national = await findNationalOrganisation(transaction);
  const orgId = national?.id ?? (await createNationalOrganisation(transaction, options));
  return insertUser(transaction, { org_id: orgId, role: 'admin', name, email });
}
