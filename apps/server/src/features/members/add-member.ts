import type { Input, Output } from '@runclub/contract';
import { PLAN_LABELS } from '@runclub/domain/membership';
import { type CallerContext, runInTransaction } from '../../context';
import { enrollMembers } from '../accounts/enroll-members';
import { forgetErasedEmails } from '../privacy/erased-emails';
import { recordChange } from './admin-log';
import { EmailInUse } from './email-in-use';
import { queueInvitations } from './invitations';

export function addMember(
  context: CallerContext,
  { sendInvitation, ...fields }: Input<'addMember'>,
): Promise<Output<'addMember'>> {
  return runInTransaction(context, async (transaction) => {
    const [member] = await enrollMembers(transaction, [fields]);
    if (!member) throw new EmailInUse();

    await forgetErasedEmails(transaction, [member.email]);
    await recordChange(transaction, {
      actorId: transaction.caller.id,
      memberId: member.id,
      description: `Added on the ${PLAN_LABELS[fields.plan]} plan`,
    });
    if (sendInvitation) await queueInvitations(transaction, [member.id]);
    return { id: member.id };
  });
}
