export const fetchMeetings = (api, params) => api.get('/meetings', { params });

export const fetchMeeting = (api, id) => api.get(`/meetings/${id}`);

export const fetchCurrentMeeting = (api) => api.get('/meetings/current');

export const fetchDayResults = (api, date) => api.get('/meetings/results', { params: { date } });

export const createMeeting = (api, meeting) => api.post('/meetings', meeting);

export const updateMeeting = (api, { id, ...changes }) => api.patch(`/meetings/${id}`, changes);

export const updateAction = (api, { id, ...changes }) =>
  api.patch(`/meeting-actions/${id}`, changes);

export const deleteAction = (api, id) => api.delete(`/meeting-actions/${id}`);

export const fetchFlags = (api, params) => api.get('/flags', { params });

export const fetchFlag = (api, id) => api.get(`/flags/${id}`);

export const fetchFlagTargets = (api, dealerId) =>
  api.get('/flags/targets', { params: { dealer_id: dealerId } });

export const createFlag = (api, flag) => api.post('/flags', flag);

export const updateFlag = (api, { id, state }) => api.patch(`/flags/${id}`, { state });

export const fetchTeamMemberDay = (api, userId) => api.get(`/team-members/${userId}/today`);
