import { hashPassword } from '@showlane/server/modules/auth/credentialService';
import { DEV_ACCOUNTS, DEV_PASSWORD } from '../accounts.js';

const ORGANISATIONS = [
  { code: 'IE', name: 'Aurel Ireland', level: 'national' },
  { code: 'EAST', name: 'East', level: 'region', parentCode: 'IE' },
  { code: 'WEST', name: 'West', level: 'region', parentCode: 'IE' },
  { code: 'NORTHGATE', name: 'Aurel Northgate', level: 'dealer', parentCode: 'EAST' },
  { code: 'SLIGO', name: 'Aurel Sligo', level: 'dealer', parentCode: 'WEST' },
];

export async function seedDatabase(database) {
  const insertRow = (table, values) =>
    database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
  const passwordHash = await hashPassword(DEV_PASSWORD);
  const orgIdByCode = {};

  for (const { parentCode, ...values } of ORGANISATIONS) {
    const { id } = await insertRow('organisations', {
      ...values,
      parent_id: orgIdByCode[parentCode],
      time_zone: 'Europe/Dublin',
    });
    orgIdByCode[values.code] = id;
  }
  for (const { email, role, name, orgCode } of DEV_ACCOUNTS) {
    const { id } = await insertRow('users', { email, role, name, org_id: orgIdByCode[orgCode] });
    await insertRow('user_passwords', { user_id: id, password_hash: passwordHash });
  }
}
