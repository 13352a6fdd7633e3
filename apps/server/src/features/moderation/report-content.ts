import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { listStaffIds } from '../accounts/staff';
import { findThread } from '../chat/store';
import { queueNotice } from '../notices/queue-notice';
import { applyAutoHide } from './auto-hide';
import { lockContent, type LockedContent, REPORT_NOTICE_KEY } from './store';

/** Ignores blocks, so that an author cannot prevent a report by blocking the reader first. */
async function canReport(context: CallerContext, content: LockedContent): Promise<boolean> {
  if (content.type !== 'message') return true;
  if (!context.caller.permissions.readChat) return false;
  return (await findThread(context, content.parentId)) !== undefined;
}

async function notifyCoaches(transaction: CallerContext, content: LockedContent): Promise<void> {
  const coachIds = await listStaffIds(transaction.db, 'coach');
  await queueNotice(transaction, {
    kind: 'moderation',
    userIds: coachIds.filter((id) => id !== transaction.caller.id),
    title: 'New report to review',
    body: `A member reported a ${content.type}`,
    path: '/coach/moderation',
    gatherKey: REPORT_NOTICE_KEY,
  });
}

/** Idempotent: a user's report on one target counts once, also after it was dismissed. */
export async function reportContent(context: CallerContext, input: Input<'report'>): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const content = await lockContent(db, input);
    if (!content || !(await canReport(transaction, content))) throw new NotFound(input.targetType);
    if (content.authorId === caller.id) {
      const message = `You can’t report your own ${content.type}, but you can delete it`;
      throw new Refusal({ code: 'ownContent', message });
    }
    if (content.visibility === 'hidden' || content.visibility === 'deleted') return;

    const report = await db
      .insertInto('content_reports')
      .values({
        [`${content.type}_id`]: content.id,
        reporter_id: caller.id,
        reason: input.details ? `${input.reason}: ${input.details}` : input.reason,
        created_at: now,
      })
      .onConflict((conflict) => conflict.columns(['target_id', 'reporter_id']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!report) return;

    await applyAutoHide(transaction, content);
    await notifyCoaches(transaction, content);
  });
}
