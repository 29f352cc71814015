export const postSignIn = (api, credentials) => api.post('/auth/sign-in', credentials);

export const postRefresh = (api, refreshToken) =>
  api.post('/auth/refresh', { refresh_token: refreshToken });

export const postSignOut = (api, refreshToken) =>
  api.post('/auth/sign-out', { refresh_token: refreshToken });

export const fetchProfile = (api) => api.get('/me');
