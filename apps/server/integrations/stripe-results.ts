/** Translates Stripe's objects into payment results. */
import type { PaymentStatus } from '@runclub/domain/payment';
import type Stripe from 'stripe';
import type { PaymentResult, SavedMethod } from '../src/features/billing/payment-provider';

type Intent = Stripe.PaymentIntent | Stripe.SetupIntent;

/** The fields that `getSessionResult` needs expanded. */
export const SESSION_EXPANSIONS = ['payment_intent.payment_method', 'setup_intent.payment_method'];

function getExpanded<Resource extends object>(
  field: Resource | string | null | undefined,
): Resource | null {
  return typeof field === 'object' ? field : null;
}

/** `Visa 4242` for a card, and a name such as `Sepa debit` for any other method. */
function getMethodLabel({ card, type }: Stripe.PaymentMethod): string {
  const label = (card ? `${card.brand} ${card.last4}` : type).replaceAll('_', ' ');
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Only a method that is attached to a customer can be charged again. */
function getSavedMethod(intent: Intent | null): SavedMethod | undefined {
  const method = getExpanded(intent?.payment_method);
  if (typeof method?.customer !== 'string') return undefined;
  return { customerRef: method.customer, methodRef: method.id, label: getMethodLabel(method) };
}

function getSessionOutcome(session: Stripe.Checkout.Session): PaymentResult {
  // A card that is declined in Checkout leaves the session open for another attempt.
  if (session.status === 'open') return { status: 'open' };
  if (session.status === 'expired') return { status: 'refused' };

  const intent = getExpanded<Intent>(session.payment_intent ?? session.setup_intent);
  const hasSucceeded =
    session.mode === 'setup' ? intent?.status === 'succeeded' : session.payment_status === 'paid';
  if (hasSucceeded) return { status: 'succeeded', savedMethod: getSavedMethod(intent) };
  const hasFailed = intent?.status === 'requires_payment_method' || intent?.status === 'canceled';
  return { status: hasFailed ? 'failed' : 'processing' };
}

export function getSessionResult(session: Stripe.Checkout.Session): PaymentResult {
  const customerRef = typeof session.customer === 'string' ? session.customer : undefined;
  return { ...getSessionOutcome(session), customerRef };
}

/** Nobody is present for an off-session charge, so one that needs an action has failed. */
export function getChargeStatus({ status }: Stripe.PaymentIntent): PaymentStatus {
  if (status === 'succeeded') return 'succeeded';
  return status === 'processing' ? 'processing' : 'failed';
}
