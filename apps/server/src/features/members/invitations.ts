import type { Club } from '@runclub/contract/features/club';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { enqueueJobs } from '../../jobs/job';
import { sendMailJob } from '../../jobs/send-mail-job';
import type { Mail } from '../../ports';
import { getClub } from '../club/get-club';

/** A higher number runs later, so that a cancellation never waits behind hundreds of invitations. */
const INVITATION_PRIORITY = 10;

/** It greets nobody by name, because the name on a `youth` row may be the child's. */
function composeInvitation(club: Club, publicUrl: string): Omit<Mail, 'to'> {
  return {
    subject: `Claim your ${club.name} account`,
    text:
      `${club.name} has an app for booking practices and following the week’s workouts at your own paces.\n\n` +
      `Open ${publicUrl} and choose “Claim account”. Enter this email address, and we’ll send you a code. ` +
      'There is no password.\n\n' +
      'If the membership is a child’s, claim the account as their parent, then add them under Family.\n\n' +
      `Questions? Contact ${club.contactEmail ?? 'a coach'}.\n`,
  };
}

/** Returns the number queued. A member gets at most one a day, so a repeated request is harmless. */
export async function queueInvitations(transaction: Context, memberIds: string[]): Promise<number> {
  const { db, settings, today } = transaction;
  const recipients = await db
    .updateTable('members')
    .set({ invited_on: today })
    .where('id', '=', matchAny(memberIds))
    .where('invited_on', 'is distinct from', today)
    .returning('id as memberId')
    .execute();
  const invitation = composeInvitation(await getClub(transaction), settings.publicUrl);
  const mails = recipients.map(({ memberId }) => ({ ...invitation, memberId }));
  await enqueueJobs(db, sendMailJob, mails, { priority: INVITATION_PRIORITY });
  return recipients.length;
}
