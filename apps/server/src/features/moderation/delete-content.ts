import type { Input } from '@runclub/contract';
import { sql } from 'kysely';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';
import type { Job } from '../../jobs/job';
import { erasePostPhotos } from '../wall/erase-photos';
import { CONTENT_TABLES } from './content';
import { lockContent, type LockedContent, selectOpenReports, updateEachContent } from './store';

/** Includes the reports on a post's comments, which would be deleted with the post. */
async function hasOpenReports(db: Database, contentId: string): Promise<boolean> {
  const commentIds = db.selectFrom('comments').select('id').where('post_id', '=', contentId);
  const report = await selectOpenReports(db)
    .select('id')
    .where((eb) => eb('target_id', '=', contentId).or('target_id', 'in', commentIds))
    .executeTakeFirst();
  return report !== undefined;
}

/** Reported content is only marked, so that deleting it cannot prevent its review. */
async function removeContent(transaction: Context, { type, id }: LockedContent): Promise<void> {
  const { db } = transaction;
  const table = CONTENT_TABLES[type];
  if (await hasOpenReports(db, id)) {
    await db.updateTable(table).set({ visibility: 'deleted' }).where('id', '=', id).execute();
    return;
  }
  if (type === 'post') await erasePostPhotos(transaction, id);
  await db.deleteFrom(table).where('id', '=', id).execute();
}

export async function deleteContent(
  context: CallerContext,
  target: Input<'deleteContent'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const content = await lockContent(transaction.db, target);
    if (content?.authorId !== transaction.caller.id) throw new NotFound(target.targetType);
    await removeContent(transaction, content);
  });
}

/** Completes each deletion whose reports are no longer open. */
export const purgeDeletedContentJob: Job = {
  name: 'purgeDeletedContent',
  cron: '*/5 * * * *',
  async run(context) {
    const targets = await context.db
      .selectFrom('contents')
      .select(['type as targetType', 'id as targetId'])
      .where('visibility', '=', sql.lit('deleted'))
      .execute();

    await updateEachContent(context, targets, removeContent);
  },
};
