import { type InferType, object } from 'yup';
import type { PaymentProvider } from '../src/features/billing/payment-provider';

export const stripeVariables = object({});

export function createStripePayments(
  _variables: InferType<typeof stripeVariables>,
): PaymentProvider | null {
  return null;
}
