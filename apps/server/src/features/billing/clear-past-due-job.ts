import type { PaidPlan } from '@runclub/domain/membership';
import { type Context, runInTransaction } from '../../context';
import type { Job } from '../../jobs/job';
import { notifyPriceRemoved } from './membership-notices';
import { lockMembership } from './membership-store';
import { listPricedPlans } from './prices';
import { transitionMembership } from './transition-membership';

async function clearPastDue(transaction: Context, memberId: string): Promise<void> {
  const membership = await lockMembership(transaction, memberId);
  const pricedPlans = await listPricedPlans(transaction.db);
  if (membership?.status !== 'pastDue' || pricedPlans.includes(membership.plan)) return;

  await transitionMembership(transaction, membership, { type: 'priceRemoved' }, null);
  await notifyPriceRemoved(transaction, membership);
}

/**
 * Runs when a plan loses its price, which leaves its past-due members no way to pay. The renewal job
 * cannot do this: a club that collects dues elsewhere marks members past due without any price.
 */
export const clearPastDueJob: Job<{ plan: PaidPlan }> = {
  name: 'clearPastDue',
  async run(context, { plan }) {
    const memberships = await context.db
      .selectFrom('memberships')
      .select('member_id as memberId')
      .where('plan', '=', plan)
      .where('status', '=', 'pastDue')
      .where('renews_on', '<=', context.today)
      .execute();
    for (const { memberId } of memberships) {
      await runInTransaction(context, (transaction) => clearPastDue(transaction, memberId));
    }
  },
};
