import { getNextPeriod } from '@runclub/domain/membership-state';
import { isLaterStatus, isSettled, type Price } from '@runclub/domain/payment';
import { type Context, runInTransaction } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { notifyPaymentFailed, notifyPaymentReceived } from './membership-notices';
import { lockMembership, type Membership } from './membership-store';
import type { PaymentResult } from './payment-provider';
import { type Payment, savePaymentStatus } from './payment-store';
import { deleteCustomerJob, replaceSavedMethod } from './saved-method';
import { transitionMembership } from './transition-membership';

/** Gives a locked membership the one period that a succeeded payment buys. */
export async function grantPeriod(
  transaction: Context,
  membership: Membership,
  payment: Price & { id: string },
  actorId: string | null,
): Promise<void> {
  const { plan, periodMonths } = payment;
  const period = getNextPeriod(membership, periodMonths, transaction.today);
  await transaction.db
    .updateTable('payments')
    .set({ period_start: period.startsOn, period_end: period.renewsOn })
    .where('id', '=', payment.id)
    .execute();
  const event = { type: 'paymentSucceeded', plan, periodMonths } as const;
  await transitionMembership(transaction, membership, event, actorId);
  await notifyPaymentReceived(transaction, membership, payment, period.renewsOn);
}

async function applyToMembership(
  transaction: Context,
  membership: Membership,
  payment: Payment,
  { status, savedMethod }: PaymentResult,
): Promise<void> {
  if (savedMethod) await replaceSavedMethod(transaction, membership, savedMethod);
  if (payment.kind === 'methodUpdate') return;

  if (status === 'succeeded') await grantPeriod(transaction, membership, payment, null);
  if (status === 'failed') {
    const after = await transitionMembership(
      transaction,
      membership,
      { type: 'paymentMissed' },
      null,
    );
    // Becoming past due has a notice of its own.
    if (after.status === membership.status) await notifyPaymentFailed(transaction, membership);
  }
}

/** A customer holds the member's email, and erasure finds only the one of a saved method. */
async function deleteUnusedCustomer(
  { db }: Context,
  membership: Membership | null,
  { status, savedMethod, customerRef }: PaymentResult,
): Promise<void> {
  const keptRef = membership && (savedMethod?.customerRef ?? membership.customerRef);
  if (customerRef && customerRef !== keptRef && isSettled(status)) {
    await enqueueJob(db, deleteCustomerJob, { customerRef });
  }
}

/** Records what the provider reports. Results may repeat, overlap and arrive in any order. */
export async function applyPaymentResult(
  context: Context,
  payment: Payment,
  result: PaymentResult,
): Promise<void> {
  if (!isLaterStatus(result.status, payment.status)) return;

  await runInTransaction(context, async (transaction) => {
    const { db, log } = transaction;
    const membership = payment.memberId
      ? await lockMembership(transaction, payment.memberId)
      : null;
    const stored = await db
      .selectFrom('payments')
      .select('status')
      .where('id', '=', payment.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (!isLaterStatus(result.status, stored.status)) return;

    await savePaymentStatus(db, payment.id, result.status);
    await deleteUnusedCustomer(transaction, membership, result);
    if (membership) {
      await applyToMembership(transaction, membership, payment, result);
    } else if (result.status === 'succeeded' && payment.kind !== 'methodUpdate') {
      log.warn({ paymentId: payment.id }, 'A payment succeeded after its member was erased');
    }
  });
}
