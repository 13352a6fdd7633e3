import type { PaidPlan } from './membership';
import { formatMoney, type Money } from './money';

export const MANUAL_PAYMENT_KINDS = ['cash', 'bank'] as const;
export type ManualPaymentKind = (typeof MANUAL_PAYMENT_KINDS)[number];

/** A member completes these on the provider's page. A `methodUpdate` charges nothing. */
export type CheckoutKind = 'checkout' | 'methodUpdate';

export type PaymentKind = CheckoutKind | 'renewal' | ManualPaymentKind;

export function isManualPayment(kind: PaymentKind): boolean {
  return MANUAL_PAYMENT_KINDS.some((manualKind) => manualKind === kind);
}

/** `open` waits for the member, and `processing` for the provider. The others are settled. */
export type PaymentStatus = 'open' | 'processing' | 'refused' | 'failed' | 'succeeded';

const STATUS_RANKS: Record<PaymentStatus, number> = {
  open: 0,
  processing: 1,
  refused: 2,
  failed: 2,
  succeeded: 3,
};

/** A status only moves forward, which makes repeated and reordered events harmless. */
export function isLaterStatus(reported: PaymentStatus, stored: PaymentStatus): boolean {
  return STATUS_RANKS[reported] > STATUS_RANKS[stored];
}

export function isSettled(status: PaymentStatus): boolean {
  return isLaterStatus(status, 'processing');
}

export interface Price extends Money {
  plan: PaidPlan;
  periodMonths: number;
}

/** `a month`, `every 3 months` or `a year` */
function formatFrequency(periodMonths: number): string {
  if (periodMonths === 1) return 'a month';
  return periodMonths === 12 ? 'a year' : `every ${periodMonths} months`;
}

/** `$30.00 a month` */
export function formatPrice(price: Price): string {
  return `${formatMoney(price)} ${formatFrequency(price.periodMonths)}`;
}
