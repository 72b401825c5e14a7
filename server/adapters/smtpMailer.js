import nodemailer from 'nodemailer';

const TIMEOUT_MS = 30000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    /** `to` is `{ name, address }`. Rejects if the server refuses the mail. */
    async send({ to, subject, text, html }) {
      await transport.sendMail({ from: mailFrom, to, subject, text, html });
    },
  };
}
