export const createQuote = (api, values) => api.post('/quotes', values);

export const fetchQuote = (api, id) => api.get(`/quotes/${id}`);

export const fetchQuotePdf = async (api, id) =>
  new Uint8Array(await api.get(`/quotes/${id}/pdf`, { responseType: 'arraybuffer' }));
