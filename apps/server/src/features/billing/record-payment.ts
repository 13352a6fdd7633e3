import type { Input } from '@runclub/contract';
import type { MembershipState, StateBeforePayment } from '@runclub/domain/membership-state';
import { formatMoney, parseAmount } from '@runclub/domain/money';
import type { CallerContext } from '../../context';
import { InvalidInput } from '../../http/refusal';
import { recordChange } from '../members/admin-log';
import { createMembership, runAdminChange } from './admin-change';
import { grantPeriod } from './apply-payment-result';
import { insertPayment } from './payment-store';

function getStateBeforePayment(state: MembershipState): StateBeforePayment {
  const { plan, status, renewsOn, renewalDay, pastDueSince, trialGrantedOn } = state;
  return { plan, status, renewsOn, renewalDay, pastDueSince, trialGrantedOn };
}

/** Records a cash or bank payment. It buys a period like any other, and needs no price. */
export async function recordPayment(
  context: CallerContext,
  { memberId, revision, kind, ...input }: Input<'recordPayment'>,
): Promise<void> {
  const amount = parseAmount(input.amount, input.currency);
  if (!amount) throw new InvalidInput({ amount: 'Enter the amount' });
  const price = { ...input, amount };
  const actorId = context.caller.id;
  const initialTerms = { plan: price.plan, status: 'active', renewsOn: null } as const;

  await runAdminChange(context, { memberId, revision }, async (transaction, existing) => {
    const membership = existing ?? (await createMembership(transaction, memberId, initialTerms));
    const previousState = existing && getStateBeforePayment(existing);
    const payment = { ...price, kind, status: 'succeeded', previousState } as const;
    const id = await insertPayment(transaction, membership.id, payment);
    const description = `Recorded a ${kind} payment of ${formatMoney(price)}`;
    await recordChange(transaction, { actorId, memberId, description });
    await grantPeriod(transaction, membership, { ...price, id }, actorId);
  });
}
