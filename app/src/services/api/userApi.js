export const fetchUsers = (api, params) => api.get('/users', { params });

export const fetchUser = (api, id) => api.get(`/users/${id}`);

export const postUser = (api, user) => api.post('/users', user);

export const patchUser = (api, id, changes) => api.patch(`/users/${id}`, changes);

export const postResendInvitation = (api, id) => api.post(`/users/${id}/resend-invitation`, {});
