import { MAX_PAGE_SIZE } from '@showlane/domain/validation/fields';

export const fetchProspects = (api, params) => api.get('/prospects', { params });

export const fetchProspect = (api, id) => api.get(`/prospects/${id}`);

export async function fetchAllOpenProspects(api, ownerId) {
  const prospects = [];
  let cursor = null;
  do {
    const page = await fetchProspects(api, {
      status: 'open',
      owner_id: ownerId,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    prospects.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return prospects;
}
