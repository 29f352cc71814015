import { Readable } from 'node:stream';
import kebabCase from 'lodash/kebabCase.js';
import Papa from 'papaparse';

// Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// papaparse's default pattern does not match a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const formatLine = (cells) => Papa.unparse([cells], { escapeFormulae: FORMULA_PREFIX }) + LINE_END;

async function* generateLines(headings, rows) {
  yield BYTE_ORDER_MARK + formatLine(headings);
  for await (const row of rows) yield formatLine(row);
}

const buildFileName = (title) => `${kebabCase(title).replace(/[^a-z0-9-]/g, '') || 'export'}.csv`;

/**
 * Streams a CSV download whose file name derives from `title`. `rows` is a sync or async iterable
 * of cell arrays. Await the result inside a transaction to keep its cursor open until the end.
 */
export const sendCsv = (reply, { title, headings, rows }) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${buildFileName(title)}"`)
    .send(Readable.from(generateLines(headings, rows), { objectMode: false }));
