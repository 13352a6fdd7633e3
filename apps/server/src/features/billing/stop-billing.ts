import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { findMembership } from './membership-store';
import { replaceSavedMethod } from './saved-method';
import { settlePaymentJob } from './settle-payment';

/** Call before deleting a locked membership. The provider is told once the transaction commits. */
export async function stopBilling(transaction: Context, memberId: string): Promise<void> {
  const membership = await findMembership(transaction, memberId);
  if (!membership) return;
  if (membership.latestPayment) {
    await enqueueJob(transaction.db, settlePaymentJob, { paymentId: membership.latestPayment.id });
  }
  await replaceSavedMethod(transaction, membership, null);
}
