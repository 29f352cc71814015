import { MAX_PAGE_SIZE } from '@showlane/domain/validation/fields';

export async function fetchAllOrganisations(api) {
  const organisations = [];
  let cursor;
  do {
    const page = await api.get('/organisations', { params: { cursor, limit: MAX_PAGE_SIZE } });
    organisations.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return organisations;
}

export const fetchOrganisation = (api, id) => api.get(`/organisations/${id}`);

export const createOrganisation = (api, organisation) => api.post('/organisations', organisation);

export const updateOrganisation = (api, id, changes) => api.patch(`/organisations/${id}`, changes);

export const replaceBranding = (api, id, branding) =>
  api.put(`/organisations/${id}/branding`, branding);

export function uploadLogo(api, image) {
  const formData = new FormData();
  formData.append('file', image.formDataPart);
  return api.postForm('/logos', formData);
}

export const fetchTimeZones = (api) => api.get('/time-zones');
