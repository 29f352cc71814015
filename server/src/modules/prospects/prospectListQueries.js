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

/**
 * Returns a page of prospects, newest first. The first page also has `status_counts`, unless the
 * list spans a region or the nation, where counting would read up to every prospect.
 */
export async function listProspects(transaction, user, { cursor, limit, ...filters }) {
  const isWithinDealer = user.org_level === 'dealer' || Boolean(filters.owner_id);
  let query = applyFilters(selectProspects(transaction).select(selectNextStep), filters);
  if (hasPermission(user, 'manageProspects')) query = query.select(selectDuplicateMark);

  if (filters.search_text && !isWithinDealer) {
    const candidateIds = await findSearchCandidateIds(transaction, filters.search_text);
    if (candidateIds) query = query.where('prospects.id', '=', sql`ANY (${candidateIds})`);
  }

  const page = await fetchPage(query, NEWEST_FIRST_KEYSET, { cursor, limit });
  if (cursor || !isWithinDealer) return page;
  return { ...page, status_counts: await countProspectsByStatus(transaction, filters) };
}
