import { addDays } from '@runclub/domain/calendar';
import { REMINDER_DAYS, type ScheduledMembership } from '@runclub/domain/membership-schedule';
import type { MembershipState } from '@runclub/domain/membership-state';
import { isSettled, type PaymentKind, type PaymentStatus } from '@runclub/domain/payment';
import { type Expression, sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { convertToClubTime } from '../../club-time';
import type { CallerContext, Context } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { selectTrialBookings } from '../bookings/candidates';
import { lockFamilyBookings } from '../bookings/release';

export interface Membership extends ScheduledMembership {
  id: string;
  memberId: string;
  email: string;
  revision: number;
  customerRef: string | null;
  methodRef: string | null;
  methodLabel: string | null;
  /** No payment starts while another is unsettled, so only this one can be. */
  latestPayment: { id: string; kind: PaymentKind; status: PaymentStatus; createdAt: string } | null;
}

export function hasUnsettledPayment({ latestPayment }: Membership): boolean {
  return latestPayment !== null && !isSettled(latestPayment.status);
}

async function listMemberships(
  { db, settings }: Context,
  condition: Expression<SqlBool>,
): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('members', 'members.id', 'member_id')
    .leftJoin('users', 'users.id', 'member_id')
    .select((eb) => [
      'memberships.id',
      'member_id as memberId',
      'members.email',
      'users.created_at as claimedAt',
      'plan',
      'status',
      'renews_on as renewsOn',
      'renewal_day as renewalDay',
      'pending_change as pendingChange',
      'past_due_since as pastDueSince',
      'reminded_for as remindedFor',
      'trial_granted_on as trialGrantedOn',
      'revision',
      'customer_ref as customerRef',
      'method_ref as methodRef',
      'method_label as methodLabel',
      selectTrialBookings().as('trialBookings'),
      jsonObjectFrom(
        eb
          .selectFrom('payments')
          .select(['payments.id', 'kind', 'payments.status', 'payments.created_at as createdAt'])
          .whereRef('payments.id', '=', 'payment_ref'),
      ).as('latestPayment'),
    ])
    .where(condition)
    .execute();
  return rows.map(({ claimedAt, ...row }) => ({
    ...row,
    claimedOn: claimedAt && convertToClubTime(claimedAt, settings.timeZone).date,
  }));
}

/** A superset of the memberships for which a step is due today. */
export function listScheduledMemberships(context: Context): Promise<Membership[]> {
  return listMemberships(
    context,
    sql`status in ('trial', 'pastDue')
      or pending_change is not null
      or (status = 'active' and renews_on <= ${addDays(context.today, REMINDER_DAYS)})`,
  );
}

export async function findMembership(
  context: Context,
  memberId: string,
): Promise<Membership | null> {
  const [membership] = await listMemberships(context, sql`member_id = ${memberId}`);
  return membership ?? null;
}

export async function loadOwnMembership(
  context: CallerContext,
  membershipId: string,
): Promise<Membership> {
  const membership = await findMembership(context, context.caller.id);
  if (membership?.id !== membershipId) throw new NotFound('membership');
  return membership;
}

/** Guards the membership and its payments. Never call the provider while holding it. */
export async function lockMembership(
  transaction: Context,
  memberId: string,
): Promise<Membership | null> {
  await lockFamilyBookings(transaction, memberId);
  return findMembership(transaction, memberId);
}

export async function lockOwnMembership(transaction: CallerContext): Promise<Membership> {
  const membership = await lockMembership(transaction, transaction.caller.id);
  if (!membership) throw new NotFound('membership');
  return membership;
}

export async function saveState(
  db: Database,
  membershipId: string,
  state: MembershipState,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set((eb) => ({
      plan: state.plan,
      status: state.status,
      renews_on: state.renewsOn,
      renewal_day: state.renewalDay,
      pending_change: state.pendingChange,
      past_due_since: state.pastDueSince,
      reminded_for: state.remindedFor,
      trial_granted_on: state.trialGrantedOn,
      revision: eb('revision', '+', 1),
    }))
    .where('id', '=', membershipId)
    .execute();
}
