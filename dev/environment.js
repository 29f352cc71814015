import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../.env');
const DEFAULT_PORT = '3000';

if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

/** Defaults for development and tests. The optional .env file and the environment override them. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/showlane_dev',
  TOKEN_SECRET: 'development-only-7Gq2xVb9LmT4sKd8Rw3Zp6Hn',
  PORT: DEFAULT_PORT,
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEFAULT_PORT}`,
  // Every interface, so that a phone on the same network reaches the API.
  HOST: '0.0.0.0',
  COUNTRY: 'IE',
  CURRENCY: 'EUR',
  LOCALE: 'en-IE',
  LOG_LEVEL: 'warn',
  CORS_ORIGIN: '*',
  EMAIL_FROM: 'hello@showlane.test',
  REFERENCE_DATA_DIRECTORY: path.join(import.meta.dirname, 'seed/reference-data'),
  ...process.env,
};
