import type { Input } from '@runclub/contract';
import { hasReachedRenewal } from '@runclub/domain/membership-state';
import type { CallerContext } from '../../context';
import { createMembership, runAdminChange } from './admin-change';
import { enqueueRenewals } from './renew-memberships-job';
import { transitionMembership } from './transition-membership';

export async function editMembership(
  context: CallerContext,
  { memberId, revision, ...terms }: Input<'editMembership'>,
): Promise<void> {
  await runAdminChange(context, { memberId, revision }, async (transaction, existing) => {
    const membership = existing ?? (await createMembership(transaction, memberId, terms));
    await transitionMembership(
      transaction,
      membership,
      { type: 'edited', terms },
      context.caller.id,
    );
    if (hasReachedRenewal(terms, context.today)) await enqueueRenewals(transaction);
  });
}
