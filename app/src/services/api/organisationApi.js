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

export const postOrganisation = (api, organisation) => api.post('/organisations', organisation);

export const patchOrganisation = (api, id, changes) => api.patch(`/organisations/${id}`, changes);

export const putBranding = (api, id, branding) =>
  api.put(`/organisations/${id}/branding`, branding);

export function postLogo(api, image) {
  const formData = new FormData();
  formData.append('file', image.formDataPart);
  return api.postForm('/logos', formData);
}

export const fetchTimeZones = (api) => api.get('/time-zones');
