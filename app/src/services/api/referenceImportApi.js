export const fetchReferenceImports = (api, params) => api.get('/reference-imports', { params });

export const fetchReferenceImport = (api, id) => api.get(`/reference-imports/${id}`);

export const startReferenceImport = (api) => api.post('/reference-imports', {});
