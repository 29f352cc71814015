import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const BODY_START_LENGTH = 500;

const NEWS_KEYSET = {
  columns: ['news_items.published_at', 'news_items.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

// A director also sees the items of the organisations under theirs, but is not their audience.
const IS_ADDRESSED_TO_USER = sql`
  news_items.org_id = ANY (ARRAY(SELECT id FROM list_organisation_ancestors(get_current_org_id())))`;

// Row-level security limits news_reads to the user's own rows.
const IS_UNREAD = sql`(${IS_ADDRESSED_TO_USER}
  AND NOT EXISTS (SELECT FROM news_reads WHERE news_reads.news_id = news_items.id))`;

const IS_WITHIN_USER_ORGANISATION = sql`
  get_current_org_id() IN (SELECT id FROM list_organisation_ancestors(news_items.org_id))`;

const selectNewsItems = (transaction) =>
  transaction
    .selectFrom('news_items')
    .innerJoin('organisations', 'organisations.id', 'news_items.org_id')
    .select([
      'news_items.id',
      'org_id',
      'organisations.name as org_name',
      'kind',
      'title',
      'published_at',
      sql`left(body, ${BODY_START_LENGTH})`.as('body_start'),
      sql`NOT ${IS_UNREAD}`.as('is_read'),
    ]);

export const selectUnreadCount = (transaction) =>
  transaction
    .selectFrom('news_items')
    .select(({ fn }) => fn.countAll().as('unread_count'))
    .where(IS_UNREAD);

/** Returns a page of items, newest first, with the `unread_count` of all kinds. */
export async function listNewsItems(transaction, { kind, ...pageQuery }) {
  const query = selectNewsItems(transaction);
  const page = await fetchPage(
    kind ? query.where('kind', '=', kind) : query,
    NEWS_KEYSET,
    pageQuery,
  );
  return { ...page, ...(await selectUnreadCount(transaction).executeTakeFirstOrThrow()) };
}

// One index lookup for each organisation that addresses the user, whatever other dealers publish.
const LATEST_IDS = sql`ARRAY(
  SELECT (SELECT id FROM news_items WHERE org_id = ancestor.id ORDER BY published_at DESC LIMIT 1)
  FROM list_organisation_ancestors(get_current_org_id()) AS ancestor
)`;

export const selectLatestNewsItem = (transaction) =>
  selectNewsItems(transaction)
    .where('news_items.id', '=', sql`ANY (${LATEST_IDS})`)
    .orderBy('published_at', 'desc')
    .limit(1);

export const getNewsItem = (transaction, id) =>
  selectNewsItems(transaction)
    .select(['body', 'material_url', 'edited_at'])
    .select(IS_WITHIN_USER_ORGANISATION.as('is_within_organisation'))
    .where('news_items.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('news item', id));

/** Lists the organisations that a user of `orgId` can write for, widest first. */
export async function listAudiences(transaction, orgId) {
  const { rows } = await sql`
    SELECT id, name, level
    FROM list_organisation_descendants(${orgId})
    JOIN organisations USING (id)
    ORDER BY array_position(ARRAY['national', 'region', 'dealer'], level), name
  `.execute(transaction);
  return rows;
}

export async function insertNewsItem(transaction, values) {
  const [{ id }] = await transaction
    .insertInto('news_items')
    .values(values)
    .returning('id')
    .execute();
  return id;
}

export const updateNewsItem = (transaction, id, values) =>
  transaction.updateTable('news_items').set(values).where('id', '=', id).execute();

export const deleteNewsItem = (transaction, id) =>
  transaction.deleteFrom('news_items').where('id', '=', id).execute();

export const insertNewsRead = (transaction, { userId, newsId }) =>
  transaction
    .insertInto('news_reads')
    .values({ user_id: userId, news_id: newsId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
