import { sql } from 'kysely';

const joinColumns = (columns, ...qualifier) =>
  sql.join(columns.map((column) => sql.id(...qualifier, column)));

/** Inserts `rows`, or updates those whose id is stored. Returns how many it added or changed. */
export async function upsertRows(transaction, table, rows) {
  if (rows.length === 0) return 0;
  const columns = Object.keys(rows[0]);
  const newValues = joinColumns(columns, 'excluded');
  const { numAffectedRows } = await sql`
    INSERT INTO ${sql.table(table)} (${joinColumns(columns)})
    SELECT ${joinColumns(columns)}
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})
    ON CONFLICT (id) DO UPDATE SET (${joinColumns(columns)}) = (${newValues})
    WHERE (${joinColumns(columns, table)}) IS DISTINCT FROM (${newValues})
  `.execute(transaction);
  return Number(numAffectedRows);
}

/** Deactivates the rows with `ids`, and returns how many of them were active. */
export async function deactivateRows(transaction, table, ids) {
  const { numUpdatedRows } = await transaction
    .updateTable(table)
    .set({ active: false })
    .where('active', '=', true)
    .where('id', '=', sql`ANY (${ids})`)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function getIdsByCode(transaction, table) {
  const rows = await transaction.selectFrom(table).select(['code', 'id']).execute();
  return new Map(rows.map(({ code, id }) => [code, id]));
}

export const listOptionCodes = (transaction) =>
  transaction
    .selectFrom('options')
    .innerJoin('models', 'models.id', 'options.model_id')
    .select(['options.id', 'options.code', 'models.code as model_code'])
    .execute();
