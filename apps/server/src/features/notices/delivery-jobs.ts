/**
 * A notice is pushed to each of its user's devices. The push service reports an outcome twice, in
 * a ticket and later in a receipt, and either can lead to a retry or to the mail fallback.
 */
import { subHours } from 'date-fns/subHours';
import { type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { enqueueJob, type Job } from '../../jobs/job';
import { queueFallbackMail } from './mail-notice-job';
import { type Push, pushNotices } from './push-notices';
import type { PushReceipt, PushTicket } from './push-sender';

const FIRST_RETRY_DELAY_SEC = 15;
const MAX_RETRY_DELAY_SEC = 15 * 60;
const RECEIPT_DELAY_SEC = 15 * 60;
const RECEIPT_LIFETIME_HOURS = 24;

interface Delivery {
  noticeIds: string[];
  retryCount: number;
}

interface ReceiptCheck {
  pushes: (Push & { receiptId: string })[];
  sentAt: string;
  retryCount: number;
}

type PushOutcome = Push & (PushTicket | PushReceipt);

/** Removes dead tokens, and retries or mails each notice that reached none of its user's devices. */
async function handleFailures(
  { db, log }: Context,
  { noticeIds, retryCount }: Delivery,
  outcomes: PushOutcome[],
): Promise<void> {
  const reasons = outcomes.flatMap((outcome) => ('reason' in outcome ? [outcome.reason] : []));
  if (reasons.length > 0) log.warn({ reasons: [...new Set(reasons)] }, 'Push delivery failed');

  const deadTokenIds = outcomes
    .filter(({ status }) => status === 'unregistered')
    .map(({ tokenId }) => tokenId);
  await db.deleteFrom('push_tokens').where('id', '=', matchAny(deadTokenIds)).execute();

  const hasStatus = (noticeId: string, status: PushOutcome['status']): boolean =>
    outcomes.some((outcome) => outcome.noticeId === noticeId && outcome.status === status);
  const failedIds = noticeIds.filter(
    (id) => !hasStatus(id, 'accepted') && !hasStatus(id, 'delivered'),
  );
  const retryIds = failedIds.filter((id) => hasStatus(id, 'deferred'));
  const unreachableIds = failedIds.filter((id) => !retryIds.includes(id));

  await queueFallbackMail(db, unreachableIds);
  if (retryIds.length > 0) {
    await enqueueJob(
      db,
      deliverNoticesJob,
      { noticeIds: retryIds, retryCount: retryCount + 1 },
      { delaySec: Math.min(FIRST_RETRY_DELAY_SEC * 2 ** retryCount, MAX_RETRY_DELAY_SEC) },
    );
  }
}

async function queueReceiptCheck({ db, now }: Context, check: ReceiptCheck): Promise<void> {
  const hasExpired = new Date(check.sentAt) < subHours(now, RECEIPT_LIFETIME_HOURS);
  if (check.pushes.length === 0 || hasExpired) return;
  await enqueueJob(db, checkPushReceiptsJob, check, { delaySec: RECEIPT_DELAY_SEC });
}

export const deliverNoticesJob: Job<Delivery> = {
  name: 'deliverNotices',
  async run(context, delivery) {
    const outcomes = await pushNotices(context, delivery.noticeIds, delivery.retryCount);
    await runInTransaction(context, async (transaction) => {
      await handleFailures(transaction, delivery, outcomes);
      await queueReceiptCheck(transaction, {
        pushes: outcomes.filter((outcome) => outcome.status === 'accepted'),
        sentAt: context.now.toISOString(),
        retryCount: delivery.retryCount,
      });
    });
  },
};

export const checkPushReceiptsJob: Job<ReceiptCheck> = {
  name: 'checkPushReceipts',
  async run(context, { pushes, sentAt, retryCount }) {
    if (!context.ports.push) return;
    const receipts = await context.ports.push.getReceipts(pushes.map((push) => push.receiptId));
    const outcomes = pushes.map((push): PushOutcome => ({
      ...push,
      ...(receipts.get(push.receiptId) ?? { status: 'accepted' }),
    }));
    const noticeIds = [...new Set(pushes.map((push) => push.noticeId))];
    const pendingPushes = pushes.filter((push) => !receipts.has(push.receiptId));

    await runInTransaction(context, async (transaction) => {
      await handleFailures(transaction, { noticeIds, retryCount }, outcomes);
      await queueReceiptCheck(transaction, { pushes: pendingPushes, sentAt, retryCount });
    });
  },
};
