import { hashPassword } from '@showlane/server/modules/auth/credentialService';
import times from 'lodash/times.js';
import { DEV_ACCOUNTS, DEV_PASSWORD } from '../accounts.js';
import { HISTORY_DAY_COUNT } from './createSeedClock.js';
import { insertRows } from './insertRows.js';
import { generateName, toEmailLocalPart } from './people.js';
import { generateId } from './random.js';

export const listStaff = (users, dealer, role) =>
  users.filter((user) => user.org_id === dealer.id && user.role === role);

function generateMissingStaff(dealer, accountUsers) {
  const countsByRole = { manager: 1, used_sales: 1, sales: dealer.salespersonCount };
  return Object.entries(countsByRole).flatMap(([role, count]) =>
    times(count - listStaff(accountUsers, dealer, role).length, () => {
      const name = generateName();
      const email = `${toEmailLocalPart(name)}@${dealer.code.toLowerCase()}.showlane.test`;
      return { name, email, role, org_id: dealer.id };
    }),
  );
}

/** Inserts the development accounts and the rest of each team, all with the same password. */
export async function seedUsers({ transaction, clock, dealers, orgIdsByCode }) {
  const accountUsers = DEV_ACCOUNTS.map(({ name, email, role, orgCode }) => ({
    name,
    email,
    role,
    org_id: orgIdsByCode[orgCode],
  }));
  const otherUsers = dealers.flatMap((dealer) => generateMissingStaff(dealer, accountUsers));
  const users = [...accountUsers, ...otherUsers].map((user) => ({
    ...user,
    id: generateId(),
    created_at: clock.pickBusinessInstant(-HISTORY_DAY_COUNT - 1),
  }));
  const passwordHash = await hashPassword(DEV_PASSWORD);

  await insertRows(transaction, 'users', users);
  await insertRows(
    transaction,
    'user_passwords',
    users.map(({ id }) => ({ user_id: id, password_hash: passwordHash })),
  );
  return users;
}
