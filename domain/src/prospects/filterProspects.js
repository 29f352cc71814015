import { splitSearchTerms } from '../common/searchText.js';
import { buildProspectSearchText } from './prospectSearchText.js';
import { expandStatusFilter } from './prospectStatus.js';

/** Applies the filters of GET /prospects to records that are already on the device. */
export function filterProspects(
  prospects,
  { search_text: searchText = '', status, source, owner_id: ownerId },
) {
  const terms = splitSearchTerms(searchText);
  return prospects.filter(
    (prospect) =>
      !prospect.duplicate_of_id &&
      expandStatusFilter(status).includes(prospect.status) &&
      (!source || prospect.source === source) &&
      (!ownerId || prospect.owner_id === ownerId) &&
      terms.every((term) => buildProspectSearchText(prospect).includes(term)),
  );
}
