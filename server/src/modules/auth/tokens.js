import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
