export const fetchSales = (api, params) => api.get('/sales', { params });

export const fetchSale = (api, id) => api.get(`/sales/${id}`);

export const patchSale = (api, id, changes) => api.patch(`/sales/${id}`, changes);
