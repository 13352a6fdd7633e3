import type { Input } from '@runclub/contract';
import {
  CHANGES_BY_STATUS,
  hasRenewalAhead,
  STATUS_AFTER_CHANGE,
} from '@runclub/domain/membership-state';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { hasUnsettledPayment, loadOwnMembership, lockOwnMembership } from './membership-store';
import { closeOpenCheckout } from './settle-payment';
import { transitionMembership } from './transition-membership';

/** Idempotent, and works while the provider is unreachable. */
export async function requestMembershipChange(
  context: CallerContext,
  { membershipId, change }: Input<'requestMembershipChange'>,
): Promise<void> {
  await closeOpenCheckout(context, await loadOwnMembership(context, membershipId));

  await runInTransaction(context, async (transaction) => {
    const membership = await lockOwnMembership(transaction);
    const newStatus = STATUS_AFTER_CHANGE[change];
    if (membership.status === newStatus) return;
    if (!CHANGES_BY_STATUS[membership.status].includes(change)) {
      const message = `This membership can’t be ${newStatus}`;
      throw new Refusal({ code: 'changeUnavailable', message });
    }

    // An unsettled payment may still buy a period, which the change must then wait for.
    const mustWait = hasRenewalAhead(membership, context.today) || hasUnsettledPayment(membership);
    const type = mustWait ? 'changeScheduled' : 'changeApplied';
    await transitionMembership(transaction, membership, { type, change }, context.caller.id);
  });
}
