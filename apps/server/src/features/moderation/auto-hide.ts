import { AUTO_HIDE_REPORT_COUNT } from '@runclub/domain/moderation';
import { type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import type { Job } from '../../jobs/job';
import { changeVisibility } from './change-visibility';
import { lockContent, type LockedContent, selectOpenReports } from './store';

export async function applyAutoHide(transaction: Context, content: LockedContent): Promise<void> {
  if (content.visibility !== 'visible') return;
  const openReports = await selectOpenReports(transaction.db)
    .select('id')
    .where('target_id', '=', content.id)
    .execute();
  if (openReports.length >= AUTO_HIDE_REPORT_COUNT) {
    await changeVisibility(transaction, content, 'underReview');
  }
}

/** A fallback: `report` already hides content in the transaction of its third report. */
export const autoHideJob: Job = {
  name: 'autoHideReportedContent',
  cron: '*/5 * * * *',
  async run(context) {
    const reported = await selectOpenReports(context.db)
      .select('target_id')
      .groupBy('target_id')
      .having((eb) => eb.fn.countAll(), '>=', AUTO_HIDE_REPORT_COUNT)
      .execute();
    const targets = await context.db
      .selectFrom('contents')
      .select(['type as targetType', 'id as targetId'])
      .where('id', '=', matchAny(reported.map((row) => row.target_id)))
      .where('visibility', '=', 'visible')
      .execute();

    for (const target of targets) {
      await runInTransaction(context, async (transaction) => {
        const content = await lockContent(transaction.db, target);
        if (content) await applyAutoHide(transaction, content);
      });
    }
  },
};
