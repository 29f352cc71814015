// The message of a PostgreSQL data exception (SQLSTATE class 22) quotes the offending value.
const DATA_EXCEPTION_CODE = /^22...$/;

const serializeError = ({ name, code, message, stack }) => ({
  type: name,
  code,
  stack: DATA_EXCEPTION_CODE.test(code) ? stack.replace(message, 'data exception') : stack,
});

/** Logs hold no personal data: no query string, body, client address or database error detail. */
export const buildLoggerOptions = (config) => ({
  level: config.logLevel,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    err: serializeError,
  },
});
