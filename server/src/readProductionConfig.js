import { ConfigError, readConfig } from './config.js';

const MIN_DISTINCT_CHARACTER_COUNT = 10;
const PLACEHOLDER_WORD = /change.?me|development|example|password/i;
const REPEATED_TEXT = /^(.+)\1+$/;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const isWeakSecret = (secret) =>
  new Set(secret).size < MIN_DISTINCT_CHARACTER_COUNT ||
  PLACEHOLDER_WORD.test(secret) ||
  REPEATED_TEXT.test(secret);

function isUnencryptedRemoteUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname);
}

function listProblems({
  tokenSecret,
  publicUrl,
  smtpUrl,
  emailFrom,
  smsGatewayUrl,
  smsGatewayToken,
}) {
  const problems = [];
  if (isWeakSecret(tokenSecret)) {
    problems.push('TOKEN_SECRET is too weak. Generate one with: openssl rand -hex 32');
  }
  if (isUnencryptedRemoteUrl(publicUrl)) {
    problems.push('PUBLIC_URL must use https:// unless its host is localhost');
  }
  if (smtpUrl && !emailFrom) problems.push('EMAIL_FROM must be set with SMTP_URL');
  if (smsGatewayUrl && !smsGatewayToken) {
    problems.push('SMS_GATEWAY_TOKEN must be set with SMS_GATEWAY_URL');
  }
  if (smsGatewayUrl && isUnencryptedRemoteUrl(smsGatewayUrl)) {
    problems.push('SMS_GATEWAY_URL must use https:// unless its host is localhost');
  }
  return problems;
}

/** Like readConfig, but also refuses settings that are safe only in development. */
export function readProductionConfig(environment) {
  const config = readConfig(environment);
  const problems = listProblems(config);
  if (problems.length > 0) throw new ConfigError(problems.join('\n'));
  return config;
}
