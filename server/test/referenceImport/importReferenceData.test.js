import assert from 'node:assert/strict';
import { beforeEach, describe, it, mock } from 'node:test';
import { sql } from 'kysely';
import { runReferenceImport } from '../../src/modules/referenceImport/referenceImportService.js';
import {
  createDealer,
  createProspect,
  createUser,
  getNationalOrganisation,
  postRecord,
} from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createDirectory } from './createDirectory.js';

const context = await setUpTestContext();
const { database, config } = context;

const HEADERS = {
  models: 'code,name,base_price',
  options: 'code,model_code,kind,name,price,excludes',
  sales_campaigns: 'code,name,discount_pct,starts,ends,model_code',
  fleet_customers: 'code,company,fleet_size',
  organisations: 'code,name,level,parent_code',
};
const PICO = 'PICO,Pico,20000';
const TERRA = 'TERRA,Terra,36900';
const TOW_BAR = 'TOW,PICO,extra,Tow bar,1000';
const CAMPAIGN = 'W,Winter event,5,2000-01-01,2099-12-31';

async function importRows(rowsByTable) {
  const files = Object.entries(rowsByTable).map(([table, rows]) => [
    `${table}.csv`,
    [HEADERS[table], ...rows, ''].join('\n'),
  ]);
  const directory = await createDirectory(Object.fromEntries(files));
  return runReferenceImport(
    { database, logger: { error: mock.fn() } },
    { directory, market: config.market, source: 'command' },
  );
}

const findByCode = (table, code) =>
  database.selectFrom(table).selectAll().where('code', '=', code).executeTakeFirst();

describe('reference import', () => {
  beforeEach(() => sql`TRUNCATE models, organisations, fleet_customers CASCADE`.execute(database));

  it('counts added, changed and deactivated rows', async () => {
    await importRows({ models: [PICO, TERRA, 'LUMO,Lumo,29400'] });

    const run = await importRows({ models: [PICO, 'TERRA,Terra,37900', 'CORSO,Corso,47500'] });

    assert.deepEqual(run.changes, [
      { file: 'models.csv', row_count: 3, added_count: 1, changed_count: 1, deactivated_count: 1 },
    ]);
  });

  it('reactivates a relisted model under its original id', async () => {
    await importRows({ models: [PICO] });
    const original = await findByCode('models', 'PICO');
    await importRows({ models: [TERRA] });

    await importRows({ models: [PICO] });

    assert.deepEqual(await findByCode('models', 'PICO'), original);
  });

  it('leaves the data of an absent file unchanged', async () => {
    await importRows({ fleet_customers: ['K,Kestrel,210'] });

    await importRows({ models: [PICO] });

    assert.equal((await findByCode('fleet_customers', 'K')).active, true);
  });

  it('deactivates every campaign when their file has no rows', async () => {
    await importRows({ sales_campaigns: [CAMPAIGN] });

    await importRows({ sales_campaigns: [] });

    assert.equal((await findByCode('sales_campaigns', 'W')).active, false);
  });

  it('resolves an exclusion of an option on a later row', async () => {
    await importRows({ models: [PICO], options: ['EX,PICO,extra,Exhaust,890,TOW', TOW_BAR] });

    const towBar = await findByCode('options', 'TOW');
    assert.deepEqual((await findByCode('options', 'EX')).excludes, [towBar.id]);
  });

  it('accepts the same option code on two models', async () => {
    const run = await importRows({
      models: [PICO, TERRA],
      options: [TOW_BAR, 'TOW,TERRA,extra,Tow bar,1300'],
    });

    assert.equal(run.changes[1].added_count, 2);
  });

  it('writes no file when another has an error', async () => {
    const run = await importRows({ models: [PICO], options: ['TOW,PICO,extra,Tow bar,POA'] });

    assert.deepEqual(run.errors, [
      { file: 'options.csv', row: 2, column: 'price', code: 'invalid_number', value: 'POA' },
    ]);
    assert.equal(await findByCode('models', 'PICO'), undefined);
  });

  it('rolls back and records a failed run when a write fails', async () => {
    await sql`ALTER TABLE fleet_customers ADD CHECK (code <> 'UNWRITABLE')`.execute(database);

    const run = await importRows({ models: [PICO], fleet_customers: ['UNWRITABLE,Kestrel,1'] });

    assert.equal(run.errors[0].code, 'internal_error');
    assert.equal(await findByCode('models', 'PICO'), undefined);
  });

  it('stores 200 errors and counts them all', async () => {
    const run = await importRows({ models: Array(251).fill(PICO) });

    assert.deepEqual([run.errors.length, run.error_count], [200, 250]);
  });

  it('adds a row once when two imports run concurrently', async () => {
    const runs = await Promise.all([
      importRows({ models: [PICO] }),
      importRows({ models: [PICO] }),
    ]);

    assert.deepEqual(runs.map((run) => run.changes[0].added_count).sort(), [0, 1]);
  });

  it('leaves a saved quote unchanged when its model and prices are replaced', async () => {
    await importRows({ models: [PICO], options: [TOW_BAR], sales_campaigns: [CAMPAIGN] });
    const salesperson = await createUser(context);
    const quote = await postRecord(salesperson, '/quotes', {
      prospect_id: (await createProspect(salesperson)).id,
      model_id: (await findByCode('models', 'PICO')).id,
      option_ids: [(await findByCode('options', 'TOW')).id],
    });

    const run = await importRows({ models: [TERRA], options: ['TOW,PICO,extra,Hitch,1500'] });

    const { body } = await salesperson.api.get(`/quotes/${quote.id}`);
    assert.deepEqual([run.state, body.total, body.lines], ['succeeded', '19950.00', quote.lines]);
  });

  it('adds a dealer that is listed before its region', async () => {
    await getNationalOrganisation(context);

    await importRows({ organisations: ['CORK,Aurel Cork,dealer,SOUTH', 'SOUTH,South,region'] });

    const region = await findByCode('organisations', 'SOUTH');
    assert.equal((await findByCode('organisations', 'CORK')).parent_id, region.id);
  });

  it('changes only the name of an existing dealer', async () => {
    const dealer = await createDealer(context, { code: 'CORK', time_zone: 'Europe/London' });

    await importRows({ organisations: ['SOUTH,South,region', 'CORK,Aurel Lee,dealer,SOUTH'] });

    assert.deepEqual(await findByCode('organisations', 'CORK'), { ...dealer, name: 'Aurel Lee' });
  });

  for (const [expectedCode, rowsByTable] of Object.entries({
    no_files: {},
    unknown_model: { options: [TOW_BAR] },
    unknown_option: { models: [PICO], options: [`${TOW_BAR},ROOF`] },
    excludes_itself: { models: [PICO], options: [`${TOW_BAR},TOW`] },
    ends_before_start: { sales_campaigns: ['W,Winter,5,2027-02-01,2027-01-31'] },
    unknown_parent: { organisations: ['SLIGO,Sligo,dealer,WEST'] },
    wrong_parent_level: { organisations: ['SLIGO,Sligo,dealer,CORK'] },
    level_changed: { organisations: ['CORK,Cork,region'] },
  })) {
    it(`fails with ${expectedCode}`, async () => {
      await createDealer(context, { code: 'CORK' });

      const run = await importRows(rowsByTable);

      assert.deepEqual(
        run.errors.map(({ code }) => code),
        [expectedCode],
      );
    });
  }
});
