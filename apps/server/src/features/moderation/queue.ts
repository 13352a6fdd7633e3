/** Moderation is club business, so these lists ignore blocks. */
import type { Output } from '@runclub/contract';
import type { ModerationItem } from '@runclub/contract/features/moderation';
import { canReviewContent, checkSuspensionChange } from '@runclub/domain/moderation';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { collectStrings, matchAny } from '../../db/expressions';
import { buildPost, selectPostPhotos } from '../wall/store';
import { selectContent } from './content';
import { selectOpenReports } from './store';

const MAX_ITEM_COUNT = 100;

/** Auto-hidden content first, since its author is waiting, then the newest. */
async function listItems(context: CallerContext, contentIds: string[]): Promise<ModerationItem[]> {
  const { db, caller } = context;
  const rows = await db
    .selectFrom('contents')
    .innerJoin('users', 'users.id', 'contents.author_id')
    .innerJoin('members', 'members.id', 'users.id')
    .select((eb) => [
      selectContent('contents').as('content'),
      selectPostPhotos(db, 'contents.id').as('photos'),
      'contents.type',
      'members.role',
      'members.name as rosterName',
      eb
        .selectFrom('practices')
        .select('title')
        .whereRef('practices.id', '=', 'contents.parent_id')
        .as('practiceTitle'),
      sql<boolean>`users.suspension_reason is not null`.as('isAuthorSuspended'),
      collectStrings(
        selectOpenReports(db)
          .select('reason')
          .where('target_id', '=', sql.ref<string>('contents.id'))
          .orderBy('content_reports.id'),
      ).as('reasons'),
    ])
    .where('contents.id', '=', matchAny(contentIds))
    .orderBy(sql`contents.visibility = 'underReview'`, 'desc')
    .orderBy('contents.created_at', 'desc')
    .orderBy('contents.id')
    .limit(MAX_ITEM_COUNT)
    .execute();

  return rows.map(({ content, photos, role, ...row }) => ({
    ...row,
    ...buildPost(context, { content, photos }),
    canReview: canReviewContent(caller, content.author.id),
    canSuspend:
      !row.isAuthorSuspended && !checkSuspensionChange(caller, { id: content.author.id, role }),
  }));
}

export async function getModerationQueue(
  context: CallerContext,
): Promise<Output<'getModerationQueue'>> {
  const { db } = context;
  const targets = await selectOpenReports(db)
    .select('target_id as id')
    // Auto-hidden content stays queued when its reports are deleted with their reporters.
    .union(db.selectFrom('contents').select('id').where('visibility', '=', sql.lit('underReview')))
    .execute();
  const contentIds = targets.map((target) => target.id);
  return { items: await listItems(context, contentIds), openCount: contentIds.length };
}

export async function listHiddenContent(
  context: CallerContext,
): Promise<Output<'listHiddenContent'>> {
  const targets = await context.db
    .selectFrom('contents')
    .select('id')
    .where('visibility', '=', sql.lit('hidden'))
    .execute();
  const contentIds = targets.map((target) => target.id);
  return { items: await listItems(context, contentIds) };
}
