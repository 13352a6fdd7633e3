import { describe, expect } from 'vitest';
import { createStripePayments, stripeVariables } from '../integrations/stripe-payments';
import { savePrices } from '../src/features/billing/prices';
import { parseVariables } from '../src/settings';
import { addPayer, getMembership, openCheckout, PRICES, runRenewals } from './support/billing';
import { test as baseTest } from './support/fixtures';
import {
  createStripeEvent,
  DECLINED_METHOD,
  DELAYED_METHOD,
  startStripeServer,
  type StripeServer,
} from './support/stripe-server';

const CREATE_SESSION = 'POST /v1/checkout/sessions';
const CREATE_INTENT = 'POST /v1/payment_intents';
const COMPLETED = 'checkout.session.completed';

const test = baseTest.extend<{ stripe: StripeServer }>({
  stripe: async ({ club }, provide) => {
    const stripe = await startStripeServer();
    club.getContext().ports.payments = createStripePayments(stripe.variables);
    await provide(stripe);
    await stripe.stop();
  },
});

/** Returns the response's status. */
async function postCallback(club, request) {
  return (await fetch(`${club.url}/pay/callback`, request)).status;
}

async function sendEvent(club, type, object) {
  expect(await postCallback(club, createStripeEvent(type, object))).toBe(200);
}

function getLastParams(stripe, route) {
  return stripe.requests.findLast((request) => request.route === route).params;
}

async function addTrialInCheckout(club) {
  const payer = await addPayer(club, { plan: 'trial' });
  return { ...payer, paymentId: await openCheckout(payer) };
}

/** A member who has paid until 1 April with `methodId`. */
async function addPaidMember(club, stripe, methodId?) {
  const payer = await addTrialInCheckout(club);
  await sendEvent(club, COMPLETED, stripe.completeSession({ methodId }));
  return payer;
}

describe('the Stripe settings', () => {
  baseTest('are optional', () => {
    const variables = parseVariables(stripeVariables, { STRIPE_SECRET_KEY: '' });
    expect(createStripePayments(variables)).toBeNull();
  });

  baseTest.for([
    [{ STRIPE_SECRET_KEY: 'sk_test_1' }, 'STRIPE_WEBHOOK_SECRET is missing'],
    [{ STRIPE_WEBHOOK_SECRET: 'whsec_1' }, 'STRIPE_SECRET_KEY is missing'],
    [{ STRIPE_SECRET_KEY: 'pk_test_1' }, 'STRIPE_SECRET_KEY must be'],
  ])('reject %o', ([environment, message]) => {
    expect(() => parseVariables(stripeVariables, environment)).toThrow(message);
  });
});

describe('a Checkout session', () => {
  test('has the price, and saves the method for renewals', async ({ club, stripe }) => {
    const { paymentId, email } = await addTrialInCheckout(club);
    expect(getLastParams(stripe, CREATE_SESSION)).toMatchObject({
      mode: 'payment',
      client_reference_id: paymentId,
      customer_creation: 'always',
      customer_email: email,
      success_url: `${club.url}/pay/${paymentId}`,
      'line_items[0][price_data][currency]': 'usd',
      'line_items[0][price_data][unit_amount]': '3000',
      'payment_intent_data[setup_future_usage]': 'off_session',
    });
  });

  test('counts yen in whole units', async ({ club, stripe }) => {
    const payer = await addPayer(club);
    const full = { amount: '4000', periodMonths: 1 };
    await savePrices(club.getContext(), { ...PRICES, currency: 'JPY', full });
    await openCheckout(payer);
    expect(getLastParams(stripe, CREATE_SESSION)).toMatchObject({
      'line_items[0][price_data][unit_amount]': '4000',
    });
  });

  test('that is paid activates the membership and saves the card', async ({ club, stripe }) => {
    expect(await getMembership(await addPaidMember(club, stripe))).toMatchObject({
      status: 'active',
      renewsOn: '2027-04-01',
      methodLabel: 'Visa 4242',
    });
  });

  test('that is completed but unpaid grants nothing', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    await sendEvent(club, COMPLETED, stripe.completeSession({ intentStatus: 'processing' }));
    expect(await getMembership(payer)).toMatchObject({
      status: 'trial',
      attempt: { status: 'processing' },
    });
  });

  test.for([
    ['async_payment_succeeded', 'succeeded', { status: 'active' }],
    ['async_payment_failed', 'requires_payment_method', { attempt: { status: 'failed' } }],
  ])('settles with %s', async ([type, intentStatus, expected], { club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    await sendEvent(club, COMPLETED, stripe.completeSession({ intentStatus: 'processing' }));
    await sendEvent(club, `checkout.session.${type}`, stripe.completeSession({ intentStatus }));
    expect(await getMembership(payer)).toMatchObject(expected);
  });

  test('that expires is refused', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    const session = Object.assign(stripe.getLatestSession(), { status: 'expired' });
    await sendEvent(club, 'checkout.session.expired', session);
    expect((await getMembership(payer)).attempt.status).toBe('refused');
  });

  test('stays open after a declined card', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    const metadata = { paymentId: stripe.getLatestSession().client_reference_id };
    const intent = { status: 'requires_payment_method', metadata };
    await sendEvent(club, 'payment_intent.payment_failed', intent);
    expect((await getMembership(payer)).attempt.status).toBe('open');
  });

  test('is expired when the member opens another', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    const firstSession = stripe.getLatestSession();
    await openCheckout(payer);
    expect(firstSession.status).toBe('expired');
  });

  test('is settled by the job if its event never arrives', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    stripe.completeSession();
    await runRenewals(club, '2027-03-02');
    expect((await getMembership(payer)).status).toBe('active');
  });

  test('in setup mode replaces the card of the same customer', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe);
    const { customer } = stripe.getLatestSession();
    await openCheckout(payer, 'updatePaymentMethod');
    await sendEvent(club, COMPLETED, stripe.completeSession({ methodId: 'pm_2', last4: '1881' }));
    expect(getLastParams(stripe, CREATE_SESSION)).toMatchObject({ mode: 'setup', customer });
    expect((await getMembership(payer)).methodLabel).toBe('Visa 1881');
  });

  test('gets a new customer if the old one was deleted', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe);
    stripe.deletedCustomers.add(stripe.getLatestSession().customer);
    await openCheckout(payer);
    expect(getLastParams(stripe, CREATE_SESSION)).toMatchObject({ customer_creation: 'always' });
  });

  test('is unavailable if Stripe does not answer', async ({ club, stripe }) => {
    stripe.routesWithLostReply.add(CREATE_SESSION);
    await expect(addTrialInCheckout(club)).rejects.toThrow('Payment is unavailable, try later');
  });
});

describe('a Stripe event', () => {
  const INVALID_REQUESTS = {
    unsigned: (session) => ({ ...createStripeEvent(COMPLETED, session), headers: {} }),
    'signed with another secret': (session) => createStripeEvent(COMPLETED, session, 'whsec_other'),
    'signed for another body': (session) => ({
      ...createStripeEvent(COMPLETED, session),
      headers: createStripeEvent(COMPLETED, {}).headers,
    }),
    empty: () => ({ method: 'POST' }),
  };

  test.for(Object.keys(INVALID_REQUESTS))(
    'that is %s changes nothing',
    async (kind, { club, stripe }) => {
      const payer = await addTrialInCheckout(club);
      const before = await payer.call('getBilling');
      expect(await postCallback(club, INVALID_REQUESTS[kind](stripe.completeSession()))).toBe(400);
      expect(await payer.call('getBilling')).toEqual(before);
    },
  );

  test('that repeats buys one period', async ({ club, stripe }) => {
    const payer = await addTrialInCheckout(club);
    const session = stripe.completeSession();
    await Promise.all([1, 2, 3].map(() => sendEvent(club, COMPLETED, session)));
    expect((await getMembership(payer)).renewsOn).toBe('2027-04-01');
  });

  test('about another of the club’s sales is acknowledged and ignored', async ({
    club,
    stripe,
  }) => {
    const payer = await addTrialInCheckout(club);
    const session = { ...stripe.completeSession(), client_reference_id: 'shirt-order-7' };
    await sendEvent(club, COMPLETED, session);
    expect((await getMembership(payer)).status).toBe('trial');
  });
});

describe('a Stripe renewal', () => {
  test('charges the saved method off-session', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe);
    await runRenewals(club, '2027-04-01');
    const [receipt] = (await payer.call('getBilling')).payments;
    expect(stripe.requests.at(-1)).toMatchObject({
      idempotencyKey: receipt.id,
      params: { amount: '3000', payment_method: 'pm_visa', off_session: 'true', confirm: 'true' },
    });
  });

  test('that is declined makes the membership past due', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe, DECLINED_METHOD);
    await runRenewals(club, '2027-04-01');
    expect((await getMembership(payer)).status).toBe('pastDue');
  });

  test.for([
    ['succeeded', 'succeeded', { renewsOn: '2027-05-01' }],
    ['payment_failed', 'requires_payment_method', { status: 'pastDue' }],
  ])('by a delayed method settles with %s', async ([type, status, expected], { club, stripe }) => {
    const payer = await addPaidMember(club, stripe, DELAYED_METHOD);
    await runRenewals(club, '2027-04-01');
    await sendEvent(club, `payment_intent.${type}`, { ...stripe.intents[0], status });
    expect(await getMembership(payer)).toMatchObject(expected);
  });

  test('with a lost reply is not repeated after its key has expired', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe);
    stripe.routesWithLostReply.add(CREATE_INTENT);
    await runRenewals(club, '2027-04-01');

    stripe.routesWithLostReply.clear();
    stripe.expireIdempotencyKeys();
    await runRenewals(club, '2027-04-03');

    expect(stripe.intents).toHaveLength(1);
    expect((await getMembership(payer)).renewsOn).toBe('2027-05-01');
  });

  test('is not held against the member if our API key is wrong', async ({ club, stripe }) => {
    const payer = await addPaidMember(club, stripe);
    const variables = { ...stripe.variables, STRIPE_SECRET_KEY: 'sk_test_revoked' };
    club.getContext().ports.payments = createStripePayments(variables);
    await runRenewals(club, '2027-04-01');
    expect((await getMembership(payer)).status).toBe('active');
  });
});

test('deleting an account deletes the Stripe customer', async ({ club, stripe }) => {
  const payer = await addPaidMember(club, stripe);
  await payer.call('deleteAccount');
  await club.runQueuedJobs();
  expect([...stripe.deletedCustomers]).toEqual([stripe.getLatestSession().customer]);
});

describe('a customer without a saved method', () => {
  test.for([{ intentStatus: 'requires_payment_method' }, { isReusable: false }])(
    'is deleted once the checkout settles (%o)',
    async (outcome, { club, stripe }) => {
      await addTrialInCheckout(club);
      await sendEvent(club, COMPLETED, stripe.completeSession(outcome));
      await club.runQueuedJobs();
      expect([...stripe.deletedCustomers]).toEqual([stripe.getLatestSession().customer]);
    },
  );

  test('is kept while the bank is processing', async ({ club, stripe }) => {
    await addTrialInCheckout(club);
    await sendEvent(club, COMPLETED, stripe.completeSession({ intentStatus: 'processing' }));
    await club.runQueuedJobs();
    expect(stripe.deletedCustomers.size).toBe(0);
  });
});

test('a failed checkout keeps the customer of the saved method', async ({ club, stripe }) => {
  await openCheckout(await addPaidMember(club, stripe));
  await sendEvent(club, COMPLETED, stripe.completeSession({ intentStatus: 'canceled' }));
  await club.runQueuedJobs();
  expect(stripe.deletedCustomers.size).toBe(0);
});
