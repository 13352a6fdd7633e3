import Stripe from 'stripe';
import {
  type Callback,
  type ChargeRequest,
  type CheckoutRequest,
  InvalidCallbackError,
  type PaymentEvent,
  type PaymentProvider,
  type PaymentResult,
} from '../src/features/billing/payment-provider';
import { getChargeStatus, getSessionResult, SESSION_EXPANSIONS } from './stripe-results';

const { StripeCardError, StripeInvalidRequestError, StripeSignatureVerificationError } =
  Stripe.errors;

/** The object was deleted in the dashboard, or belongs to the account of an earlier API key. */
function isMissingResource(error: unknown): boolean {
  return error instanceof StripeInvalidRequestError && error.code === 'resource_missing';
}

function buildSessionParams(request: CheckoutRequest): Stripe.Checkout.SessionCreateParams {
  const { paymentId, description, customerRef } = request;
  const currency = request.currency.toLowerCase();
  const common: Stripe.Checkout.SessionCreateParams = {
    client_reference_id: paymentId,
    success_url: request.returnUrl,
    cancel_url: request.cancelUrl,
    ...(customerRef
      ? { customer: customerRef }
      : { customer_creation: 'always', customer_email: request.email }),
  };
  if (request.kind === 'methodUpdate') return { ...common, mode: 'setup', currency };

  const price = { currency, unit_amount: request.amount, product_data: { name: description } };
  return {
    ...common,
    mode: 'payment',
    line_items: [{ quantity: 1, price_data: price }],
    payment_intent_data: {
      description,
      setup_future_usage: 'off_session',
      metadata: { paymentId },
    },
  };
}

export class StripeProvider implements PaymentProvider {
  private readonly stripe: Stripe;
  private readonly webhookSecret: string;

  constructor(stripe: Stripe, webhookSecret: string) {
    this.stripe = stripe;
    this.webhookSecret = webhookSecret;
  }

  async createCheckout(request: CheckoutRequest): Promise<{ checkoutRef: string; url: string }> {
    try {
      const { id, url } = await this.stripe.checkout.sessions.create(buildSessionParams(request));
      if (!url) throw new Error(`Checkout session ${id} has no url`);
      return { checkoutRef: id, url };
    } catch (error) {
      if (!request.customerRef || !isMissingResource(error)) throw error;
      return this.createCheckout({ ...request, customerRef: null });
    }
  }

  async getCheckout(checkoutRef: string): Promise<PaymentResult> {
    try {
      const { sessions } = this.stripe.checkout;
      return getSessionResult(await sessions.retrieve(checkoutRef, { expand: SESSION_EXPANSIONS }));
    } catch (error) {
      if (!isMissingResource(error)) throw error;
      return { status: 'refused' };
    }
  }

  async closeCheckout(checkoutRef: string): Promise<PaymentResult> {
    try {
      return getSessionResult(await this.stripe.checkout.sessions.expire(checkoutRef));
    } catch (error) {
      // Stripe expires only an open session, and rejects any other as an invalid request.
      if (!(error instanceof StripeInvalidRequestError)) throw error;
      return this.getCheckout(checkoutRef);
    }
  }

  /** Lists instead of searching, because Stripe's search lags behind its writes. */
  async findCharge({ paymentId, customerRef }: ChargeRequest): Promise<PaymentResult | null> {
    try {
      const intents = this.stripe.paymentIntents.list({ customer: customerRef, limit: 100 });
      for await (const intent of intents) {
        if (intent.metadata.renewalId === paymentId) return { status: getChargeStatus(intent) };
      }
    } catch (error) {
      if (!isMissingResource(error)) throw error;
    }
    return null;
  }

  async createCharge(request: ChargeRequest): Promise<PaymentResult> {
    try {
      const intent = await this.stripe.paymentIntents.create(
        {
          amount: request.amount,
          currency: request.currency.toLowerCase(),
          description: request.description,
          customer: request.customerRef,
          payment_method: request.methodRef,
          off_session: true,
          confirm: true,
          metadata: { renewalId: request.paymentId },
        },
        { idempotencyKey: request.paymentId },
      );
      return { status: getChargeStatus(intent) };
    } catch (error) {
      // Only these two errors prove that nothing was charged.
      if (error instanceof StripeCardError || error instanceof StripeInvalidRequestError) {
        return { status: 'failed' };
      }
      throw error;
    }
  }

  async deleteCustomer(customerRef: string): Promise<void> {
    try {
      await this.stripe.customers.del(customerRef);
    } catch (error) {
      if (!isMissingResource(error)) throw error;
    }
  }

  async parseCallback(callback: Callback): Promise<PaymentEvent | null> {
    const event = this.verifyEvent(callback);
    switch (event.type) {
      case 'checkout.session.completed':
      case 'checkout.session.async_payment_succeeded':
      case 'checkout.session.async_payment_failed':
      case 'checkout.session.expired': {
        // The event's copy of the session may be stale, and lacks the payment method.
        const { id, client_reference_id: paymentId } = event.data.object;
        return paymentId ? { paymentId, result: await this.getCheckout(id) } : null;
      }
      case 'payment_intent.succeeded':
      case 'payment_intent.payment_failed': {
        // A checkout's intent has no `renewalId`: its outcome is that of its session.
        const intent = event.data.object;
        const paymentId = intent.metadata.renewalId;
        return paymentId ? { paymentId, result: { status: getChargeStatus(intent) } } : null;
      }
      default:
        return null;
    }
  }

  private verifyEvent({ body, headers }: Callback): Stripe.Event {
    try {
      const signature = headers['stripe-signature'] ?? '';
      return this.stripe.webhooks.constructEvent(body, signature, this.webhookSecret);
    } catch (error) {
      if (!(error instanceof StripeSignatureVerificationError)) throw error;
      throw new InvalidCallbackError('The stripe-signature header does not match the body');
    }
  }
}
