import { hasPermission } from '@showlane/domain/accounts/permissions';
import { splitSearchTerms } from '@showlane/domain/common/searchText';
import { expandStatusFilter } from '@showlane/domain/prospects/prospectStatus';
import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';
import { selectPossibleDuplicates } from '../duplicates/selectPossibleDuplicates.js';
import { findSearchCandidateIds } from './findSearchCandidateIds.js';
import { selectProspects } from './prospectQueries.js';

const NEWEST_FIRST_KEYSET = {
  columns: ['prospects.created_at', 'prospects.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

// An erased prospect keeps its status for the figures, but an open one can no longer be worked.
const isListed = ({ eb }) =>
  eb('prospects.erased_at', 'is', null).or('prospects.closed_at', 'is not', null);

function applyFilters(query, { search_text: searchText = '', status, source, owner_id: ownerId }) {
  let filtered = query.where('prospects.duplicate_of_id', 'is', null).where(isListed);
  if (status) filtered = filtered.where('prospects.status', 'in', expandStatusFilter(status));
  if (source) filtered = filtered.where('prospects.source', '=', source);
  if (ownerId) filtered = filtered.where('prospects.owner_id', '=', ownerId);
  for (const term of splitSearchTerms(searchText)) {
    filtered = filtered.where('prospects.search_text', 'like', buildContainsPattern(term));
  }
  return filtered;
}

const selectNextStep = ({ selectFrom }) =>
  jsonObjectFrom(
    selectFrom('planned_steps')
      .select(['id', 'type', 'due_at'])
      .whereRef('planned_steps.prospect_id', '=', 'prospects.id')
      .orderBy('due_at')
      .limit(1),
  ).as('next_step');

const selectDuplicateMark = (builder) =>
  builder.exists(selectPossibleDuplicates(builder).select('other.id')).as('is_possible_duplicate');

async function countProspectsByStatus(transaction, filters) {
  const rows = await applyFilters(transaction.selectFrom('prospects'), { ...filters, status: null })
    .select(({ fn }) => ['status', fn.countAll().as('prospect_count')])
    .groupBy('status')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.status, row.prospect_count]));
}

// Reads no column outside the list indexes, so that only the rows of the page are fetched.
async function fetchIdPage(transaction, { cursor, limit, ...filters }, isWithinDealer) {
  let query = applyFilters(transaction.selectFrom('prospects'), filters).select([
    'id',
    'created_at',
  ]);
  if (filters.search_text && !isWithinDealer) {
    const candidateIds = await findSearchCandidateIds(transaction, filters.search_text);
    if (candidateIds) query = query.where('prospects.id', '=', sql`ANY (${candidateIds})`);
  }
  return fetchPage(query, NEWEST_FIRST_KEYSET, { cursor, limit });
}

async function listProspectsById(transaction, user, ids) {
  if (ids.length === 0) return [];
  return selectProspects(transaction)
    .select(selectNextStep)
    .select(hasPermission(user, 'manageProspects') ? selectDuplicateMark : [])
    .where('prospects.id', '=', sql`ANY (${ids})`)
    .orderBy('prospects.created_at', 'desc')
    .orderBy('prospects.id', 'desc')
    .execute();
}

/**
 * Returns a page of prospects, newest first. The first page also has `status_counts`, unless the
 * list spans a region or the nation, where counting would read up to every prospect.
 */
export async function listProspects(transaction, user, listQuery) {
  const isWithinDealer = user.org_level === 'dealer' || Boolean(listQuery.owner_id);
  const idPage = await fetchIdPage(transaction, listQuery, isWithinDealer);
  const ids = idPage.items.map(({ id }) => id);
  const page = { ...idPage, items: await listProspectsById(transaction, user, ids) };

  if (listQuery.cursor || !isWithinDealer) return page;
  return { ...page, status_counts: await countProspectsByStatus(transaction, listQuery) };
}
