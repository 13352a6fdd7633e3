import type { Input } from '@runclub/contract';
import { canReviewContent, getVisibilityAfterReview } from '@runclub/domain/moderation';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { markGatheredNoticeRead } from '../notices/mark-notices-read';
import { changeVisibility } from './change-visibility';
import { lockContent, REPORT_NOTICE_KEY } from './store';

/** Closes the target's open reports. A coach can also hide content that nobody has reported. */
export async function reviewContent(
  context: CallerContext,
  { decision, ...target }: Input<'reviewContent'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const content = await lockContent(transaction.db, target);
    if (!content) throw new NotFound(target.targetType);
    if (!canReviewContent(transaction.caller, content.authorId)) {
      const message = `Another coach has to review your own ${content.type}`;
      throw new Refusal({ code: 'ownContent', message });
    }

    await transaction.db
      .updateTable('content_reports')
      .set({ status: decision === 'hide' ? 'actioned' : 'dismissed' })
      .where('target_id', '=', content.id)
      .where('status', '=', 'open')
      .execute();
    if (content.visibility !== 'deleted') {
      const visibility = getVisibilityAfterReview(content.visibility, decision);
      await changeVisibility(transaction, content, visibility);
    }
    await markGatheredNoticeRead(transaction, REPORT_NOTICE_KEY);
  });
}
