import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import { type Mailer, UndeliverableMailError } from '../src/ports';

/** nodemailer's defaults run to minutes, and a user is waiting for a sign-in code. */
const TIMEOUT_MS = 8000;

interface SmtpError extends NodeJS.ErrnoException {
  /** The SMTP command that failed. */
  command?: string;
  responseCode?: number;
}

/** Drops the server's reply text, which can quote the recipient or the message into the log. */
function rethrowSmtpError({ code, command, responseCode }: SmtpError): never {
  const message = `SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`;
  // A 5xx to the login or to the sender is a fault in the settings, not in the message.
  const isAboutMessage = command === 'RCPT TO' || command === 'DATA';
  const isPermanent = isAboutMessage && responseCode !== undefined && responseCode >= 500;
  throw isPermanent ? new UndeliverableMailError(message) : new Error(message);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const hasCredentials = url.username !== '';
  const isImplicitTls = url.protocol === 'smtps:';
  const transport = createTransport({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    secure: isImplicitTls,
    // Otherwise the password goes out in clear text when the server does not offer STARTTLS.
    requireTLS: hasCredentials,
    // Where clear text would be accepted, so is a local relay's self-signed certificate.
    tls: { rejectUnauthorized: isImplicitTls || hasCredentials },
    auth: hasCredentials
      ? { user: unescape(url.username), pass: unescape(url.password) }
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
