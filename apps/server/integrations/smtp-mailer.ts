import { createTransport } from 'nodemailer';
import { type Mailer, UndeliverableMailError } from '../src/ports';

/** nodemailer's defaults run to minutes, and a user is waiting for a sign-in code. */
const TIMEOUT_MS = 8000;

interface SmtpError extends NodeJS.ErrnoException {
  responseCode?: number;
}

/** Drops the server's reply text, which can quote the recipient or the message into the log. */
function rethrowSmtpError({ code, responseCode }: SmtpError): never {
  const message = `SMTP delivery failed: code=${String(code)} responseCode=${String(responseCode)}`;
  // A 5xx during login or TLS is a fault in the settings, not in the message.
  const isAboutMessage = code === 'EENVELOPE' || code === 'EMESSAGE';
  const isPermanent = isAboutMessage && responseCode !== undefined && responseCode >= 500;
  throw isPermanent ? new UndeliverableMailError(message) : new Error(message);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const hasCredentials = url.username !== '';
  const transport = createTransport({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    // Otherwise the password goes out in clear text when the server does not offer STARTTLS.
    requireTLS: hasCredentials,
    auth: hasCredentials
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      // An address object, because nodemailer splits a string into several recipients.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch(rethrowSmtpError);
    },
  };
}
