import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/send-mail-job';
import { enrollMembers } from '../accounts/enroll-members';
import { selectClub } from '../club/store';
import { forgetErasedEmails } from '../privacy/erased-emails';
import { lockInvitationChild } from './invitations';
import { queueFamilyNotice } from './queue-family-notice';

/** Puts the address on the roster, without a membership, unless it is there. */
async function enrollInvitee(
  transaction: Context,
  { name, email }: { name: string; email: string },
): Promise<{ memberId: string; userId: string | null }> {
  await enrollMembers(transaction, [{ name, email, plan: null }]);
  await forgetErasedEmails(transaction, [email]);
  return transaction.db
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.id')
    .select(['members.id as memberId', 'users.id as userId'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

/** Names nobody, because a mistyped address may be a stranger's. */
async function queueInvitationMail({ db, settings }: Context, memberId: string): Promise<void> {
  const club = await selectClub(db).executeTakeFirstOrThrow();
  await enqueueJob(db, sendMailJob, {
    memberId,
    subject: `You’re invited to be a guardian at ${club.name}`,
    text:
      `A parent at ${club.name} has invited you to be their child’s second guardian.\n\n` +
      'Sign in with this email address to accept or decline:\n' +
      `${new URL('/family', settings.publicUrl).href}\n`,
  });
}

/** Idempotent, so that the invitee is mailed once. */
export async function confirmGuardian(
  context: Context,
  { invitationId }: Input<'confirmGuardian'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const child = await lockInvitationChild(db, invitationId);
    const invitation = await db
      .selectFrom('guardian_invitations')
      .select(['name', 'email', 'invitee_id'])
      .where('id', '=', invitationId)
      .executeTakeFirst();
    if (!invitation) throw new NotFound('invitation');
    if (invitation.invitee_id) return;

    const { memberId, userId } = await enrollInvitee(transaction, invitation);
    if (memberId === child.firstGuardianId) {
      const message = 'This address now belongs to the child’s first guardian';
      throw new Refusal({ code: 'alreadyGuardian', message });
    }
    await db
      .updateTable('guardian_invitations')
      .set({ invitee_id: memberId })
      .where('id', '=', invitationId)
      .execute();
    await queueInvitationMail(transaction, memberId);
    if (userId) await queueFamilyNotice(transaction, 'invited', [userId]);
  });
}
