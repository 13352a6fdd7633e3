import type { CalendarDate } from '@runclub/domain/calendar';
import type { MembershipChange, PaidPlan } from '@runclub/domain/membership';
import type { StateBeforePayment } from '@runclub/domain/membership-state';
import type { Currency } from '@runclub/domain/money';
import type { PaymentKind, PaymentStatus } from '@runclub/domain/payment';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BillingTables {
  club: {
    currency: Generated<Currency>;
  };
  prices: {
    plan: PaidPlan;
    amount: number;
    period_months: number;
  };
  memberships: {
    renewal_day: number | null;
    pending_change: MembershipChange | null;
    past_due_since: CalendarDate | null;
    reminded_for: CalendarDate | null;
    trial_granted_on: CalendarDate | null;
    revision: Generated<number>;
    customer_ref: string | null;
    method_ref: string | null;
    method_label: string | null;
    payment_ref: string | null;
  };
  payments: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    membership_id: string | null;
    kind: PaymentKind;
    status: PaymentStatus;
    plan: PaidPlan;
    amount: number;
    currency: Currency;
    period_months: number;
    period_start: CalendarDate | null;
    period_end: CalendarDate | null;
    previous_state: StateBeforePayment | null;
    checkout_ref: string | null;
    checkout_url: string | null;
    customer_ref: string | null;
    method_ref: string | null;
    is_in_app_browser: Generated<boolean>;
    created_at: Date;
  };
}
