import nodemailer from 'nodemailer';
import { isConnectFailure, SendError } from './SendError.js';

const SMTP_TIMEOUT_MS = 30_000;
const MIN_PERMANENT_REPLY_CODE = 500;
const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH'];
const SETUP_TIMEOUT_TYPES = ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT'];

const DEFAULT_TRANSPORT_OPTIONS = {
  pool: true,
  requireTLS: true,
  connectionTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
};

const isSetupFailure = (error) =>
  isConnectFailure(error) ||
  SETUP_ERROR_CODES.includes(error.code) ||
  SETUP_TIMEOUT_TYPES.includes(error.timeoutType);

function getFailureReason(error) {
  if (isSetupFailure(error)) return 'unavailable';
  if (!error.responseCode) return 'unconfirmed';
  return error.responseCode < MIN_PERMANENT_REPLY_CODE ? 'unavailable' : 'rejected';
}

/**
 * Returns an EmailSender, or null if SMTP is not configured.
 * `send({ to, subject, text, html, ... })` takes a nodemailer message, and returns
 * `{ providerId }` or rejects with a SendError.
 */
export function createEmailSender({ smtpUrl, emailFrom }) {
  if (!smtpUrl) return null;

  // nodemailer reads its options from the URL's query, where the operator's own values win.
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    ...DEFAULT_TRANSPORT_OPTIONS,
    ...Object.fromEntries(url.searchParams),
  });
  const transport = nodemailer.createTransport(url.href, { from: emailFrom });

  return {
    async send(message) {
      try {
        const { messageId } = await transport.sendMail(message);
        return { providerId: messageId };
      } catch (error) {
        throw new SendError(
          getFailureReason(error),
          `SMTP failed with ${error.code}, reply code ${error.responseCode ?? 'none'}`,
        );
      }
    },
    close: () => transport.close(),
  };
}
