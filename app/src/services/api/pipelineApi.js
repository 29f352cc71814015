export const postMarkWon = (api, id, values) => api.post(`/prospects/${id}/mark-won`, values);

export const postMarkLost = (api, id, values) => api.post(`/prospects/${id}/mark-lost`, values);

export const postReopen = (api, id) => api.post(`/prospects/${id}/reopen`, {});

export const postReassign = (api, values) => api.post('/prospects/reassign', values);

export const fetchCompetitors = (api) => api.get('/competitors');

export const postDuplicateCheck = (api, values) => api.post('/prospects/duplicate-check', values);

export const postCloseAsDuplicate = (api, id, keptId) =>
  api.post(`/prospects/${id}/close-as-duplicate`, { duplicate_of_id: keptId });
