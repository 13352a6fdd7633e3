import type { IncomingHttpHeaders } from 'node:http';
import type { Money } from '@runclub/domain/money';
import type { CheckoutKind, PaymentStatus } from '@runclub/domain/payment';

export interface SavedMethod {
  customerRef: string;
  methodRef: string;
  /** For the member to recognize, such as `Visa 4242`. */
  label: string;
}

export interface PaymentResult {
  status: PaymentStatus;
  /** Set if a checkout succeeded and its method can be charged again. */
  savedMethod?: SavedMethod;
  /** Set if a checkout has a customer, whether or not it saved a method. */
  customerRef?: string;
}

export interface PaymentEvent {
  paymentId: string;
  result: PaymentResult;
}

export interface CheckoutRequest extends Money {
  paymentId: string;
  kind: CheckoutKind;
  description: string;
  email: string;
  /** Null until one of the member's checkouts has succeeded. */
  customerRef: string | null;
  returnUrl: string;
  cancelUrl: string;
}

export interface ChargeRequest extends Money {
  paymentId: string;
  description: string;
  customerRef: string;
  methodRef: string;
}

export interface Callback {
  body: Buffer;
  headers: IncomingHttpHeaders;
}

export class InvalidCallbackError extends Error {}

/** A rejection means that the outcome is unknown: the provider may or may not have acted. */
export interface PaymentProvider {
  /** Creates a page at the provider, on which the member pays or saves a method. */
  createCheckout(request: CheckoutRequest): Promise<{ checkoutRef: string; url: string }>;
  getCheckout(checkoutRef: string): Promise<PaymentResult>;
  /** Makes an open page unpayable. The result tells whether the member completed it first. */
  closeCheckout(checkoutRef: string): Promise<PaymentResult>;
  /** Null if the provider has no charge for `request.paymentId`. */
  findCharge(request: ChargeRequest): Promise<PaymentResult | null>;
  /** Charges a saved method. Overlapping calls with one `paymentId` must charge only once. */
  createCharge(request: ChargeRequest): Promise<PaymentResult>;
  /** Removes the member's address and saved methods. Idempotent. */
  deleteCustomer(customerRef: string): Promise<void>;
  /** Null for an event about anything else. Rejects a bad signature with InvalidCallbackError. */
  parseCallback(callback: Callback): Promise<PaymentEvent | null>;
}
