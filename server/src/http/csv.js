import { Readable } from 'node:stream';
import kebabCase from 'lodash/kebabCase.js';
import Papa from 'papaparse';

// Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// papaparse's default pattern does not match a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

// Compression costs a thread-pool round trip per chunk, which is too slow for single lines.
const MIN_CHUNK_LENGTH = 64 * 1024;

const formatLine = (cells) => Papa.unparse([cells], { escapeFormulae: FORMULA_PREFIX }) + LINE_END;

async function* generateChunks(headings, rows) {
  let chunk = BYTE_ORDER_MARK + formatLine(headings);
  for await (const row of rows) {
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
    chunk += formatLine(row);
  }
  yield chunk;
}

const buildFileName = (title) => `${kebabCase(title).replace(/[^a-z0-9-]/g, '') || 'export'}.csv`;

/**
 * Streams a CSV download whose file name derives from `title`. `rows` is a sync or async iterable
 * of cell arrays.
 */
export const sendCsv = (reply, { title, headings, rows }) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${buildFileName(title)}"`)
    .send(Readable.from(generateChunks(headings, rows), { objectMode: false }));
