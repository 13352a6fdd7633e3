import type { Input } from '@runclub/contract';
import type { PaymentStatus } from '@runclub/domain/payment';
import type { UserFields } from '../../dev/factories';
import type { LocalCard } from '../../dev/local-payments';
import { savePrices } from '../../src/features/billing/prices';
import { renewMembershipsJob } from '../../src/features/billing/renew-memberships-job';
import type { TestClub, TestUser } from './test-club';

export type Payer = TestUser & { membershipId: string };

export const PRICES: Input<'setPrices'> = {
  currency: 'USD',
  full: { amount: '30', periodMonths: 1 },
  youth: { amount: '45', periodMonths: 3 },
};

export const CASH = {
  kind: 'cash',
  plan: 'full',
  currency: 'USD',
  amount: '80',
  periodMonths: 3,
} as const;

export async function getMembership(user: TestUser) {
  return (await user.call('getBilling')).membership;
}

/** A user in a club that has `PRICES`. */
export async function addPayer(club: TestClub, fields: Partial<UserFields> = {}): Promise<Payer> {
  await savePrices(club.getContext(), PRICES);
  const user = await club.addUser(fields);
  return { ...user, membershipId: (await getMembership(user)).id };
}

/** Returns the payment's id. */
export async function openCheckout(
  payer: Payer,
  name: 'createPayment' | 'updatePaymentMethod' = 'createPayment',
) {
  const { url } = await payer.call(name, { membershipId: payer.membershipId });
  return url.split('/').at(-1);
}

/** Completes the checkout at the provider, and delivers its callback. */
export function completeCheckout(
  club: TestClub,
  paymentId: string,
  status: PaymentStatus = 'succeeded',
  card?: LocalCard,
) {
  const result = club.payments.completeCheckout(paymentId, status, card);
  return club.payments.sendCallback({ paymentId, result });
}

export async function payMembership(club: TestClub, payer: Payer, status?: PaymentStatus) {
  await completeCheckout(club, await openCheckout(payer), status);
}

export async function saveCard(club: TestClub, payer: Payer, card?: LocalCard) {
  await completeCheckout(club, await openCheckout(payer, 'updatePaymentMethod'), 'succeeded', card);
}

/** Returns the input that undoes the payment. */
export async function recordCashPayment(admin: TestUser, memberId: string) {
  await admin.call('recordPayment', { memberId, ...CASH });
  const { payments } = await admin.call('getMemberBilling', { memberId });
  return { memberId, paymentId: payments[0].id };
}

/** Runs the renewal job, on the morning of `date` if one is given. */
export function runRenewals(club: TestClub, date?: string) {
  if (date) club.clock.set(`${date}T14:00:00Z`);
  return renewMembershipsJob.run(club.getContext());
}
