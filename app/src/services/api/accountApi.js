export const updateProfile = (api, changes) => api.patch('/me', changes);

export const changePassword = (api, passwords) => api.post('/auth/change-password', passwords);

export const requestPasswordReset = (api, email) => api.post('/auth/forgot-password', { email });

export const fetchAppVersion = (api) => api.get('/app-version');
