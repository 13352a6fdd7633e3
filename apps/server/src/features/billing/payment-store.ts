import { id as idField } from '@runclub/contract/fields';
import type { StateBeforePayment } from '@runclub/domain/membership-state';
import {
  isSettled,
  type PaymentKind,
  type PaymentStatus,
  type Price,
} from '@runclub/domain/payment';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';

export interface Payment extends Price {
  id: string;
  /** Null once the member has been erased. */
  memberId: string | null;
  kind: PaymentKind;
  status: PaymentStatus;
  checkoutRef: string | null;
  checkoutUrl: string | null;
  customerRef: string | null;
  methodRef: string | null;
  isInAppBrowser: boolean;
  createdAt: Date;
}

type NewPayment = Price &
  Pick<Payment, 'kind' | 'status'> &
  Partial<Omit<Payment, 'memberId' | 'createdAt'>> & { previousState?: StateBeforePayment | null };

function listPayments(db: Database, condition: Expression<SqlBool>): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .select((eb) => [
      'id',
      'kind',
      'status',
      'plan',
      'amount',
      'currency',
      'period_months as periodMonths',
      'checkout_ref as checkoutRef',
      'checkout_url as checkoutUrl',
      'customer_ref as customerRef',
      'method_ref as methodRef',
      'is_in_app_browser as isInAppBrowser',
      'created_at as createdAt',
      eb
        .selectFrom('memberships')
        .select('member_id')
        .whereRef('memberships.id', '=', 'membership_id')
        .as('memberId'),
    ])
    .where(condition)
    .execute();
}

/** `paymentId` may come from a URL or a callback, so it need not be a valid id. */
export async function findPayment(db: Database, paymentId: string): Promise<Payment | null> {
  if (!idField().isValidSync(paymentId)) return null;
  const [payment] = await listPayments(db, sql`id = ${paymentId}`);
  return payment ?? null;
}

export function listUnsettledPayments(db: Database): Promise<Payment[]> {
  return listPayments(db, sql`status in ('open', 'processing')`);
}

/** Needs the membership's lock. Returns the id of the payment, which becomes the latest. */
export async function insertPayment(
  { db, now }: Context,
  membershipId: string,
  payment: NewPayment,
): Promise<string> {
  const { id } = await db
    .insertInto('payments')
    .values({
      id: payment.id,
      membership_id: membershipId,
      kind: payment.kind,
      status: payment.status,
      plan: payment.plan,
      amount: payment.amount,
      currency: payment.currency,
      period_months: payment.periodMonths,
      checkout_ref: payment.checkoutRef,
      checkout_url: payment.checkoutUrl,
      customer_ref: payment.customerRef,
      method_ref: payment.methodRef,
      is_in_app_browser: payment.isInAppBrowser,
      previous_state: payment.previousState,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('memberships')
    .set({ payment_ref: id })
    .where('id', '=', membershipId)
    .execute();
  return id;
}

/** These lead to the payer at the provider, and a payment's row outlives the payer's account. */
const CLEARED_REFERENCES = {
  checkout_ref: null,
  checkout_url: null,
  customer_ref: null,
  method_ref: null,
};

export async function savePaymentStatus(
  db: Database,
  paymentId: string,
  status: PaymentStatus,
): Promise<void> {
  await db
    .updateTable('payments')
    .set({ status, ...(isSettled(status) && CLEARED_REFERENCES) })
    .where('id', '=', paymentId)
    .execute();
}
