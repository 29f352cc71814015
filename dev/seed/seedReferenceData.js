import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toDateString } from '@showlane/domain/common/dates';
import { formatImportRun } from '@showlane/server/modules/referenceImport/formatImportRun';
import { importReferenceData } from '@showlane/server/modules/referenceImport/referenceImportService';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import keyBy from 'lodash/keyBy.js';

const REFERENCE_DATA_DIRECTORY = path.join(import.meta.dirname, 'reference-data');
const MARKET = { currency: 'EUR', locale: 'en-IE' };

// Each campaign is widened to whole months.
const SALES_CAMPAIGNS = [
  { cells: 'WINTER-PICO,Winter event,5,PICO', startDay: -21, endDay: 21 },
  { cells: 'WINTER-TERRA,Winter event,5,TERRA', startDay: -21, endDay: 21 },
  { cells: 'HYBRID-LUMO,Hybrid switch,4,LUMO', startDay: -150, endDay: -120 },
  { cells: 'TRADE-PORTO,Trade weeks,7.5,PORTO', startDay: -240, endDay: -210 },
  { cells: 'OPEN-DOORS,Open doors,2.5,', startDay: -300, endDay: -300 },
];

function buildSalesCampaignsCsv(clock) {
  const roundDay = (day, roundDate) => toDateString(roundDate(parseISO(clock.getDate(day))));
  const rows = SALES_CAMPAIGNS.map(({ cells, startDay, endDay }) =>
    [cells, roundDay(startDay, startOfMonth), roundDay(endDay, endOfMonth)].join(','),
  );
  return ['code,name,discount_pct,model_code,starts,ends', ...rows].join('\n');
}

async function loadCatalogue(transaction) {
  const listRows = (table, column = 'code') =>
    transaction.selectFrom(table).selectAll().orderBy(column).execute();
  const options = await listRows('options', 'sort_index');
  const models = (await listRows('models')).map((model) => ({
    ...model,
    options: options.filter((option) => option.model_id === model.id),
  }));
  return {
    modelsByCode: keyBy(models, 'code'),
    salesCampaigns: await listRows('sales_campaigns'),
    fleetCustomers: await listRows('fleet_customers'),
  };
}

/**
 * Imports reference-data with campaigns dated around the day of seeding. That directory has no
 * campaign file of its own, so the nightly import leaves these campaigns as they are.
 */
export async function seedReferenceData({ transaction, clock }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'showlane-seed-'));
  try {
    await cp(REFERENCE_DATA_DIRECTORY, directory, { recursive: true });
    await writeFile(path.join(directory, 'sales_campaigns.csv'), buildSalesCampaignsCsv(clock));
    const run = await importReferenceData(transaction, {
      directory,
      market: MARKET,
      source: 'command',
    });
    if (run.state === 'failed') throw new Error(formatImportRun(run));
  } finally {
    await rm(directory, { recursive: true });
  }
  return loadCatalogue(transaction);
}
