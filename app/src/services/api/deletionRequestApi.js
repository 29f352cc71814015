export const fetchDeletionPreview = (api, prospectId) =>
  api.get(`/prospects/${prospectId}/deletion-preview`);

export const fetchDeletionRequests = (api, params) => api.get('/deletion-requests', { params });

export const fetchDeletionRequest = (api, id) => api.get(`/deletion-requests/${id}`);

export const postDeletionRequest = (api, subjectKind, subjectId) =>
  api.post('/deletion-requests', { subject_kind: subjectKind, subject_id: subjectId });

export const postRelatedRequest = (api, id, prospectId) =>
  api.post(`/deletion-requests/${id}/related-requests`, { prospect_id: prospectId });

export const postProcessRequest = (api, id, successorId) =>
  api.post(`/deletion-requests/${id}/process`, { successor_id: successorId });
