import { create as createAxios } from 'axios';
import { ApiError, convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance whose calls resolve to the response body and reject with an ApiError. */
export function createApiClient({ config, onError }) {
  const api = createAxios({
    baseURL: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'x-app-version': config.appVersion },
  });

  function throwApiError(error, requestConfig) {
    onError(error);
    // Not enumerable, so that a crash report never includes the request's body or token.
    throw Object.defineProperty(error, 'requestConfig', { value: requestConfig });
  }

  function readBody(response) {
    // A proxy's maintenance page may have status 200, and must not acknowledge a write.
    if (response.headers['content-type']?.includes('text/html')) {
      throwApiError(new ApiError({ code: 'service_unavailable' }), response.config);
    }
    return response.data;
  }

  api.interceptors.response.use(readBody, (axiosError) =>
    throwApiError(convertAxiosError(axiosError), axiosError.config),
  );

  return api;
}
