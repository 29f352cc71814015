import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number('must be a positive integer').int().min(1).default(10),
  TOKEN_SECRET: z
    .string(`must be at least ${MIN_SECRET_LENGTH} random characters`)
    .min(MIN_SECRET_LENGTH),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the URL at which users reach the API',
  }),
  COUNTRY: z.string('must be an ISO 3166 code such as IE').regex(/^[A-Z]{2}$/),
  CURRENCY: z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as EUR'),
  LOCALE: z.string('must be a locale such as en-IE').regex(/^[a-z]{2,3}-[A-Z]{2}$/),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug', 'silent'], 'must be a log level such as info')
    .default('info'),
  CORS_ORIGIN: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).default(1200),
  REFERENCE_DATA_DIRECTORY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  EMAIL_FROM: z.email('must be an e-mail address').optional(),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// URL' }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
});

export class ConfigError extends Error {}

/** Validates environment variables. Throws a ConfigError that names each invalid one. */
export function readConfig(environment) {
  const { data: settings, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new ConfigError(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
  }

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    tokenSecret: settings.TOKEN_SECRET,
    publicUrl: settings.PUBLIC_URL,
    market: { country: settings.COUNTRY, currency: settings.CURRENCY, locale: settings.LOCALE },
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    corsOrigin: settings.CORS_ORIGIN,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    referenceDataDirectory: settings.REFERENCE_DATA_DIRECTORY,
    smtpUrl: settings.SMTP_URL,
    emailFrom: settings.EMAIL_FROM,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    smsGatewayToken: settings.SMS_GATEWAY_TOKEN,
  };
}
