import type { SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../integrations/smtp-mailer';
import { UndeliverableMailError } from '../src/ports';
import { startSmtpServer } from './support/smtp-server';

const SENDER = 'Harriers <club@example.com>';
const MAIL = { to: 'zoe@example.com', subject: 'Zoë’s practice moved', text: 'Now at 東京 track' };

async function startMailer(options: SMTPServerOptions = {}, credentials = '') {
  const server = await startSmtpServer(options);
  onTestFinished(server.stop);
  const mailer = createSmtpMailer(`smtp://${credentials}127.0.0.1:${server.port}`, SENDER);
  return { server, mailer };
}

function refuseRecipients(responseCode: number): SMTPServerOptions {
  return {
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode })),
  };
}

test('delivers the sender, the subject and the text in any script', async () => {
  const { server, mailer } = await startMailer();

  await mailer.send(MAIL);

  expect(server.mails).toMatchObject([
    {
      recipients: [MAIL.to],
      from: { value: [{ name: 'Harriers', address: 'club@example.com' }] },
      subject: MAIL.subject,
      text: expect.stringContaining(MAIL.text),
    },
  ]);
});

test('never delivers to a second address in the recipient', async () => {
  const { server, mailer } = await startMailer();

  await expect(mailer.send({ ...MAIL, to: 'zoe@example.com, eve@example.com' })).rejects.toThrow();

  expect(server.mails).toEqual([]);
});

test('reports a 5xx reply to the recipient as undeliverable', async () => {
  const { mailer } = await startMailer(refuseRecipients(550));
  await expect(mailer.send(MAIL)).rejects.toBeInstanceOf(UndeliverableMailError);
});

test('reports a 4xx reply as retryable', async () => {
  const { mailer } = await startMailer(refuseRecipients(451));
  await expect(mailer.send(MAIL)).rejects.not.toBeInstanceOf(UndeliverableMailError);
});

test('reports a refused sender as retryable, because the settings are at fault', async () => {
  const { mailer } = await startMailer({
    onMailFrom: (_address, _session, done) =>
      done(Object.assign(new Error('Unverified sender'), { responseCode: 550 })),
  });
  await expect(mailer.send(MAIL)).rejects.not.toBeInstanceOf(UndeliverableMailError);
});

test('reports a server that is down as retryable', async () => {
  const { server, mailer } = await startMailer();
  await server.stop();
  await expect(mailer.send(MAIL)).rejects.not.toBeInstanceOf(UndeliverableMailError);
});

test('keeps the recipient out of the error', async () => {
  const { mailer } = await startMailer(refuseRecipients(550));
  await expect(mailer.send(MAIL)).rejects.toMatchObject({
    stack: expect.not.stringContaining(MAIL.to),
  });
});

test.for([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }],
  ['has an untrusted certificate', {}],
])('withholds the password from a server that %s', async ([, options]) => {
  const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'club' }));
  const { mailer } = await startMailer({ ...options, onAuth }, 'club:secret@');

  await expect(mailer.send(MAIL)).rejects.toThrow();

  expect(onAuth).not.toHaveBeenCalled();
});
