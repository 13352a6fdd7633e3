import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { eraseMember } from '../privacy/erase-member';
import { recordChange } from './admin-log';

export async function removeMember(
  context: CallerContext,
  { memberId }: Input<'removeMember'>,
): Promise<void> {
  const actorId = context.caller.id;
  await runInTransaction(context, async (transaction) => {
    await eraseMember(transaction, memberId);
    // Removing oneself is an account deletion, which leaves no actor to record.
    if (memberId === actorId) return;
    await recordChange(transaction, { actorId, memberId: null, description: 'Removed a member' });
  });
}
