import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { UnreadableInputError } from '../importErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 20;

const normaliseHeading = (heading) => heading.toLowerCase().replace(/[\s_-]/g, '');

const isHeadingFor = (heading, column) => normaliseHeading(heading) === normaliseHeading(column);

// A title row defeats delimiter detection, so the header is the row that names the most columns.
function findHeader(text, columns) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW, fastMode: false }).data.map(
      (headings, index) => ({
        delimiter,
        headings,
        row: index + 1,
        columns: columns.filter((column) =>
          headings.some((heading) => isHeadingFor(heading, column)),
        ),
      }),
    ),
  );
  const header = maxBy(candidates, (candidate) => candidate.columns.length);
  if (!header?.columns.length) throw new UnreadableInputError('missing_header');
  return header;
}

function getColumnIndex({ headings, row }, column) {
  const index = headings.findIndex((heading) => isHeadingFor(heading, column));
  if (index !== headings.findLastIndex((heading) => isHeadingFor(heading, column))) {
    throw new UnreadableInputError('duplicate_column', { row, column });
  }
  return index;
}

/**
 * Returns `{ delimiter, rows }`. Each row has its spreadsheet number as `row`, and the trimmed text
 * of each of `columns`, which is empty where the file lacks that column.
 */
export function parseCsvTable(fileText, { columns, requiredColumns }) {
  const text = fileText.replace(/\r+\n?/g, '\n').normalize();
  const header = findHeader(text, columns);
  const missingColumn = requiredColumns.find((column) => !header.columns.includes(column));
  if (missingColumn) {
    throw new UnreadableInputError('missing_column', { row: header.row, column: missingColumn });
  }

  const { delimiter, headings } = header;
  const columnIndexes = columns.map((column) => [column, getColumnIndex(header, column)]);
  const rows = [];
  let row = 0;

  function addRow({ data: cells, errors, meta }) {
    row += 1;
    if (row <= header.row || cells.every((cell) => !cell.trim())) return;
    if (errors.length > 0) throw new UnreadableInputError('invalid_quotes', { row });

    // Either fault can turn 36,900 into 36. Other short rows only omit empty trailing cells.
    const isUnterminated = meta.cursor >= text.length && !text.endsWith('\n');
    if (cells.length > headings.length || (isUnterminated && cells.length < headings.length)) {
      throw new UnreadableInputError('wrong_cell_count', { row, value: cells.join(delimiter) });
    }

    const values = { row };
    for (const [column, index] of columnIndexes) values[column] = cells[index]?.trim() ?? '';
    rows.push(values);
  }

  Papa.parse(text, { delimiter, step: addRow });
  return { delimiter, rows };
}
