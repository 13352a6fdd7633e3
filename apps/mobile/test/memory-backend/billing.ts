import type { Billing, PriceList, Receipt } from '@runclub/contract/features/billing';
import { type MembershipChange, PAID_PLANS } from '@runclub/domain/membership';
import { parseAmount } from '@runclub/domain/money';
import { createId, type MemoryFunctions, type Store } from './store';

export const PAYMENT_URL = 'https://club.example.com/pay/payment';
export const METHOD_UPDATE_URL = 'https://club.example.com/pay/method-update';

const PERIOD = { startsOn: '2027-03-09', renewsOn: '2027-04-09' };

export function createBillingFunctions(store: Store): MemoryFunctions {
  const priceList: PriceList = {
    currency: 'USD',
    acceptsPayments: true,
    prices: [
      { plan: 'full', amount: 3000, currency: 'USD', periodMonths: 1 },
      { plan: 'youth', amount: 1500, currency: 'USD', periodMonths: 1 },
    ],
  };
  const payments: Receipt[] = [];
  let pendingChange: MembershipChange | null = null;

  function getBilling(): Billing {
    const { membership } = store.account;
    return {
      payments,
      membership: membership && {
        ...membership,
        revision: 0,
        price: priceList.prices.find(({ plan }) => plan === membership.plan) ?? null,
        methodLabel: null,
        trialEndsOn: null,
        expiresOn: null,
        pendingChange,
        availableChanges: ['pause', 'cancel'],
        changeAppliesOn: membership.renewsOn,
        offers: priceList.prices.map((price) => ({ ...price, ...PERIOD })),
        paymentRefusal: null,
        attempt: null,
      },
    };
  }

  return {
    getBilling,
    createPayment: () => ({ url: PAYMENT_URL }),
    updatePaymentMethod: () => ({ url: METHOD_UPDATE_URL }),
    requestMembershipChange({ change }) {
      pendingChange = change;
    },
    undoMembershipChange() {
      pendingChange = null;
    },
    getPrices: () => priceList,
    previewPrices: () => ({ dueCount: 0, chargeCount: 0 }),
    setPrices({ currency, ...plans }) {
      priceList.currency = currency;
      priceList.prices = PAID_PLANS.filter((plan) => plans[plan].amount).map((plan) => ({
        plan,
        currency,
        amount: parseAmount(plans[plan].amount, currency),
        periodMonths: plans[plan].periodMonths,
      }));
    },
    getMemberBilling: () => ({
      ...getBilling(),
      ...priceList,
      memberName: store.account.displayName,
    }),
    editMembership({ plan, status, renewsOn }) {
      Object.assign(store.account.membership, { plan, status, renewsOn });
    },
    undoPayment() {
      payments.shift();
    },
    recordPayment({ kind, plan, amount, currency, periodMonths }) {
      payments.unshift({
        ...PERIOD,
        id: createId(900 + payments.length),
        paidOn: PERIOD.startsOn,
        kind,
        plan,
        amount: parseAmount(amount, currency),
        currency,
        periodMonths,
      });
    },
  };
}
