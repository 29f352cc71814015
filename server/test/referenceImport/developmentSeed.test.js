import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seedDatabase } from '../../../dev/seed/seedDatabase.js';
import { runReferenceImport } from '../../src/modules/referenceImport/referenceImportService.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const { database, config, server } = await setUpTestContext();
await seedDatabase(database, new Date('2028-06-30T23:10:00Z'));

describe('development seed', () => {
  it('prices the featured quote with the imported campaign', async () => {
    const quote = await database
      .selectFrom('quotes')
      .innerJoin('prospects', 'prospects.id', 'quotes.prospect_id')
      .select(['total', 'campaign_name'])
      .where('prospects.name', '=', 'Priya Raman')
      .executeTakeFirstOrThrow();

    assert.deepEqual(quote, { total: '41657.50', campaign_name: 'Winter event' });
  });

  it('is unchanged by the nightly import', async () => {
    const { referenceDataDirectory: directory, market } = config;

    const run = await runReferenceImport(
      { database, logger: server.log },
      { directory, market, source: 'nightly' },
    );

    const writeCounts = run.changes.map(
      (change) => change.added_count + change.changed_count + change.deactivated_count,
    );
    assert.deepEqual(writeCounts, [0, 0, 0, 0]);
  });
});
