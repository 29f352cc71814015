import { sql } from 'kysely';
import { FieldError } from '../http/errors.js';

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decodeCursor(cursor, cursorSchema) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new FieldError({ cursor: 'invalid' });
  }
}

/**
 * Orders `query` by a keyset and returns one page of it as `{ items, next_cursor }`.
 *
 * @param keyset.columns Qualified columns, unique together, each selected under its own name.
 * @param keyset.direction "asc" or "desc", for all the columns.
 * @param keyset.cursorSchema A zod tuple that validates those columns' values in a cursor.
 */
export async function fetchPage(query, { columns, direction, cursorSchema }, { cursor, limit }) {
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);

  if (cursor) {
    pageQuery = pageQuery.where(
      sql`(${sql.join(columns.map((column) => sql.ref(column)))})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(decodeCursor(cursor, cursorSchema))})`,
    );
  }

  const rows = await pageQuery.execute();
  if (rows.length <= limit) return { items: rows, next_cursor: null };

  const items = rows.slice(0, limit);
  const lastValues = columns.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return { items, next_cursor: encodeCursor(lastValues) };
}
