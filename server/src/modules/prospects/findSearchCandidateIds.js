import { splitSearchTerms } from '@showlane/domain/common/searchText';
import { sql } from 'kysely';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';

const TRIGRAM_LENGTH = 3;
const MAX_CANDIDATE_COUNT = 1000;
const SAMPLE_ROW_COUNT = 500;
const COMMON_MATCH_COUNT = 5;

// The index reads every match before it returns one, which takes seconds for text like "gmail".
async function isCommonInSample(transaction, patterns) {
  const sample = transaction.selectFrom('prospects').select('search_text').limit(SAMPLE_ROW_COUNT);
  const { match_count: matchCount } = await transaction
    .selectFrom(sample.as('sample'))
    .select(({ fn }) => fn.countAll().as('match_count'))
    .where('search_text', 'like', sql`ALL (${patterns})`)
    .executeTakeFirstOrThrow();
  return matchCount >= COMMON_MATCH_COUNT;
}

/**
 * Returns the ids of every prospect in a director's scope that matches `searchText`, from the
 * trigram index. Returns null if the text is too short for the index, or so common that reading
 * prospects newest first fills a page sooner.
 */
export async function findSearchCandidateIds(transaction, searchText) {
  const terms = splitSearchTerms(searchText);
  if (terms.every((term) => term.length < TRIGRAM_LENGTH)) return null;

  const patterns = terms.map(buildContainsPattern);
  if (await isCommonInSample(transaction, patterns)) return null;

  const { rows } = await sql`
    SELECT id FROM search_prospect_ids(${patterns}, ${MAX_CANDIDATE_COUNT})`.execute(transaction);
  return rows.length < MAX_CANDIDATE_COUNT ? rows.map(({ id }) => id) : null;
}
