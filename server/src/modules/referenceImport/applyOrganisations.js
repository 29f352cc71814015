import { randomUUID } from 'node:crypto';
import { upsertRows } from './referenceDataQueries.js';

/**
 * Adds and renames regions and dealers. A new one takes its parent's time zone. A national row
 * only gives regions a parent_code to refer to.
 */
export async function applyOrganisations(transaction, recordsByCode) {
  const storedRows = await transaction.selectFrom('organisations').selectAll().execute();
  const national = storedRows.find(({ level }) => level === 'national');
  const rowsByCode = new Map(storedRows.map((row) => [row.code, row]));
  const listRecords = (level) =>
    [...recordsByCode.values()].filter((record) => record.level === level);
  const records = [...listRecords('region'), ...listRecords('dealer')];
  const addedCount = records.filter(({ code }) => !rowsByCode.has(code)).length;

  for (const { code, name, level, parent_code: parentCode } of records) {
    const parent = level === 'region' ? national : rowsByCode.get(parentCode);
    const {
      id = randomUUID(),
      parent_id = parent.id,
      time_zone = parent.time_zone,
    } = rowsByCode.get(code) ?? {};
    rowsByCode.set(code, { id, code, name, level, parent_id, time_zone });
  }

  const rows = records.map(({ code }) => rowsByCode.get(code));
  const writtenCount = await upsertRows(transaction, 'organisations', rows);
  return {
    added_count: addedCount,
    changed_count: writtenCount - addedCount,
    deactivated_count: 0,
  };
}
