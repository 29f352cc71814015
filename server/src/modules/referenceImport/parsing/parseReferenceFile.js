import { UnreadableInputError } from '../importErrors.js';
import { parseCsvTable } from './parseCsvTable.js';

/**
 * Parses `text` as one of REFERENCE_FILES. Returns a Map from each record's key to the record,
 * which has its `row` number and a value for every column. Calls `onError` for each invalid cell.
 */
export function parseReferenceFile(text, definition, { market, onError }) {
  const { required, optional, mayBeEmpty, getKey = (record) => record.code } = definition;
  const parserBuilders = { ...required, ...optional };
  const { rows, delimiter } = parseCsvTable(text, {
    columns: Object.keys(parserBuilders),
    requiredColumns: Object.keys(required),
  });
  if (rows.length === 0 && !mayBeEmpty) throw new UnreadableInputError('no_rows');

  const columnParsers = Object.entries(parserBuilders).map(([column, buildParser]) => ({
    column,
    parseCell: buildParser({ rows, column, delimiter, market }),
    emptyResult: column in required ? { errorCode: 'required' } : { value: null },
  }));

  const recordsByKey = new Map();
  for (const record of rows) {
    const { row } = record;
    // Each value replaces its text in place, so that a large file is not held twice.
    for (const { column, parseCell, emptyResult } of columnParsers) {
      const cellText = record[column];
      const { value, errorCode } = cellText ? parseCell(cellText) : emptyResult;
      if (errorCode) onError({ row, column, code: errorCode, value: cellText });
      record[column] = value;
    }

    const key = getKey(record);
    if (record.code && recordsByKey.has(key)) {
      onError({ row, column: 'code', code: 'duplicate_code', value: record.code });
    }
    recordsByKey.set(key, record);
  }
  return recordsByKey;
}
