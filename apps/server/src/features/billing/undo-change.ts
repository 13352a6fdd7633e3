import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { lockOwnMembership } from './membership-store';
import { transitionMembership } from './transition-membership';

const CHANGE_APPLIED = { code: 'changeApplied', message: 'That change has already taken effect' };

/** Idempotent, so that a retry after a lost reply is harmless. */
export async function undoMembershipChange(
  context: CallerContext,
  { membershipId }: Input<'undoMembershipChange'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const membership = await lockOwnMembership(transaction);
    const { id, status, pendingChange } = membership;
    if (id !== membershipId) throw new NotFound('membership');
    if (!pendingChange && (status === 'paused' || status === 'cancelled')) {
      throw new Refusal(CHANGE_APPLIED);
    }
    await transitionMembership(
      transaction,
      membership,
      { type: 'changeUndone' },
      context.caller.id,
    );
  });
}
