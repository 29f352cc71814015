const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function getFallbackCode(axiosError) {
  if (axiosError.code === 'ERR_CANCELED') return 'cancelled';
  if (TIMEOUT_CODES.includes(axiosError.code)) return 'timeout';
  return axiosError.response ? 'service_unavailable' : 'network_error';
}

/** A failed request. `status` is undefined when no answer arrived. */
export class ApiError extends Error {
  constructor(axiosError) {
    const { code, message, field_errors: fieldErrors, ...details } = parseErrorBody(axiosError);
    const errorCode = code ?? getFallbackCode(axiosError);
    super(`API request failed with code ${errorCode}`);
    this.status = axiosError.response?.status;
    this.code = errorCode;
    this.fieldErrors = fieldErrors ?? {};
    this.details = details;
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return (
      !this.status ||
      this.status === 429 ||
      this.status >= 500 ||
      this.code === 'service_unavailable'
    );
  }

  /** Whether the record no longer exists, or is no longer this user's to see. */
  get isGone() {
    return this.code === 'not_found';
  }
}

// A proxy's error page is text, not our JSON.
function parseErrorBody({ response }) {
  return typeof response?.data === 'object' ? { ...response.data } : {};
}
