import type { Input, Output } from '@runclub/contract';
import type {
  Billing,
  MembershipDetail,
  PaymentAttempt,
  PriceList,
  Receipt,
} from '@runclub/contract/features/billing';
import { getExpiryDate } from '@runclub/domain/membership-schedule';
import { CHANGES_BY_STATUS, hasRenewalAhead } from '@runclub/domain/membership-state';
import { isSettled } from '@runclub/domain/payment';
import { getTrialEnd } from '@runclub/domain/trial';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { NotNull } from 'kysely';
import { convertToClubTime } from '../../club-time';
import type { CallerContext, Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { findMembership, type Membership } from './membership-store';
import { checkPayable, getRenewalTerms, listOffers } from './offers';
import { getPrices } from './prices';

/** How long an unsuccessful payment is shown, unless the membership is past due. */
const RECENT_ATTEMPT_HOURS = 72;

function getAttempt(membership: Membership, now: Date): PaymentAttempt | null {
  if (!membership.latestPayment) return null;
  const { kind, status, createdAt } = membership.latestPayment;
  // A renewal is refused only by this server, for a member who is leaving.
  if (status === 'succeeded' || (kind === 'renewal' && status === 'refused')) return null;
  const isRecent = differenceInHours(now, createdAt) < RECENT_ATTEMPT_HOURS;
  const isRelevant = isRecent || !isSettled(status) || membership.status === 'pastDue';
  return isRelevant ? { kind, status } : null;
}

function describeMembership(
  { now, today }: Context,
  membership: Membership,
  priceList: PriceList,
): MembershipDetail {
  const { id, plan, status, renewsOn, revision, pendingChange } = membership;
  const { price, hasSavedMethod } = getRenewalTerms(membership, priceList);
  return {
    id,
    plan,
    status,
    renewsOn,
    revision,
    price,
    methodLabel: hasSavedMethod ? membership.methodLabel : null,
    trialEndsOn: status === 'trial' ? getTrialEnd(membership.trialBookings) : null,
    expiresOn: getExpiryDate(membership),
    pendingChange,
    availableChanges: CHANGES_BY_STATUS[status].filter((change) => change !== pendingChange),
    changeAppliesOn: hasRenewalAhead(membership, today) ? renewsOn : null,
    offers: listOffers(membership, priceList, today),
    paymentRefusal: checkPayable(membership, priceList, today),
    attempt: getAttempt(membership, now),
  };
}

/** Newest first. */
export async function listReceipts(
  { db, settings }: Context,
  membershipId: string,
): Promise<Receipt[]> {
  const payments = await db
    .selectFrom('payments')
    .select([
      'id',
      'kind',
      'plan',
      'amount',
      'currency',
      'period_months as periodMonths',
      'period_start as startsOn',
      'period_end as renewsOn',
      'created_at as createdAt',
    ])
    .where('membership_id', '=', membershipId)
    .where('period_start', 'is not', null)
    .$narrowType<{ startsOn: NotNull; renewsOn: NotNull }>()
    .orderBy('sequence_number', 'desc')
    .execute();
  return payments.map(({ createdAt, ...payment }) => ({
    ...payment,
    paidOn: convertToClubTime(createdAt, settings.timeZone).date,
  }));
}

async function loadBilling(
  context: Context,
  memberId: string,
  priceList: PriceList,
): Promise<Billing> {
  const membership = await findMembership(context, memberId);
  if (!membership) return { membership: null, payments: [] };
  return {
    membership: describeMembership(context, membership, priceList),
    payments: await listReceipts(context, membership.id),
  };
}

export async function getBilling(context: CallerContext): Promise<Billing> {
  return loadBilling(context, context.caller.id, await getPrices(context));
}

export async function getMemberBilling(
  context: Context,
  { memberId }: Input<'getMemberBilling'>,
): Promise<Output<'getMemberBilling'>> {
  const member = await context.db
    .selectFrom('members')
    .select('name')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member) throw new NotFound('member');
  const priceList = await getPrices(context);
  const billing = await loadBilling(context, memberId, priceList);
  return { ...billing, ...priceList, memberName: member.name };
}
