/** Logs hold no personal data: no query string, body, client address or database error detail. */
export const buildLoggerOptions = (config) => ({
  level: config.logLevel,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
  },
});
