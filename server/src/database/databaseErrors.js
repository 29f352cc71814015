export const SQL_STATES = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
};

// Socket errors, and the SQLSTATEs for a lost connection, a shutdown and too many connections.
const UNAVAILABLE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0.|53300)$/;

// pg reports these conditions with a message and no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|trying to connect$|is not queryable$/;

export const isDatabaseUnavailable = (error) =>
  UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message);
