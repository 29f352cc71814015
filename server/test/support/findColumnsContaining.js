import { sql } from 'kysely';

async function listTextColumns(database) {
  const { rows } = await sql`
    SELECT table_schema, table_name, column_name
    FROM information_schema.columns
    JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_type = 'BASE TABLE'
      AND table_schema NOT IN ('pg_catalog', 'information_schema')
      AND data_type IN ('text', 'character', 'character varying', 'json', 'jsonb', 'ARRAY')
    ORDER BY table_name, column_name`.execute(database);
  return rows;
}

/** Searches every text, JSON and array column of every schema, and lists those holding any term. */
export async function findColumnsContaining({ database }, terms) {
  const patterns = terms.map((term) => `%${term}%`);
  const matchingColumns = [];
  for (const column of await listTextColumns(database)) {
    const { rows } = await sql`
      SELECT FROM ${sql.id(column.table_schema, column.table_name)}
      WHERE ${sql.id(column.column_name)}::text ILIKE ANY (${patterns})`.execute(database);
    if (rows.length > 0) matchingColumns.push(`${column.table_name}.${column.column_name}`);
  }
  return matchingColumns;
}
