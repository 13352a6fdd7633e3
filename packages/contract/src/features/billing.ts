import type { CalendarDate } from '@runclub/domain/calendar';
import {
  listPlanStatuses,
  MEMBERSHIP_CHANGES,
  MEMBERSHIP_STATUSES,
  type MembershipChange,
  PAID_PLANS,
  type Plan,
  PLANS,
} from '@runclub/domain/membership';
import type { Period } from '@runclub/domain/membership-state';
import { CURRENCIES, type Currency, parseAmount } from '@runclub/domain/money';
import {
  MANUAL_PAYMENT_KINDS,
  type PaymentKind,
  type PaymentStatus,
  type Price,
} from '@runclub/domain/payment';
import type { RefusalReason } from '@runclub/domain/refusal-reason';
import { boolean, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { calendarDate, choice, id, integer, revision, text } from '../fields';
import type { MembershipSummary } from './accounts';

/** What a payment would buy today. */
export type Offer = Price & Period;

export interface Receipt extends Offer {
  id: string;
  kind: PaymentKind;
  paidOn: CalendarDate;
}

export interface PaymentAttempt {
  kind: PaymentKind;
  status: Exclude<PaymentStatus, 'succeeded'>;
}

export interface MembershipDetail extends MembershipSummary {
  /** Rises with every change. */
  revision: number;
  /** The price of the membership's own plan. */
  price: Price | null;
  /** Such as `Visa 4242`. Null without a saved payment method. */
  methodLabel: string | null;
  /** The last day of the trial week, once a booking has started it. */
  trialEndsOn: CalendarDate | null;
  /** The day on which a trial or a past-due membership expires. */
  expiresOn: CalendarDate | null;
  pendingChange: MembershipChange | null;
  availableChanges: MembershipChange[];
  /** Null if a pause or a cancellation applies at once. */
  changeAppliesOn: CalendarDate | null;
  offers: Offer[];
  /** Why the member cannot pay now. */
  paymentRefusal: RefusalReason | null;
  /** The latest payment, while it is unsettled or recently unsuccessful. */
  attempt: PaymentAttempt | null;
}

export interface Billing {
  membership: MembershipDetail | null;
  /** Newest first. */
  payments: Receipt[];
}

export interface PriceList {
  currency: Currency;
  prices: Price[];
  /** Whether the server has a payment provider. */
  acceptsPayments: boolean;
}

/** The members whom new prices make due at once. */
export interface PriceImpact {
  dueCount: number;
  /** Those of them whose saved payment method is charged. */
  chargeCount: number;
}

/** An amount as typed, in the `currency` at the root of the same input. It may be empty. */
const amountText = text(20).test(
  'amount',
  'Enter a plain amount, like 30 or 1200',
  (value, { from }) => {
    const { currency } = from?.[from.length - 1]?.value as { currency: Currency };
    return !value || parseAmount(value, currency) !== null;
  },
);

const periodMonths = integer(1, 12);

/** An empty amount leaves the plan without a price. */
const priceInput = object({ amount: amountText, periodMonths }).required();
const pricesInput = object({ currency: choice(CURRENCIES), full: priceInput, youth: priceInput });

const checkoutInput = object({
  membershipId: id(),
  /** The last page then asks to close the browser, instead of linking to the web app. */
  isInAppBrowser: boolean(),
});

const adminChangeInput = object({
  memberId: id(),
  /** The revision that the admin saw, or 0 for no membership. A stale one is refused. */
  revision: revision(),
});

const CONFLICT_CODES = ['paymentUnavailable', 'paymentInProgress', 'membershipChanged'] as const;

export const billingContract = {
  getBilling: {
    access: 'account',
    input: object({}),
    output: declareOutput<Billing>(),
    offlineDays: 28,
  },
  createPayment: {
    access: 'account',
    // `plan` defaults to the membership's own, and for a trial to the first that has a price.
    input: checkoutInput.shape({ plan: choice(PAID_PLANS).optional() }),
    output: declareOutput<{ url: string }>(),
    refusals: [...CONFLICT_CODES, 'noPrice'],
  },
  updatePaymentMethod: {
    access: 'account',
    input: checkoutInput,
    output: declareOutput<{ url: string }>(),
    refusals: [...CONFLICT_CODES, 'noPrice'],
  },
  requestMembershipChange: {
    access: 'account',
    input: object({ membershipId: id(), change: choice(MEMBERSHIP_CHANGES) }),
    output: NO_OUTPUT,
    refusals: ['changeUnavailable'],
  },
  undoMembershipChange: {
    access: 'account',
    input: object({ membershipId: id() }),
    output: NO_OUTPUT,
    refusals: ['changeApplied'],
  },
  getPrices: {
    access: 'admin',
    input: object({}),
    output: declareOutput<PriceList>(),
  },
  previewPrices: {
    access: 'admin',
    input: pricesInput,
    output: declareOutput<PriceImpact>(),
  },
  setPrices: {
    access: 'admin',
    input: pricesInput,
    output: NO_OUTPUT,
  },
  getMemberBilling: {
    access: 'admin',
    input: object({ memberId: id() }),
    output: declareOutput<Billing & PriceList & { memberName: string }>(),
  },
  editMembership: {
    access: 'admin',
    input: adminChangeInput.shape({
      plan: choice(PLANS),
      status: choice(MEMBERSHIP_STATUSES).test(
        'plan',
        'Choose a status that fits the plan',
        (status, { parent }) => listPlanStatuses((parent as { plan: Plan }).plan).includes(status),
      ),
      renewsOn: calendarDate().nullable(),
    }),
    output: NO_OUTPUT,
    refusals: CONFLICT_CODES,
  },
  recordPayment: {
    access: 'admin',
    input: adminChangeInput.shape({
      kind: choice(MANUAL_PAYMENT_KINDS),
      plan: choice(PAID_PLANS),
      currency: choice(CURRENCIES),
      amount: amountText.min(1, 'Enter the amount'),
      periodMonths,
    }),
    output: NO_OUTPUT,
    refusals: CONFLICT_CODES,
  },
  undoPayment: {
    access: 'admin',
    input: object({ memberId: id(), paymentId: id() }),
    output: NO_OUTPUT,
    refusals: [...CONFLICT_CODES, 'undoUnavailable'],
  },
} as const satisfies FeatureContract;
