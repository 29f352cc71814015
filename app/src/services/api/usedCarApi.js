export const fetchUsedCars = (api, params) => api.get('/used-cars', { params });

export const fetchUsedCar = (api, id) => api.get(`/used-cars/${id}`);

export const createUsedCar = (api, values) => api.post('/used-cars', values);

export const updateUsedCar = (api, id, changes) => api.patch(`/used-cars/${id}`, changes);

export const restockUsedCar = (api, id, values) => api.post(`/used-cars/${id}/restock`, values);

export const reserveUsedCar = (api, id, prospectId) =>
  api.post(`/used-cars/${id}/reserve`, { prospect_id: prospectId });

export const releaseUsedCar = (api, id) => api.post(`/used-cars/${id}/release`, {});
