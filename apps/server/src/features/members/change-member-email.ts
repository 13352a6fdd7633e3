import type { Input } from '@runclub/contract';
import pg from 'pg';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/send-mail-job';
import { revokeAccess } from '../accounts/revoke-access';
import { getClub } from '../club/get-club';
import { forgetErasedEmails } from '../privacy/erased-emails';
import { recordChange } from './admin-log';
import { EmailInUse } from './email-in-use';
import { lockMember } from './store';

const UNIQUE_VIOLATION = '23505';

async function saveEmail(db: Database, memberId: string, email: string): Promise<void> {
  try {
    await db
      .updateTable('members')
      .set({ email, invited_on: null })
      .where('id', '=', memberId)
      .execute();
  } catch (error) {
    const isInUse = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isInUse ? new EmailInUse() : error;
  }
}

async function notifyFormerEmail(
  transaction: Context,
  memberId: string,
  formerEmail: string,
): Promise<void> {
  const club = await getClub(transaction);
  await enqueueJob(transaction.db, sendMailJob, {
    memberId,
    formerEmail,
    subject: `Your ${club.name} email was changed`,
    text:
      `An admin of ${club.name} has moved your account to another email address. ` +
      'You have been signed out on every device, and this address no longer signs you in.\n\n' +
      `If you didn’t ask for this, contact ${club.contactEmail ?? 'a coach'}.\n`,
  });
}

export async function changeMemberEmail(
  context: CallerContext,
  { memberId, email }: Input<'changeMemberEmail'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const member = await lockMember(transaction, memberId);
    if (member.email === email) return;

    await saveEmail(db, memberId, email);
    await forgetErasedEmails(transaction, [email]);
    await recordChange(transaction, { actorId: caller.id, memberId, description: 'Email changed' });
    if (member.isClaimed) {
      await revokeAccess(db, memberId);
      await notifyFormerEmail(transaction, memberId, member.email);
    }
  });
}
