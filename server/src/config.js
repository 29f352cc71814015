import { isSupportedCountry } from '@showlane/domain/accounts/market';
import omitBy from 'lodash/omitBy.js';
import semver from 'semver';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const COUNTRY_MESSAGE = 'must be an ISO 3166 code such as IE';

const webUrlField = z.url({ protocol: /^https?$/, error: 'must be an https:// URL' });

const proxyAddressField = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be IP addresses or CIDR ranges, separated by commas',
);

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
  COUNTRY: z.string(COUNTRY_MESSAGE).refine(isSupportedCountry, COUNTRY_MESSAGE),
  CURRENCY: z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as EUR'),
  LOCALE: z.string('must be a locale such as en-IE').regex(/^[a-z]{2,3}-[A-Z]{2}$/),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(proxyAddressField))
    .default([]),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug', 'silent'], 'must be a log level such as info')
    .default('info'),
  CORS_ORIGIN: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).default(1200),
  REFERENCE_DATA_DIRECTORY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  EMAIL_FROM: z.email('must be an e-mail address').optional(),
  SMS_GATEWAY_URL: webUrlField.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .refine((version) => semver.valid(version), 'must be a version such as 1.2.0')
    .default('1.0.0'),
  IOS_APP_URL: webUrlField.nullable().default(null),
  ANDROID_APP_URL: webUrlField.nullable().default(null),
});

export class ConfigError extends Error {}

// An empty variable counts as unset.
function parseEnvironment(schema, environment) {
  const { data: settings, error } = schema.safeParse(omitBy(environment, (value) => value === ''));
  if (!error) return settings;
  throw new ConfigError(
    error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'),
  );
}

export const readDatabaseUrl = (environment) =>
  parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;

/** Validates environment variables. Throws a ConfigError that names each invalid one. */
export function readConfig(environment) {
  const settings = parseEnvironment(environmentSchema, environment);

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    tokenSecret: settings.TOKEN_SECRET,
    publicUrl: new URL(settings.PUBLIC_URL).href.replace(/\/$/, ''),
    market: { country: settings.COUNTRY, currency: settings.CURRENCY, locale: settings.LOCALE },
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    corsOrigin: settings.CORS_ORIGIN,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    referenceDataDirectory: settings.REFERENCE_DATA_DIRECTORY,
    smtpUrl: settings.SMTP_URL,
    emailFrom: settings.EMAIL_FROM,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    smsGatewayToken: settings.SMS_GATEWAY_TOKEN,
    minimumAppVersion: settings.MINIMUM_APP_VERSION,
    appDownloadUrls: { ios: settings.IOS_APP_URL, android: settings.ANDROID_APP_URL },
  };
}
