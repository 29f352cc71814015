import { create as createAxios } from 'axios';
import { convertAxiosError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance whose calls resolve to the response body and reject with an ApiError. */
export function createApiClient({ config, onError }) {
  const api = createAxios({
    baseURL: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'x-app-version': config.appVersion },
  });

  api.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = convertAxiosError(axiosError);
      onError(error);
      // Not enumerable, so that a crash report never includes the request's body or token.
      Object.defineProperty(error, 'requestConfig', { value: axiosError.config });
      throw error;
    },
  );

  return api;
}
