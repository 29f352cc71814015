export const fetchToday = (api) => api.get('/today');

export const fetchAgenda = (api, params) => api.get('/agenda', { params });

export const fetchCalendarItems = (api) => api.get('/calendar-items');
