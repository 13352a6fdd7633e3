import { isSettled, type PaymentStatus } from '@runclub/domain/payment';
import {
  type Callback,
  type ChargeRequest,
  type CheckoutRequest,
  InvalidCallbackError,
  type PaymentEvent,
  type PaymentProvider,
  type PaymentResult,
} from '../src/features/billing/payment-provider';
import { CALLBACK_PATH } from '../src/features/billing/routes';
import { computeKeyedHash } from '../src/keyed-hash';
import type { Settings } from '../src/settings';

export const LOCAL_CHECKOUT_PATH = '/dev/checkout';

const SIGNATURE_HEADER = 'local-signature';

export const LOCAL_CARDS = {
  working: { methodRef: 'local-card', label: 'Visa 4242' },
  /** Succeeds in a checkout, and fails at every renewal. */
  declining: { methodRef: 'local-declining-card', label: 'Visa 0341' },
};
export type LocalCard = keyof typeof LOCAL_CARDS;

/** Keeps payments in memory, by payment id, and settles them on demand. It moves no money. */
export class LocalPayments implements PaymentProvider {
  readonly checkouts = new Map<string, { request: CheckoutRequest; result: PaymentResult }>();
  readonly charges = new Map<string, { request: ChargeRequest; result: PaymentResult }>();
  readonly deletedCustomerRefs = new Set<string>();
  /** While set, every request to the provider rejects with this error. */
  failure: Error | null = null;
  private readonly settings: Settings;

  constructor(settings: Settings) {
    this.settings = settings;
  }

  createCheckout(request: CheckoutRequest): Promise<{ checkoutRef: string; url: string }> {
    return this.runRequest(() => {
      const { paymentId } = request;
      this.checkouts.set(paymentId, { request, result: { status: 'open' } });
      const url = `${this.settings.publicUrl}${LOCAL_CHECKOUT_PATH}/${paymentId}`;
      return { checkoutRef: paymentId, url };
    });
  }

  getCheckout(checkoutRef: string): Promise<PaymentResult> {
    return this.runRequest(() => this.readCheckout(checkoutRef));
  }

  closeCheckout(checkoutRef: string): Promise<PaymentResult> {
    return this.runRequest(() => {
      const result = this.readCheckout(checkoutRef);
      return result.status === 'open' ? this.completeCheckout(checkoutRef, 'refused') : result;
    });
  }

  findCharge({ paymentId }: ChargeRequest): Promise<PaymentResult | null> {
    return this.runRequest(() => this.charges.get(paymentId)?.result ?? null);
  }

  createCharge(request: ChargeRequest): Promise<PaymentResult> {
    return this.runRequest(() => {
      const isDeclined = request.methodRef === LOCAL_CARDS.declining.methodRef;
      const result: PaymentResult = { status: isDeclined ? 'failed' : 'succeeded' };
      this.charges.set(request.paymentId, { request, result });
      return result;
    });
  }

  async deleteCustomer(customerRef: string): Promise<void> {
    await this.runRequest(() => this.deletedCustomerRefs.add(customerRef));
  }

  parseCallback({ body, headers }: Callback): Promise<PaymentEvent> {
    return headers[SIGNATURE_HEADER] === this.signBody(body.toString())
      ? Promise.resolve(JSON.parse(body.toString()) as PaymentEvent)
      : Promise.reject(new InvalidCallbackError(`${SIGNATURE_HEADER} does not match the body`));
  }

  /** Acts as the payer or the bank, and sends no callback. A settled checkout keeps its result. */
  completeCheckout(
    paymentId: string,
    status: PaymentStatus,
    card: LocalCard = 'working',
  ): PaymentResult {
    const checkout = this.checkouts.get(paymentId);
    if (checkout && !isSettled(checkout.result.status)) {
      const customerRef = checkout.request.customerRef ?? `local-customer-${paymentId}`;
      const savedMethod = { ...LOCAL_CARDS[card], customerRef };
      checkout.result = status === 'succeeded' ? { status, savedMethod, customerRef } : { status };
    }
    return this.readCheckout(paymentId);
  }

  async sendCallback(event: PaymentEvent): Promise<void> {
    const body = JSON.stringify(event);
    const response = await fetch(this.settings.publicUrl + CALLBACK_PATH, {
      method: 'POST',
      headers: { [SIGNATURE_HEADER]: this.signBody(body) },
      body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${CALLBACK_PATH} answered ${response.status}: ${text}`);
  }

  /** A checkout from before a restart counts as abandoned. */
  private readCheckout(paymentId: string): PaymentResult {
    return this.checkouts.get(paymentId)?.result ?? { status: 'refused' };
  }

  private signBody(body: string): string {
    return computeKeyedHash(this.settings, 'local-payment-callback', body);
  }

  private runRequest<Result>(handle: () => Result): Promise<Result> {
    return this.failure ? Promise.reject(this.failure) : Promise.resolve(handle());
  }
}

export function createLocalPayments(settings: Settings): LocalPayments {
  return new LocalPayments(settings);
}
