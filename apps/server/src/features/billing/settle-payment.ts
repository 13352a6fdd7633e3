import { PLAN_LABELS } from '@runclub/domain/membership';
import { isSettled, type Price } from '@runclub/domain/payment';
import { formatCount } from '@runclub/domain/text';
import type { Context } from '../../context';
import type { Job } from '../../jobs/job';
import { applyPaymentResult } from './apply-payment-result';
import { findMembership, type Membership } from './membership-store';
import type { PaymentProvider, PaymentResult } from './payment-provider';
import { findPayment, type Payment } from './payment-store';

/** `Full membership, 3 months` */
export function describePurchase({ plan, periodMonths }: Price): string {
  return `${PLAN_LABELS[plan]} membership, ${formatCount(periodMonths, 'month')}`;
}

/** Looks for the charge first, because an earlier attempt may have crashed or lost its reply. */
async function collectRenewal(
  context: Context,
  provider: PaymentProvider,
  payment: Payment,
): Promise<PaymentResult> {
  const { id: paymentId, memberId, amount, currency, customerRef, methodRef } = payment;
  if (!customerRef || !methodRef) throw new Error(`Renewal ${paymentId} has no saved method`);
  const description = describePurchase(payment);
  const request = { paymentId, amount, currency, description, customerRef, methodRef };
  const earlierResult = await provider.findCharge(request);
  if (earlierResult) return earlierResult;

  const membership = memberId ? await findMembership(context, memberId) : null;
  const isLeaving = membership === null || membership.pendingChange !== null;
  return isLeaving ? { status: 'refused' } : provider.createCharge(request);
}

async function requestSettlement(context: Context, payment: Payment): Promise<PaymentResult> {
  const provider = context.ports.payments;
  // With the provider removed from the settings, the payment would block its membership forever.
  if (!provider) return { status: 'refused' };
  return payment.checkoutRef
    ? provider.closeCheckout(payment.checkoutRef)
    : collectRenewal(context, provider, payment);
}

/**
 * Closes a checkout or collects a renewal, and records the result. A delayed payment method leaves
 * the payment `processing`. Idempotent. Call it outside any transaction.
 */
export async function settlePayment(context: Context, paymentId: string): Promise<void> {
  const payment = await findPayment(context.db, paymentId);
  if (!payment || isSettled(payment.status)) return;
  await applyPaymentResult(context, payment, await requestSettlement(context, payment));
}

export const settlePaymentJob: Job<{ paymentId: string }> = {
  name: 'settlePayment',
  run: (context, { paymentId }) => settlePayment(context, paymentId),
};

/** Returns false if the provider is unreachable, which leaves the checkout open. */
export async function closeOpenCheckout(
  context: Context,
  { latestPayment }: Membership,
): Promise<boolean> {
  if (latestPayment?.status !== 'open') return true;
  try {
    await settlePayment(context, latestPayment.id);
    return true;
  } catch (error) {
    context.log.error({ err: error, paymentId: latestPayment.id }, 'Closing a checkout failed');
    return false;
  }
}
