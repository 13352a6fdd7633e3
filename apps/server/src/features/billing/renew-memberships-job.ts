import { getDueStep } from '@runclub/domain/membership-schedule';
import { subMinutes } from 'date-fns/subMinutes';
import { type Context, runInTransaction } from '../../context';
import { enqueueJob, type Job } from '../../jobs/job';
import { remindOfRenewal } from './membership-notices';
import { hasUnsettledPayment, listScheduledMemberships, lockMembership } from './membership-store';
import { getRenewalTerms } from './offers';
import { insertPayment, listUnsettledPayments } from './payment-store';
import { getPrices } from './prices';
import { closeOpenCheckout, settlePayment } from './settle-payment';
import { transitionMembership } from './transition-membership';

/** A checkout that stays open for longer counts as abandoned. */
const CHECKOUT_TIMEOUT_MIN = 60;

/** Makes up for lost callbacks, lost replies and crashes. */
async function reconcilePayments(context: Context): Promise<void> {
  const checkoutCutoff = subMinutes(context.now, CHECKOUT_TIMEOUT_MIN);
  for (const { id, status, createdAt } of await listUnsettledPayments(context.db)) {
    if (status === 'open' && createdAt > checkoutCutoff) continue;
    try {
      await settlePayment(context, id);
    } catch (error) {
      context.log.error({ err: error, paymentId: id }, 'Settling a payment failed');
    }
  }
}

/** Decides again under the lock. Returns the id of a renewal that is ready to be charged. */
async function applyDueStep(transaction: Context, memberId: string): Promise<string | null> {
  const membership = await lockMembership(transaction, memberId);
  if (!membership || hasUnsettledPayment(membership)) return null;
  const terms = getRenewalTerms(membership, await getPrices(transaction));
  const step = getDueStep(membership, terms, transaction.today);
  if (!step) return null;

  if (step.type === 'charge') {
    return insertPayment(transaction, membership.id, {
      ...step.price,
      kind: 'renewal',
      status: 'processing',
      customerRef: membership.customerRef,
      methodRef: membership.methodRef,
    });
  }
  await transitionMembership(transaction, membership, step, null);
  if (step.type === 'reminded') await remindOfRenewal(transaction, membership, terms);
  return null;
}

async function advanceMemberships(context: Context): Promise<void> {
  const priceList = await getPrices(context);
  for (const membership of await listScheduledMemberships(context)) {
    const step = getDueStep(membership, getRenewalTerms(membership, priceList), context.today);
    if (!step) continue;
    try {
      if (step.type !== 'reminded') await closeOpenCheckout(context, membership);
      // The renewal commits before it is charged, so that every retry charges under the same id.
      const renewalId = await runInTransaction(context, (transaction) =>
        applyDueStep(transaction, membership.memberId),
      );
      if (renewalId) await settlePayment(context, renewalId);
    } catch (error) {
      context.log.error(
        { err: error, membershipId: membership.id },
        'Advancing a membership failed',
      );
    }
  }
}

/** Safe to run on several servers at once. What fails for one member waits for the next run. */
export const renewMembershipsJob: Job = {
  name: 'renewMemberships',
  cron: '*/15 * * * *',
  async run(context) {
    await reconcilePayments(context);
    await advanceMemberships(context);
  },
};

/** Runs the job ahead of its schedule, after a change that can make members due. */
export function enqueueRenewals({ db }: Context): Promise<void> {
  return enqueueJob(db, renewMembershipsJob, undefined, { key: renewMembershipsJob.name });
}
