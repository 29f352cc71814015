/** Thrown by a handler to answer with an API error. `details` may include `field_errors`. */
export class FakeApiError extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, field_errors: {}, ...details };
  }
}

/** Returned by a handler to close the connection with no answer. */
export const DROP_CONNECTION = Symbol('DROP_CONNECTION');
