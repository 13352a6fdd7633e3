import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** The envelope's addresses, to which the message is really delivered. */
  recipients: string[];
}

/** A real SMTP server on loopback. It offers STARTTLS with a self-signed certificate. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  let pausedGreetings: (() => void)[] | null = null;

  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onConnect: (_session, greet) => (pausedGreetings ? pausedGreetings.push(greet) : greet()),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
    ...options,
  });
  server.on('error', () => {
    // Tests disconnect clients on purpose.
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    mails,

    /** The sign-in code in the latest mail to `email`. */
    readCode(email: string) {
      const mail = mails.findLast(({ recipients }) => recipients.includes(email));
      const code = /\d{6}/.exec(mail?.text ?? '')?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },

    /** Leaves new clients waiting for the greeting until `resume` is called. */
    pause() {
      pausedGreetings = [];
    },
    countWaitingClients: () => pausedGreetings?.length ?? 0,
    resume() {
      pausedGreetings?.forEach((greet) => greet());
      pausedGreetings = null;
    },

    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
