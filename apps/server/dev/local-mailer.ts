import type { Mail, Mailer } from '../src/ports';

export interface LocalMailer extends Mailer {
  /** Oldest first. */
  readonly sent: Mail[];
  /** While set, `send` rejects with this error. */
  failure: Error | null;
}

/** Keeps mail in memory instead of sending it. */
export function createLocalMailer(onSend?: (mail: Mail) => void): LocalMailer {
  return {
    sent: [],
    failure: null,
    send(mail) {
      if (this.failure) return Promise.reject(this.failure);
      this.sent.push(mail);
      onSend?.(mail);
      return Promise.resolve();
    },
  };
}
