import fastifyPlugin from 'fastify-plugin';
import {
  isDatabaseUnavailable,
  isStalePreparedStatement,
  SQL_STATES,
} from '../database/databaseErrors.js';
import { ApiError, ConflictError, FieldError, RuleError } from '../http/errors.js';

function collectFieldErrors({ validation, validationContext }) {
  const fieldErrors = {};
  for (const { instancePath, message } of validation) {
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    fieldErrors[field] ??= message;
  }
  return fieldErrors;
}

// PostgreSQL names a foreign key <table>_<column>_fkey.
const getForeignKeyColumn = ({ table, constraint }) =>
  constraint.replace(`${table}_`, '').replace(/_fkey$/, '');

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return new FieldError(collectFieldErrors(error));
  if (error.statusCode === 413) return new ApiError(413, 'too_large', error.message);
  if (error.statusCode === 429) return new ApiError(429, 'too_many_requests', error.message);
  if (error.statusCode < 500) return new RuleError('invalid_input', error.message);
  if (error.code === SQL_STATES.foreignKeyViolation) {
    return new FieldError({ [getForeignKeyColumn(error)]: 'unknown_record' });
  }
  if (error.code === SQL_STATES.uniqueViolation) {
    return new ConflictError('already_exists', `Duplicate value for ${error.constraint}`);
  }
  if (isDatabaseUnavailable(error) || isStalePreparedStatement(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, message);
  return reply.code(statusCode).send({ code, message, field_errors: {}, ...details });
}

export const errorMappingPlugin = fastifyPlugin(async (server) => {
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} route matches this path`);
  });
});
