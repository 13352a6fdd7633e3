import type { PaymentProvider } from '../src/features/billing/payment-provider';
import type { Settings } from '../src/settings';

export interface LocalPayments extends PaymentProvider {}

export function createLocalPayments(_settings: Settings): LocalPayments {
  return {};
}
