import { type Mail, UndeliverableMailError } from '../ports';
import type { Job } from './job';

interface QueuedMail extends Omit<Mail, 'to'> {
  /** The recipient. The address is read at delivery, so that the queue holds none. */
  memberId: string;
  /** Sends to an address that the member no longer has. */
  formerEmail?: string;
}

export const sendMailJob: Job<QueuedMail> = {
  name: 'sendMail',
  getMemberId: ({ memberId }) => memberId,
  async run({ db, log, ports }, { memberId, formerEmail, subject, text }) {
    const member = await db
      .selectFrom('members')
      .select('email')
      .where('id', '=', memberId)
      .executeTakeFirst();
    if (!member) return;
    try {
      await ports.mailer.send({ to: formerEmail ?? member.email, subject, text });
    } catch (error) {
      if (!(error instanceof UndeliverableMailError)) throw error;
      log.warn({ err: error, memberId }, 'Dropping an undeliverable mail');
    }
  },
};
