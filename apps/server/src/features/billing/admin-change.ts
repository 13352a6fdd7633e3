import { MEMBERSHIP_STATUS_LABELS, PLAN_LABELS } from '@runclub/domain/membership';
import type { MembershipTerms } from '@runclub/domain/membership-state';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { recordChange } from '../members/admin-log';
import {
  findMembership,
  hasUnsettledPayment,
  lockMembership,
  type Membership,
} from './membership-store';
import { MEMBERSHIP_CHANGED, PAYMENT_IN_PROGRESS, PAYMENT_UNAVAILABLE } from './refusals';
import { closeOpenCheckout } from './settle-payment';

interface AdminChange {
  memberId: string;
  /** The revision that the admin saw. */
  revision?: number;
}

export async function createMembership(
  transaction: CallerContext,
  memberId: string,
  { plan, status, renewsOn }: MembershipTerms,
): Promise<Membership> {
  const inserted = await transaction.db
    .insertInto('memberships')
    .values({
      member_id: memberId,
      plan,
      status,
      renews_on: renewsOn,
      trial_granted_on: status === 'trial' ? transaction.today : null,
      revision: 1,
    })
    .onConflict((conflict) => conflict.column('member_id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal(MEMBERSHIP_CHANGED);

  const description = `Membership added: ${PLAN_LABELS[plan]} plan, ${MEMBERSHIP_STATUS_LABELS[status]}`;
  await recordChange(transaction, { actorId: transaction.caller.id, memberId, description });
  const membership = await findMembership(transaction, memberId);
  if (!membership) throw new NotFound('member');
  return membership;
}

/**
 * Runs `applyChange` on a locked membership that has no unsettled payment and is as the admin saw
 * it. A stale form could otherwise record a payment twice, or move a renewal into a paid period.
 */
export async function runAdminChange(
  context: CallerContext,
  change: AdminChange,
  applyChange: (transaction: CallerContext, membership: Membership | null) => Promise<void>,
): Promise<void> {
  const unlocked = await findMembership(context, change.memberId);
  const expectedRevision = change.revision ?? unlocked?.revision;
  if (unlocked && !(await closeOpenCheckout(context, unlocked))) {
    throw new Refusal(PAYMENT_UNAVAILABLE);
  }

  await runInTransaction(context, async (transaction) => {
    const locked = await lockMembership(transaction, change.memberId);
    if (locked && locked.revision !== expectedRevision) throw new Refusal(MEMBERSHIP_CHANGED);
    if (locked && hasUnsettledPayment(locked)) throw new Refusal(PAYMENT_IN_PROGRESS);
    await applyChange(transaction, locked);
  });
}
