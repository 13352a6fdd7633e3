import { AUTO_HIDE_REPORT_COUNT } from '@runclub/domain/moderation';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import type { Job } from '../../jobs/job';
import { changeVisibility } from './change-visibility';
import { type LockedContent, selectOpenReports, updateEachContent } from './store';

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

    await updateEachContent(context, targets, applyAutoHide);
  },
};
