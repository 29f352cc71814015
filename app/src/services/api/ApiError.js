const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const TEMPORARY_CODES = ['network_error', 'timeout', 'service_unavailable'];

/** A failed request. `status` is undefined when no answer arrived. */
export class ApiError extends Error {
  constructor({ status, code, fieldErrors = {}, details = {} }) {
    super(`API request failed with code ${code}`);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return TEMPORARY_CODES.includes(this.code) || this.status === 429 || this.status >= 500;
  }

  /** Whether the record no longer exists, or is no longer this user's to see. */
  get isGone() {
    return this.code === 'not_found';
  }
}

function getFallbackCode(axiosError) {
  if (axiosError.code === 'ERR_CANCELED') return 'cancelled';
  if (TIMEOUT_CODES.includes(axiosError.code)) return 'timeout';
  return axiosError.response ? 'service_unavailable' : 'network_error';
}

// A file download receives even its error as bytes.
function readErrorBody({ config, headers, data }) {
  const isEncodedJson =
    config.responseType === 'arraybuffer' && headers['content-type']?.includes('json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function convertAxiosError(axiosError) {
  const status = axiosError.response?.status;
  const data = axiosError.response && readErrorBody(axiosError.response);
  // An answer with no code is not ours: a proxy's error page, or a Wi-Fi sign-in page.
  if (!data?.code) return new ApiError({ status, code: getFallbackCode(axiosError) });

  const { code, message, field_errors: fieldErrors, ...details } = data;
  return new ApiError({ status, code, fieldErrors, details });
}
