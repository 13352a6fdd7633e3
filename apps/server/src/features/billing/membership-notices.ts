import type { CalendarDate } from '@runclub/domain/calendar';
import { formatDate } from '@runclub/domain/date-format';
import type { MembershipStatus } from '@runclub/domain/membership';
import { PAST_DUE_DAYS, type RenewalTerms } from '@runclub/domain/membership-schedule';
import { formatMoney, type Money } from '@runclub/domain/money';
import type { NoticeText } from '@runclub/domain/notice';
import { formatCount } from '@runclub/domain/text';
import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/send-mail-job';
import { getClub } from '../club/get-club';
import { queueNotice } from '../notices/queue-notice';
import type { Membership } from './membership-store';

export const MEMBERSHIP_PATH = '/membership';

const STATUS_MESSAGES: Partial<Record<MembershipStatus, NoticeText>> = {
  trial: {
    title: 'You have a free trial week',
    body: 'It starts with the first practice that you book.',
  },
  pastDue: {
    title: 'Your membership is past due',
    body: `Pay to book practices again. Unpaid, it expires in ${PAST_DUE_DAYS} days.`,
  },
  paused: { title: 'Your membership is paused', body: 'Resume whenever you’re ready.' },
  cancelled: { title: 'Your membership is cancelled', body: 'You can rejoin at any time.' },
  expired: { title: 'Your membership has expired', body: 'You can rejoin at any time.' },
};

const TRIAL_ENDED: NoticeText = {
  title: 'Your trial has ended',
  body: 'Choose a plan to keep running with the club.',
};

async function notifyMember(
  transaction: Context,
  { memberId, claimedOn }: Membership,
  message: NoticeText,
): Promise<void> {
  if (!claimedOn) return;
  await queueNotice(transaction, {
    ...message,
    kind: 'membership',
    userIds: [memberId],
    path: MEMBERSHIP_PATH,
  });
}

/** `membership` is the state before the change. */
export async function notifyStatusChange(
  transaction: Context,
  membership: Membership,
  status: MembershipStatus,
  releasedCount: number,
): Promise<void> {
  const isTrialEnd = membership.status === 'trial' && status === 'expired';
  const message = isTrialEnd ? TRIAL_ENDED : STATUS_MESSAGES[status];
  if (!message) return;
  const releaseNote =
    releasedCount > 0 ? `We cancelled ${formatCount(releasedCount, 'upcoming booking')}. ` : '';
  await notifyMember(transaction, membership, { ...message, body: releaseNote + message.body });
}

export function notifyPaymentReceived(
  transaction: Context,
  membership: Membership,
  money: Money,
  renewsOn: CalendarDate,
): Promise<void> {
  return notifyMember(transaction, membership, {
    title: 'Payment received',
    body: `You paid ${formatMoney(money)}. Your membership runs until ${formatDate(renewsOn)}.`,
  });
}

export function notifyPaymentFailed(transaction: Context, membership: Membership): Promise<void> {
  return notifyMember(transaction, membership, {
    title: 'Your payment didn’t go through',
    body: 'Nothing was charged. You can try again with another payment method.',
  });
}

export function notifyPaymentUndone(
  transaction: Context,
  membership: Membership,
  money: Money,
): Promise<void> {
  return notifyMember(transaction, membership, {
    title: 'A payment record was corrected',
    body: `An admin removed a payment of ${formatMoney(money)} that was recorded by mistake.`,
  });
}

export function notifyPriceRemoved(transaction: Context, membership: Membership): Promise<void> {
  return notifyMember(transaction, membership, {
    title: 'You can book again',
    body: 'The club no longer collects dues for your plan in the app.',
  });
}

/** Someone who has not claimed an account has no notices, and is reminded by mail. */
export async function remindOfRenewal(
  transaction: Context,
  membership: Membership,
  { price, hasSavedMethod }: RenewalTerms,
): Promise<void> {
  const { memberId, renewsOn, claimedOn } = membership;
  if (!price || !renewsOn) return;
  const title = `Your membership renews on ${formatDate(renewsOn)}`;
  const body = hasSavedMethod
    ? `${formatMoney(price)} will be charged to your saved payment method.`
    : `Pay ${formatMoney(price)} before then to keep booking practices.`;
  if (claimedOn) return notifyMember(transaction, membership, { title, body });

  const club = await getClub(transaction);
  await enqueueJob(transaction.db, sendMailJob, {
    memberId,
    subject: `${club.name}: ${title}`,
    text: `${body}\n\nSign in with this address at ${transaction.settings.publicUrl}${MEMBERSHIP_PATH}\n`,
  });
}
