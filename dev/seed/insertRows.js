import { sql } from 'kysely';

/**
 * Inserts any number of `rows` in one statement. A column that no row has takes its default; one
 * that only some rows have is null in the others.
 */
export async function insertRows(transaction, table, rows) {
  if (rows.length === 0) return;
  const columnNames = new Set(rows.flatMap(Object.keys));
  const columns = sql.join(Array.from(columnNames, (name) => sql.id(name)));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})
  `.execute(transaction);
}
