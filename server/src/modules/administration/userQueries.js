import { splitSearchTerms } from '@showlane/domain/common/searchText';
import { sql } from 'kysely';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';
import { buildNameKeyset } from './buildNameKeyset.js';

const USER_STATUS = sql`CASE
  WHEN NOT users.active THEN 'inactive'
  WHEN user_passwords.user_id IS NULL THEN 'invited'
  ELSE 'active'
END`;

// Folded as splitSearchTerms folds the query. Users are few enough to search without an index.
const SEARCH_TEXT = sql`
  lower(replace(unaccent(concat_ws(' ', users.name, users.email, organisations.name)), '''', ''))`;

const selectFromUsers = (transaction) =>
  transaction
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .leftJoin('user_passwords', 'user_passwords.user_id', 'users.id')
    .where('users.erased_at', 'is', null);

const selectUsers = (transaction) =>
  selectFromUsers(transaction).select([
    'users.id',
    'users.org_id',
    'users.role',
    'users.name',
    'users.email',
    'users.active',
    'users.created_at',
    'organisations.name as org_name',
    'organisations.level as org_level',
    USER_STATUS.as('status'),
  ]);

function applyFilters(query, { search_text: searchText = '', org_id: orgId, status }) {
  let filtered = query;
  if (orgId) filtered = filtered.where('users.org_id', '=', orgId);
  if (status) filtered = filtered.where(USER_STATUS, '=', status);
  for (const term of splitSearchTerms(searchText)) {
    filtered = filtered.where(SEARCH_TEXT, 'like', buildContainsPattern(term));
  }
  return filtered;
}

async function countUsersByStatus(transaction, filters) {
  const rows = await applyFilters(selectFromUsers(transaction), filters)
    .select(({ fn }) => [USER_STATUS.as('status'), fn.countAll().as('user_count')])
    .groupBy('status')
    .execute();
  const counts = Object.fromEntries(rows.map((row) => [row.status, row.user_count]));
  return { active: 0, invited: 0, inactive: 0, ...counts };
}

/** Returns a page of users by name. The first page also has `status_counts`. */
export async function listUsers(transaction, { cursor, limit, status, ...filters }) {
  const query = applyFilters(selectUsers(transaction), { ...filters, status });
  const page = await fetchPage(query, buildNameKeyset('users'), { cursor, limit });
  if (cursor) return page;
  return { ...page, status_counts: await countUsersByStatus(transaction, filters) };
}

export const listActiveUsers = (transaction, orgId) =>
  selectUsers(transaction)
    .where('users.org_id', '=', orgId)
    .where('users.active', '=', true)
    .orderBy('users.name')
    .execute();

export const getUser = (transaction, id) =>
  selectUsers(transaction)
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('user', id));

export const findUserByEmail = (transaction, email) =>
  selectUsers(transaction).where('users.email', '=', email).executeTakeFirst();

export async function insertUser(transaction, values) {
  const user = await transaction
    .insertInto('users')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function updateUser(transaction, id, values) {
  await transaction.updateTable('users').set(values).where('id', '=', id).execute();
}
