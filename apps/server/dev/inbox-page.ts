import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Mail } from '../src/ports';
import type { LocalMailer } from './local-mailer';

export const INBOX_PATH = '/dev/inbox';

const MAX_LISTED_MAILS = 50;

function renderMail({ to, subject, text }: Mail): string {
  return `<article>
    <small>To ${escapeHtml(to)}</small><h2>${escapeHtml(subject)}</h2><p>${escapeHtml(text)}</p>
  </article>`;
}

function renderInbox(mails: Mail[]): string {
  const newestFirst = mails.slice(-MAX_LISTED_MAILS).reverse();
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dev inbox</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.5 system-ui; }
      body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
      article { border-top: 1px solid #8886; padding: 16px 0; }
      h2, p { margin: 4px 0; white-space: pre-line; }
    </style>
    <h1>Dev inbox</h1>
    <p><a href="${INBOX_PATH}">Check for new mail</a></p>
    ${newestFirst.map(renderMail).join('') || '<p>No mail yet. Ask for a code in the app.</p>'}`;
}

export function registerInboxPage(app: FastifyInstance, mailer: LocalMailer): void {
  app.get(INBOX_PATH, (_request, reply) => reply.type('text/html').send(renderInbox(mailer.sent)));
}
