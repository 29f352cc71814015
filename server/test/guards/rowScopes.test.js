import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createOption, createSalesCampaign } from '../support/catalogueFactories.js';
import { createUser, insertRow } from '../support/factories.js';
import { createFlag } from '../support/managementFactories.js';
import { createNewsItem } from '../support/newsFactories.js';
import { requestAccountDeletion } from '../support/privacyFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createOwnerRecords, createRecordSet } from './support/recordSets.js';
import { listTables } from './support/tableQueries.js';
import { TABLE_RULES } from './support/tableRules.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const context = await setUpTestContext();
const tables = await listTables(context);

/** Fills every table, for two dealers of one region and one of another. Returns users by title. */
async function createNetwork() {
  const records = await createRecordSet(context);
  const { owner, manager, director, admin, dealer, model } = records;
  const colleagueRecords = await createOwnerRecords(context, records, { role: 'used_sales' });
  const nationalDirector = await createUser(context, { role: 'director' });
  await createRecordSet(context, { regionId: dealer.parent_id });
  await createRecordSet(context);

  await createNewsItem(director);
  await createNewsItem(nationalDirector);
  await createFlag(director, { target_org_id: dealer.id });
  await requestAccountDeletion(owner);
  await createOption(context, model);
  await createSalesCampaign(context, model);
  await insertRow(context, 'fleet_customers', { code: 'F1', company: 'Couriers', fleet_size: 9 });
  await owner.api.post('/auth/forgot-password', { email: owner.email });

  return {
    salesperson: owner,
    'used-car salesperson': colleagueRecords.owner,
    manager,
    'regional director': director,
    'national director': nationalDirector,
    administrator: admin,
  };
}

const usersByTitle = await createNetwork();
const rowsByTable = {};
for (const { name } of tables) {
  rowsByTable[name] = await context.database.selectFrom(name).selectAll().execute();
}

const findRow = (table, id) => rowsByTable[table].find((row) => row.id === id);

const listAncestorIds = (orgId) =>
  orgId ? [orgId, ...listAncestorIds(findRow('organisations', orgId).parent_id)] : [];

const addOrganisationIds = (user) => ({
  ...user,
  ancestorIds: listAncestorIds(user.org_id),
  descendantIds: rowsByTable.organisations
    .map(({ id }) => id)
    .filter((id) => listAncestorIds(id).includes(user.org_id)),
});

async function selectPermittedRows(user, buildQuery) {
  try {
    return await user.runTransaction((transaction) => buildQuery(transaction).execute());
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) return [];
    throw error;
  }
}

/** Asserts that `buildQuery` gives each user exactly the rows of `table` that all `rules` allow. */
async function assertRowScopes(table, buildQuery, rules) {
  const listKeys = (rows) => rows.map((row) => table.key_columns.map((key) => row[key])).sort();

  for (const [title, user] of Object.entries(usersByTitle)) {
    const expectedRows = rowsByTable[table.name].filter((row) =>
      rules.every((rule) => rule?.(row, addOrganisationIds(user), findRow)),
    );
    const rows = await selectPermittedRows(user, buildQuery);
    assert.deepEqual({ [title]: listKeys(rows) }, { [title]: listKeys(expectedRows) });
  }
}

it('has rules for exactly the tables that exist', () => {
  assert.deepEqual(Object.keys(TABLE_RULES).sort(), Object.keys(rowsByTable).sort());
});

it('has test rows in every table', () => {
  assert.deepEqual(
    tables.filter(({ name }) => rowsByTable[name].length === 0),
    [],
  );
});

it('denies an administrator the password hashes', async () => {
  const query = usersByTitle.administrator.runTransaction((transaction) =>
    transaction.selectFrom('user_passwords').select('password_hash').execute(),
  );

  await assert.rejects(query, { code: INSUFFICIENT_PRIVILEGE });
});

for (const table of tables) {
  describe(table.name, () => {
    const { canRead, canUpdate } = TABLE_RULES[table.name];
    const selectKeys = (transaction) =>
      transaction.selectFrom(table.name).select(table.key_columns);

    it('lets each role read only its rows', () => assertRowScopes(table, selectKeys, [canRead]));

    // FOR UPDATE needs the same privilege and passes the same policies as an UPDATE.
    it('lets each role update only its rows', () =>
      assertRowScopes(table, (transaction) => selectKeys(transaction).forUpdate(), [
        canRead,
        canUpdate,
      ]));
  });
}
