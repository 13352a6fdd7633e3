import { hasMailFallback } from '@runclub/domain/notice';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { enqueueJob, type Job } from '../../jobs/job';
import { sendMailJob } from '../../jobs/send-mail-job';
import { getClub } from '../club/get-club';
import { IS_UNREAD, isUnmuted } from './store';

/** The text is read at delivery, so that the queue holds nothing of a deleted account. */
export const mailNoticeJob: Job<{ noticeId: string }> = {
  name: 'mailNotice',
  async run(context, { noticeId }) {
    const notice = await context.db
      .selectFrom('notices')
      .select(['user_id', 'title', 'body', 'path'])
      .where('id', '=', noticeId)
      .executeTakeFirst();
    if (!notice) return;

    const club = await getClub(context);
    const { publicUrl } = context.settings;
    await sendMailJob.run(context, {
      memberId: notice.user_id,
      subject: `${club.name}: ${notice.title}`,
      text:
        `${notice.body}\n\n` +
        `Open in the app: ${publicUrl}${notice.path}\n` +
        `Choose what we send you: ${publicUrl}/profile/notifications\n`,
    });
  },
};

/** Queues a job for each mail, so that one failing address neither delays nor repeats the others. */
export async function queueFallbackMail(db: Database, noticeIds: string[]): Promise<void> {
  const notices = await db
    .selectFrom('notices')
    .select(['id', 'kind'])
    .where('id', '=', matchAny(noticeIds))
    .where(IS_UNREAD)
    .where(isUnmuted())
    .execute();
  for (const { id, kind } of notices) {
    if (hasMailFallback(kind)) await enqueueJob(db, mailNoticeJob, { noticeId: id });
  }
}
