import type { Input, Output } from '@runclub/contract';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { selectExcerpt } from '../moderation/content';
import { buildPost, selectVisibleComments, selectVisiblePosts } from './store';

const PAGE_SIZE = 20;

export async function getWall(
  context: CallerContext,
  { cursor }: Input<'wall'>,
): Promise<Output<'wall'>> {
  const rows = await selectVisiblePosts(context)
    .select([
      'sequence',
      selectVisibleComments(context)
        .select(sql<number>`count(*)`.as('count'))
        .as('commentCount'),
      selectVisibleComments(context)
        .select(selectExcerpt('comments').as('excerpt'))
        .orderBy('comments.sequence', 'desc')
        .limit(sql.lit(1))
        .as('latestComment'),
    ])
    .where('sequence', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('sequence', 'desc')
    // With a literal limit, PostgreSQL reuses one plan. The extra row shows that a next page exists.
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();

  const page = rows.slice(0, PAGE_SIZE);
  return {
    posts: page.map((row) => ({
      ...buildPost(context, row),
      commentCount: row.commentCount ?? 0,
      latestComment: row.latestComment,
    })),
    nextCursor: rows.length > PAGE_SIZE ? String(page.at(-1)?.sequence) : null,
  };
}
