export const patchProfile = (api, changes) => api.patch('/me', changes);

export const postChangePassword = (api, passwords) => api.post('/auth/change-password', passwords);

export const postForgotPassword = (api, email) => api.post('/auth/forgot-password', { email });

export const fetchAppVersion = (api) => api.get('/app-version');
