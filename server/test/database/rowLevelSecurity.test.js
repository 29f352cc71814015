import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { createColleague, createDealer, createProspect, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

/** Creates one prospect at each distance from a salesperson, named after that distance. */
async function createNetwork() {
  const dealer = await createDealer(context);
  const siblingDealer = await createDealer(context, { parent_id: dealer.parent_id });
  const salesperson = await createUser(context, { org_id: dealer.id });
  const prospects = [
    await createProspect(salesperson, { name: 'own' }),
    await createProspect(await createUser(context, { org_id: dealer.id }), { name: 'dealer' }),
    await createProspect(await createUser(context, { org_id: siblingDealer.id }), {
      name: 'region',
    }),
    await createProspect(await createUser(context), { name: 'national' }),
  ];

  async function listVisibleNames(user) {
    const rows = await user.runTransaction((transaction) =>
      transaction.selectFrom('prospects').select('id').execute(),
    );
    const visibleIds = rows.map(({ id }) => id);
    return prospects.filter(({ id }) => visibleIds.includes(id)).map(({ name }) => name);
  }

  return { dealer, salesperson, listVisibleNames };
}

async function listCatalogNames(query) {
  const { rows } = await query.execute(context.database);
  return rows.map(({ name }) => name);
}

describe('prospect policies', () => {
  it('show a salesperson only their own rows', async () => {
    const { salesperson, listVisibleNames } = await createNetwork();

    assert.deepEqual(await listVisibleNames(salesperson), ['own']);
  });

  it("show a manager their dealer's rows", async () => {
    const { dealer, listVisibleNames } = await createNetwork();
    const manager = await createUser(context, { role: 'manager', org_id: dealer.id });

    assert.deepEqual(await listVisibleNames(manager), ['own', 'dealer']);
  });

  it("show a regional director their region's rows", async () => {
    const { dealer, listVisibleNames } = await createNetwork();
    const director = await createUser(context, { role: 'director', org_id: dealer.parent_id });

    assert.deepEqual(await listVisibleNames(director), ['own', 'dealer', 'region']);
  });

  it('show a national director every row', async () => {
    const { listVisibleNames } = await createNetwork();
    const director = await createUser(context, { role: 'director' });

    assert.deepEqual(await listVisibleNames(director), ['own', 'dealer', 'region', 'national']);
  });

  it('deny an administrator', async () => {
    const { listVisibleNames } = await createNetwork();
    const admin = await createUser(context, { role: 'admin' });

    await assert.rejects(listVisibleNames(admin), /permission denied/);
  });

  it('deny an update by a director', async () => {
    const director = await createUser(context, { role: 'director' });

    const update = director.runTransaction((transaction) =>
      transaction.updateTable('prospects').set({ name: 'Edited' }).execute(),
    );

    await assert.rejects(update, /permission denied/);
  });

  it("deny attaching an activity to a colleague's prospect", async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(await createColleague(context, salesperson));
    const activity = {
      prospect_id: prospect.id,
      dealer_id: salesperson.org_id,
      owner_id: salesperson.id,
      user_id: salesperson.id,
      created_by: salesperson.id,
      type: 'call',
      due_at: new Date(),
    };

    const insert = salesperson.runTransaction((transaction) =>
      transaction.insertInto('activities').values(activity).execute(),
    );

    await assert.rejects(insert, /foreign key/);
  });
});

describe('the schema', () => {
  it('has row-level security on every table', async () => {
    const unprotectedTables = await listCatalogNames(sql`
      SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity`);

    assert.deepEqual(unprotectedTables, []);
  });

  it('runs every view with the rights of its caller', async () => {
    const ownerRightsViews = await listCatalogNames(sql`
      SELECT relname AS name FROM pg_class
      WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
        AND NOT 'security_invoker=true' = ANY (coalesce(reloptions, '{}'))`);

    assert.deepEqual(ownerRightsViews, []);
  });

  it('fixes search_path and revokes PUBLIC on every SECURITY DEFINER function', async () => {
    const exposedFunctions = await listCatalogNames(sql`
      SELECT proname AS name FROM pg_proc
      WHERE pronamespace = 'public'::regnamespace AND prosecdef
        AND (has_function_privilege('public', oid, 'EXECUTE')
          OR NOT 'search_path=public, pg_temp' = ANY (coalesce(proconfig, '{}')))`);

    assert.deepEqual(exposedFunctions, []);
  });
});
