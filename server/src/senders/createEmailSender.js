import nodemailer from 'nodemailer';

/**
 * Returns an EmailSender, or null if SMTP is not configured.
 * `send({ to, subject, text, html, ... })` takes a nodemailer message and returns `{ providerId }`.
 */
export function createEmailSender({ smtpUrl, emailFrom }) {
  if (!smtpUrl) return null;

  // nodemailer reads its options from the URL's query, where the operator's own values win.
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    pool: true,
    requireTLS: true,
    ...Object.fromEntries(url.searchParams),
  });
  const transport = nodemailer.createTransport(url.href, { from: emailFrom });

  return {
    async send(message) {
      const { messageId } = await transport.sendMail(message);
      return { providerId: messageId };
    },
    close: () => transport.close(),
  };
}
