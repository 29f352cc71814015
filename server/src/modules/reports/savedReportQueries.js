import { idField, instantField } from '@showlane/domain/validation/fields';
import { z } from 'zod';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const NEWEST_FIRST = {
  columns: ['saved_reports.created_at', 'saved_reports.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

const selectSavedReports = (transaction) => transaction.selectFrom('saved_reports').selectAll();

export const listSavedReports = (transaction, page) =>
  fetchPage(selectSavedReports(transaction), NEWEST_FIRST, page);

export const getSavedReport = (transaction, id) =>
  selectSavedReports(transaction)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('saved report', id));

async function insertSavedReport(transaction, user, values) {
  const { id } = await transaction
    .insertInto('saved_reports')
    .values({ ...values, user_id: user.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function createSavedReport(transaction, user, values) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'saved_reports', id: values.id, user },
    () => insertSavedReport(transaction, user, values),
  );
  return { record: await getSavedReport(transaction, id), isCreated };
}

export const deleteSavedReport = (transaction, id) =>
  transaction
    .deleteFrom('saved_reports')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('saved report', id));
