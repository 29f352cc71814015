// Both requests grow with the number of recipients.
const BULK_REQUEST_TIMEOUT_MS = 120_000;

export const fetchCampaigns = (api, params) => api.get('/campaigns', { params });

export const fetchCampaign = (api, id) => api.get(`/campaigns/${id}`);

export const fetchCampaignOptions = (api) => api.get('/campaigns/options');

export const fetchRecipientCounts = (api, audience, signal) =>
  api.post('/campaigns/recipient-count', audience, { signal });

export const createCampaign = (api, values) => api.post('/campaigns', values);

export const updateCampaign = (api, { id, ...changes }) => api.patch(`/campaigns/${id}`, changes);

export const deleteCampaign = (api, id) => api.delete(`/campaigns/${id}`);

export const sendCampaign = (api, id) =>
  api.post(`/campaigns/${id}/send`, {}, { timeout: BULK_REQUEST_TIMEOUT_MS });

export const retryCampaign = (api, id) => api.post(`/campaigns/${id}/retry`, {});

export const fetchAddressFile = (api, id) =>
  api.get(`/campaigns/${id}/addresses.csv`, {
    responseType: 'arraybuffer',
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
