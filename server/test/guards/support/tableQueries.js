import { sql } from 'kysely';

/** Lists the application's tables as `{ name, key_columns }`. */
export async function listTables({ database }) {
  const { rows } = await sql`
    SELECT relname AS name, ARRAY(
      SELECT attname::text
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
      WHERE conrelid = pg_class.oid AND contype = 'p'
    ) AS key_columns
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
    ORDER BY name`.execute(database);
  return rows;
}

/** Returns, as text, every row of every table that contains one of `ids` in any column. */
export async function listRowsContaining(context, ids) {
  const rowTexts = [];
  for (const { name } of await listTables(context)) {
    const { rows } = await sql`
      SELECT stored::text AS row_text FROM ${sql.table(name)} AS stored`.execute(context.database);
    rowTexts.push(...rows.map((row) => `${name} ${row.row_text}`));
  }
  return rowTexts.filter((text) => ids.some((id) => text.includes(id))).sort();
}
