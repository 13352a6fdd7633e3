import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { queueInvitations } from './invitations';
import { lockMember } from './store';

const ALREADY_CLAIMED = {
  code: 'alreadyClaimed',
  message: 'This member has already claimed their account',
};

export async function inviteMember(
  context: Context,
  { memberId }: Input<'inviteMember'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    if (member.isClaimed) throw new Refusal(ALREADY_CLAIMED);
    await queueInvitations(transaction, [memberId]);
  });
}
