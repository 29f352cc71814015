import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { listPageItems } from '../api/paging';

export const PROSPECT_KEYS = {
  all: ['prospects'],
  ownOpen: ['prospects', 'own-open'],
  getList: (filters) => ['prospects', 'list', filters],
  getDetail: (id) => ['prospects', 'detail', id],
};

const PROSPECT_READERS = {
  'own-open': (items) => items,
  list: listPageItems,
  detail: (prospect) => [prospect],
};

/** Lists the most recently fetched copy of every prospect in the read cache, newest first. */
export function listCachedProspects(queryClient) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: PROSPECT_KEYS.all })
    .filter(({ queryKey, state }) => state.data && queryKey[1] in PROSPECT_READERS);

  const copies = orderBy(queries, 'state.dataUpdatedAt', 'desc').flatMap(({ queryKey, state }) =>
    PROSPECT_READERS[queryKey[1]](state.data),
  );
  return orderBy(uniqBy(copies, 'id'), 'created_at', 'desc');
}
