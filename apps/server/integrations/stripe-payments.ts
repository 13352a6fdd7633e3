import Stripe from 'stripe';
import { type InferType, object, type StringSchema } from 'yup';
import type { PaymentProvider } from '../src/features/billing/payment-provider';
import { defineVariable, hasProtocol } from '../src/settings';
import { StripeProvider } from './stripe-provider';

/** The SDK's default is 80 seconds, and a member is waiting for the payment page. */
const TIMEOUT_MS = 6000;

/** A variable that is required only if `otherName` is set. */
function definePairedVariable(
  variable: StringSchema<string>,
  otherName: string,
): StringSchema<string | undefined> {
  return variable
    .optional()
    .test(
      'paired',
      `\${path} is missing: set it together with ${otherName}, or set neither`,
      (value, { parent }) => Boolean(value) || !(parent as NodeJS.ProcessEnv)[otherName],
    );
}

export const stripeVariables = object({
  STRIPE_SECRET_KEY: definePairedVariable(
    defineVariable('a Stripe API key that starts with sk_ or rk_', (key) => /^[sr]k_/.test(key)),
    'STRIPE_WEBHOOK_SECRET',
  ),
  STRIPE_WEBHOOK_SECRET: definePairedVariable(
    defineVariable('a Stripe signing secret that starts with whsec_', (secret) =>
      secret.startsWith('whsec_'),
    ),
    'STRIPE_SECRET_KEY',
  ),
  STRIPE_API_URL: defineVariable('the origin of a proxy for Stripe’s API', (url) =>
    hasProtocol(url, ['http:', 'https:']),
  ).optional(),
});

function parseApiAddress(apiUrl: string): Stripe.StripeConfig {
  const { protocol, hostname, port } = new URL(apiUrl);
  return protocol === 'https:'
    ? { protocol: 'https', host: hostname, port: port || 443 }
    : { protocol: 'http', host: hostname, port: port || 80 };
}

/** Null if Stripe is not configured. */
export function createStripePayments(
  variables: InferType<typeof stripeVariables>,
): PaymentProvider | null {
  const { STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET, STRIPE_API_URL } = variables;
  if (!STRIPE_SECRET_KEY || !STRIPE_WEBHOOK_SECRET) return null;
  const stripe = new Stripe(STRIPE_SECRET_KEY, {
    ...(STRIPE_API_URL ? parseApiAddress(STRIPE_API_URL) : {}),
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
  return new StripeProvider(stripe, STRIPE_WEBHOOK_SECRET);
}
