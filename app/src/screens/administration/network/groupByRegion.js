import { normaliseSearchText, splitSearchTerms } from '@showlane/domain/common/searchText';
import groupBy from 'lodash/groupBy';

function matchesSearch({ name, code, postal_address: address }, searchTerms) {
  const searchText = normaliseSearchText([name, code, address].join(' '));
  return searchTerms.every((term) => searchText.includes(term));
}

/**
 * Returns groups of `{ id, organisations }`: the national organisation alone, then each region
 * followed by its dealers. A matching region keeps all its dealers, and a matching dealer its region.
 */
export function groupByRegion(organisations, searchText) {
  const searchTerms = splitSearchTerms(searchText);
  const isMatch = (organisation) => matchesSearch(organisation, searchTerms);
  const { national = [], region: regions = [], dealer: dealers } = groupBy(organisations, 'level');
  const dealersByRegionId = groupBy(dealers, 'parent_id');

  return [...national, ...regions]
    .map((parent) => {
      const children = dealersByRegionId[parent.id] ?? [];
      const listedChildren = isMatch(parent) ? children : children.filter(isMatch);
      return { id: parent.id, organisations: [parent, ...listedChildren] };
    })
    .filter((group) => group.organisations.some(isMatch));
}
