import type { ContentTarget } from '@runclub/contract/features/moderation';
import type { ContentType, Visibility } from '@runclub/domain/content';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Context, runInTransaction } from '../../context';
import type { Database, Tables } from '../../db/database';
import { CONTENT_TABLES } from './content';

/** The `gatherKey` of the notices that tell coaches of new reports. */
export const REPORT_NOTICE_KEY = 'reports';

export interface LockedContent {
  type: ContentType;
  id: string;
  parentId: string;
  authorId: string;
  visibility: Visibility;
}

/** Serializes the reports and reviews of one target. Returns undefined if it does not exist. */
export async function lockContent(
  db: Database,
  { targetType, targetId }: ContentTarget,
): Promise<LockedContent | undefined> {
  await db
    .selectFrom(CONTENT_TABLES[targetType])
    .select('id')
    .where('id', '=', targetId)
    .forNoKeyUpdate()
    .execute();
  return db
    .selectFrom('contents')
    .select(['type', 'id', 'parent_id as parentId', 'author_id as authorId', 'visibility'])
    .where('type', '=', targetType)
    .where('id', '=', targetId)
    .executeTakeFirst();
}

/** Calls `callback` for each of `targets` that still exists, each in a transaction of its own. */
export async function updateEachContent(
  context: Context,
  targets: ContentTarget[],
  callback: (transaction: Context, content: LockedContent) => Promise<void>,
): Promise<void> {
  for (const target of targets) {
    await runInTransaction(context, async (transaction) => {
      const content = await lockContent(transaction.db, target);
      if (content) await callback(transaction, content);
    });
  }
}

/** The status is a literal, so that a prepared plan can use the index `content_reports_open`. */
export function selectOpenReports(
  db: Database,
): SelectQueryBuilder<Tables, 'content_reports', object> {
  return db.selectFrom('content_reports').where('content_reports.status', '=', sql.lit('open'));
}
