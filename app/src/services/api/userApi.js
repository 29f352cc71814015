export const fetchUsers = (api, params) => api.get('/users', { params });

export const fetchUser = (api, id) => api.get(`/users/${id}`);

export const createUser = (api, user) => api.post('/users', user);

export const updateUser = (api, id, changes) => api.patch(`/users/${id}`, changes);

export const resendInvitation = (api, id) => api.post(`/users/${id}/resend-invitation`, {});
