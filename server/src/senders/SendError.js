/**
 * What EmailSender and SmsSender reject with. `message` never quotes the recipient. `reason` is:
 * - "unavailable": nothing was sent, and a later attempt may succeed;
 * - "rejected": the provider refused the message for good;
 * - "unconfirmed": no answer came, so the message may have been sent.
 */
export class SendError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'SendError';
    this.reason = reason;
  }
}

/** True for a system error raised before a connection existed, so before anything was sent. */
export const isConnectFailure = (error) =>
  error instanceof AggregateError || ['connect', 'getaddrinfo'].includes(error?.syscall);
