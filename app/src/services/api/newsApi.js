export const fetchNewsItems = (api, params) => api.get('/news', { params });

export const fetchNewsItem = (api, id) => api.get(`/news/${id}`);

export const fetchNewsAudiences = (api) => api.get('/news/audiences');

export const createNewsItem = (api, values) => api.post('/news', values);

export const updateNewsItem = (api, { id, ...changes }) => api.patch(`/news/${id}`, changes);

export const deleteNewsItem = (api, id) => api.delete(`/news/${id}`);

export const markNewsItemRead = (api, id) => api.post(`/news/${id}/read`, {});
