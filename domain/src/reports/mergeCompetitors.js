import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { normaliseSearchText } from '../common/searchText.js';

const sortByLosses = (competitors) => orderBy(competitors, ['lost_count', 'name'], ['desc', 'asc']);

/**
 * Merges `{ key, lost_count }` groups whose keys differ only in case, accents or spacing.
 * Returns `{ name, lost_count }`, most losses first, each under its most frequent spelling.
 */
export function mergeCompetitors(groups) {
  const spellings = groups
    .filter(({ key }) => key !== null)
    .map(({ key, lost_count }) => ({ name: key.trim().replace(/\s+/g, ' '), lost_count }));
  const spellingsByCompetitor = groupBy(sortByLosses(spellings), ({ name }) =>
    normaliseSearchText(name),
  );

  return sortByLosses(
    Object.values(spellingsByCompetitor).map((variants) => ({
      name: variants[0].name,
      lost_count: sumBy(variants, 'lost_count'),
    })),
  );
}
