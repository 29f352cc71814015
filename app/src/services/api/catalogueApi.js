export const fetchCatalogue = (api) => api.get('/catalogue');

export const fetchFleetCustomers = (api, params) => api.get('/fleet-customers', { params });
