import { hasPermission } from '@showlane/domain/accounts/permissions';
import { sql } from 'kysely';
import { getImportRun } from '../referenceImport/referenceImportQueries.js';

/** `last_import` is the run that finished last, so a queued run never hides a failure. */
export async function getAdministrationToday(transaction, user) {
  if (!hasPermission(user, 'administer')) return {};

  const { rows } = await sql`
    SELECT
      (SELECT count(*) FROM users WHERE active) AS user_count,
      (SELECT count(*) FROM organisations WHERE level = 'dealer') AS dealer_count,
      (SELECT count(*) FROM models WHERE active) AS model_count,
      (
        SELECT id FROM reference_imports WHERE state <> 'queued' ORDER BY finished_at DESC LIMIT 1
      ) AS last_import_id
  `.execute(transaction);

  const { last_import_id: lastImportId, ...counts } = rows[0];
  return {
    ...counts,
    last_import: lastImportId && (await getImportRun(transaction, lastImportId)),
  };
}
