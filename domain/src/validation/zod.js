import { z } from 'zod';

const LENGTH_ORIGINS = ['string', 'array'];

function getFieldErrorCode(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  const isLength = LENGTH_ORIGINS.includes(issue.origin);
  if (issue.code === 'too_big') return isLength ? 'too_long' : 'too_large';
  if (issue.code === 'too_small') return isLength ? 'too_short' : 'too_small';
  return 'invalid';
}

// An issue's message is a code, which the API returns in field_errors and the app translates.
z.config({ customError: getFieldErrorCode });

export { z };
