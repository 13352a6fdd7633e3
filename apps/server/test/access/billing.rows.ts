import { savePrices } from '../../src/features/billing/prices';
import { CASH, getMembership, PRICES, recordCashPayment } from '../support/billing';
import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, ADMINS, OWNER, SIGNED_IN } from './access-row';

async function arrangeMembership(club: TestClub, member: TestUser) {
  await savePrices(club.getContext(), PRICES);
  return { membershipId: (await getMembership(member)).id };
}

export default {
  getBilling: { allowed: SIGNED_IN, arrange: () => ({}) },
  createPayment: { allowed: OWNER, arrange: arrangeMembership },
  updatePaymentMethod: { allowed: OWNER, arrange: arrangeMembership },
  requestMembershipChange: {
    allowed: ['member', 'suspended'],
    refused: { lapsed: 'changeUnavailable' },
    arrange: async (club, member) => ({
      ...(await arrangeMembership(club, member)),
      change: 'cancel',
    }),
  },
  undoMembershipChange: { allowed: OWNER, arrange: arrangeMembership },
  getPrices: { allowed: ADMINS, arrange: () => ({}) },
  previewPrices: { allowed: ADMINS, arrange: () => PRICES },
  setPrices: { allowed: ADMINS, arrange: () => PRICES },
  getMemberBilling: { allowed: ADMINS, arrange: (_club, { id }) => ({ memberId: id }) },
  editMembership: {
    allowed: ADMINS,
    arrange: (_club, { id }) => ({ memberId: id, plan: 'youth', status: 'paused', renewsOn: null }),
  },
  recordPayment: { allowed: ADMINS, arrange: (_club, { id }) => ({ memberId: id, ...CASH }) },
  undoPayment: {
    allowed: ADMINS,
    arrange: async (club, { id }) => recordCashPayment(await club.addUser({ role: 'admin' }), id),
  },
} satisfies AccessRows;
