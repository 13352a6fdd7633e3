import type { Input } from '@runclub/contract';
import { hasReachedRenewal } from '@runclub/domain/membership-state';
import type { CallerContext } from '../../context';
import { runAdminChange } from './admin-change';
import { enqueueRenewals } from './renew-memberships-job';
import { transitionMembership } from './transition-membership';

export async function editMembership(
  context: CallerContext,
  { memberId, revision, ...terms }: Input<'editMembership'>,
): Promise<void> {
  const change = { memberId, revision, initialTerms: terms };
  await runAdminChange(context, change, async (transaction, membership) => {
    await transitionMembership(
      transaction,
      membership,
      { type: 'edited', terms },
      context.caller.id,
    );
    if (hasReachedRenewal(terms, context.today)) await enqueueRenewals(transaction);
  });
}
