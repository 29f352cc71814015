import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ForbiddenError } from '../../http/errors.js';
import {
  deleteNewsItem,
  getNewsItem,
  insertNewsItem,
  insertNewsRead,
  listAudiences,
  updateNewsItem,
} from './newsQueries.js';

async function assertWritableAudience(transaction, user, orgId) {
  const audiences = await listAudiences(transaction, user.org_id);
  if (!audiences.some(({ id }) => id === orgId)) {
    throw new ForbiddenError(`org_id ${orgId} is not within organisation ${user.org_id}`);
  }
}

async function assertWritableNewsItem(transaction, user, id) {
  const newsItem = await getNewsItem(transaction, id);
  await assertWritableAudience(transaction, user, newsItem.org_id);
}

export async function publishNewsItem(transaction, user, input) {
  const values = { org_id: user.org_id, ...input, created_by: user.id };
  await assertWritableAudience(transaction, user, values.org_id);

  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'news_items', id: input.id, user },
    () => insertNewsItem(transaction, values),
  );
  await insertNewsRead(transaction, { userId: user.id, newsId: id });
  return { record: await getNewsItem(transaction, id), isCreated };
}

export async function editNewsItem(transaction, user, id, changes) {
  await assertWritableNewsItem(transaction, user, id);
  if (changes.org_id) await assertWritableAudience(transaction, user, changes.org_id);

  if (!isEmpty(changes)) {
    await updateNewsItem(transaction, id, { ...changes, edited_at: new Date() });
  }
  return getNewsItem(transaction, id);
}

export async function withdrawNewsItem(transaction, user, id) {
  await assertWritableNewsItem(transaction, user, id);
  await deleteNewsItem(transaction, id);
}

export async function markNewsItemRead(transaction, user, id) {
  const newsItem = await getNewsItem(transaction, id);
  await insertNewsRead(transaction, { userId: user.id, newsId: id });
  return { ...newsItem, is_read: true };
}
