import { randomUUID } from 'node:crypto';
import type { Input } from '@runclub/contract';
import type { Offer } from '@runclub/contract/features/billing';
import type { PaidPlan } from '@runclub/domain/membership';
import type { CheckoutKind } from '@runclub/domain/payment';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import {
  hasUnsettledPayment,
  loadOwnMembership,
  lockOwnMembership,
  type Membership,
} from './membership-store';
import { checkPayable, listOffers } from './offers';
import { getCancelPath, getPaymentPath } from './payment-page';
import type { CheckoutRequest } from './payment-provider';
import { insertPayment } from './payment-store';
import { getPrices } from './prices';
import { MEMBERSHIP_CHANGED, NO_PRICE, PAYMENT_IN_PROGRESS, PAYMENT_UNAVAILABLE } from './refusals';
import { closeOpenCheckout, describePurchase } from './settle-payment';

async function chooseOffer(
  context: Context,
  membership: Membership,
  requestedPlan?: PaidPlan,
): Promise<Offer> {
  const priceList = await getPrices(context);
  const refusal = checkPayable(membership, priceList, context.today);
  if (refusal) throw new Refusal(refusal);

  const plan = requestedPlan ?? membership.plan;
  const offers = listOffers(membership, priceList, context.today);
  const offer = plan === 'trial' ? offers[0] : offers.find((candidate) => candidate.plan === plan);
  if (!offer) throw new Refusal(NO_PRICE);
  return offer;
}

async function requestCheckout(
  { log, ports }: Context,
  request: CheckoutRequest,
): Promise<{ checkoutRef: string; url: string }> {
  if (!ports.payments) throw new Refusal(PAYMENT_UNAVAILABLE);
  try {
    return await ports.payments.createCheckout(request);
  } catch (error) {
    log.error({ err: error }, 'Creating a checkout failed');
    throw new Refusal(PAYMENT_UNAVAILABLE);
  }
}

/**
 * The checkout is created before its row. After a crash, a lost reply or a lost race, nobody has
 * received its URL, so it expires unpaid.
 */
async function openCheckout(
  context: CallerContext,
  kind: CheckoutKind,
  { membershipId, plan, isInAppBrowser }: Input<'createPayment'>,
): Promise<{ url: string }> {
  const membership = await loadOwnMembership(context, membershipId);
  const offer = await chooseOffer(context, membership, plan);
  if (!(await closeOpenCheckout(context, membership))) throw new Refusal(PAYMENT_UNAVAILABLE);

  const paymentId = randomUUID();
  const url = context.settings.publicUrl + getPaymentPath(paymentId);
  const checkout = await requestCheckout(context, {
    paymentId,
    kind,
    amount: offer.amount,
    currency: offer.currency,
    description: describePurchase(offer),
    email: membership.email,
    customerRef: membership.customerRef,
    returnUrl: url,
    cancelUrl: context.settings.publicUrl + getCancelPath(paymentId),
  });

  await runInTransaction(context, async (transaction) => {
    const locked = await lockOwnMembership(transaction);
    // Also reached if the earlier checkout turned out to be paid.
    if (locked.revision !== membership.revision) throw new Refusal(MEMBERSHIP_CHANGED);
    if (hasUnsettledPayment(locked)) throw new Refusal(PAYMENT_IN_PROGRESS);
    await insertPayment(transaction, membershipId, {
      ...offer,
      id: paymentId,
      kind,
      status: 'open',
      checkoutRef: checkout.checkoutRef,
      checkoutUrl: checkout.url,
      isInAppBrowser,
    });
  });
  return { url };
}

export function createPayment(
  context: CallerContext,
  input: Input<'createPayment'>,
): Promise<{ url: string }> {
  return openCheckout(context, 'checkout', input);
}

export function updatePaymentMethod(
  context: CallerContext,
  input: Input<'updatePaymentMethod'>,
): Promise<{ url: string }> {
  return openCheckout(context, 'methodUpdate', input);
}
