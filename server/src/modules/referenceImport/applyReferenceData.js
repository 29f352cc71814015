import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import { applyOrganisations } from './applyOrganisations.js';
import {
  deactivateRows,
  getIdsByCode,
  listOptionCodes,
  upsertRows,
} from './referenceDataQueries.js';
import { buildOptionKey, getFileName } from './referenceFiles.js';

// Rows are built a batch at a time, which bounds the memory that a large file needs.
const BATCH_SIZE = 250;

/**
 * Makes `recordsByKey` the active rows of `table`. `toColumns(values, idsByKey)` converts a
 * record's values to table columns.
 */
async function replaceRecords(
  transaction,
  { table, recordsByKey, storedIdsByKey, toColumns = (values) => values },
) {
  const idsByKey = new Map(storedIdsByKey);
  for (const key of recordsByKey.keys()) {
    if (!idsByKey.has(key)) idsByKey.set(key, randomUUID());
  }

  let writtenCount = 0;
  for (const keys of chunk([...recordsByKey.keys()], BATCH_SIZE)) {
    const rows = keys.map((key) => {
      const { row, ...values } = recordsByKey.get(key);
      return { id: idsByKey.get(key), active: true, ...toColumns(values, idsByKey) };
    });
    writtenCount += await upsertRows(transaction, table, rows);
  }
  const unlistedIds = [...idsByKey.keys()]
    .filter((key) => !recordsByKey.has(key))
    .map((key) => idsByKey.get(key));

  const addedCount = idsByKey.size - storedIdsByKey.size;
  return {
    added_count: addedCount,
    changed_count: writtenCount - addedCount,
    deactivated_count: await deactivateRows(transaction, table, unlistedIds),
  };
}

const replaceRecordsByCode = async (transaction, options) =>
  replaceRecords(transaction, {
    ...options,
    storedIdsByKey: await getIdsByCode(transaction, options.table),
  });

async function applyOptions(transaction, recordsByKey) {
  const modelIdsByCode = await getIdsByCode(transaction, 'models');
  const storedOptions = await listOptionCodes(transaction);
  const optionCountsByModelCode = new Map();

  function toColumns({ model_code: modelCode, excludes, ...values }, idsByKey) {
    const sortIndex = optionCountsByModelCode.get(modelCode) ?? 0;
    optionCountsByModelCode.set(modelCode, sortIndex + 1);
    return {
      model_id: modelIdsByCode.get(modelCode),
      excludes: (excludes ?? []).map((code) => idsByKey.get(buildOptionKey(modelCode, code))),
      sort_index: sortIndex,
      ...values,
    };
  }

  const storedIdsByKey = new Map(
    storedOptions.map((option) => [buildOptionKey(option.model_code, option.code), option.id]),
  );
  return replaceRecords(transaction, { table: 'options', recordsByKey, storedIdsByKey, toColumns });
}

async function applySalesCampaigns(transaction, recordsByKey) {
  const modelIdsByCode = await getIdsByCode(transaction, 'models');
  const toColumns = ({ model_code: modelCode, ...values }) => ({
    model_id: modelCode && modelIdsByCode.get(modelCode),
    ...values,
  });
  return replaceRecordsByCode(transaction, { table: 'sales_campaigns', recordsByKey, toColumns });
}

function applyTable(transaction, table, recordsByKey) {
  if (table === 'options') return applyOptions(transaction, recordsByKey);
  if (table === 'sales_campaigns') return applySalesCampaigns(transaction, recordsByKey);
  if (table === 'organisations') return applyOrganisations(transaction, recordsByKey);
  return replaceRecordsByCode(transaction, { table, recordsByKey });
}

/** Writes validated records, with models first in `recordsByTable`. Returns each file's counts. */
export async function applyReferenceData(transaction, recordsByTable) {
  const changes = [];
  for (const [table, recordsByKey] of Object.entries(recordsByTable)) {
    const counts = await applyTable(transaction, table, recordsByKey);
    changes.push({ file: getFileName(table), row_count: recordsByKey.size, ...counts });
  }
  return changes;
}
