export const SQL_STATES = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
};

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// A lost connection, a shutdown and too many connections.
const UNAVAILABLE_SQL_STATE = /^(08...|57P0.|53300)$/;

// pg reports these conditions with a message and no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|trying to connect$|is not queryable$/;

/** True once a migration has changed the columns that a prepared statement returns. */
export const isStalePreparedStatement = (error) => error.routine === 'RevalidateCachedQuery';

export const isDatabaseUnavailable = (error) =>
  NETWORK_ERROR_CODES.includes(error.code) ||
  UNAVAILABLE_SQL_STATE.test(error.code) ||
  UNAVAILABLE_MESSAGE.test(error.message);
