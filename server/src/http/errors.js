/** An error that the API reports as `{ code, message, field_errors, ...details }`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(recordType, id) {
    super(404, 'not_found', `No visible ${recordType} with id ${id}`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

/** A broken business rule that belongs to no single field. */
export class RuleError extends ApiError {
  constructor(code, message, details) {
    super(422, code, message, details);
  }
}

/** `fieldErrors` maps a field name to an error code, such as `{ phone: 'invalid_phone' }`. */
export class FieldError extends ApiError {
  constructor(fieldErrors) {
    const summary = Object.entries(fieldErrors).map(([field, code]) => `${field} (${code})`);
    super(422, 'invalid_input', `Invalid fields: ${summary.join(', ')}`, {
      field_errors: fieldErrors,
    });
  }
}
