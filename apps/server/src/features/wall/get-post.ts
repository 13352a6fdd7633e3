import type { Input, Output } from '@runclub/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { addClubTime, selectContent } from '../moderation/content';
import { markGatheredNoticeRead } from '../notices/mark-notices-read';
import { buildPost, getCommentNoticeKey, selectVisibleComments, selectVisiblePosts } from './store';

export async function getPost(
  context: CallerContext,
  { postId }: Input<'getPost'>,
): Promise<Output<'getPost'>> {
  const comments = selectVisibleComments(context)
    .select(selectContent('comments').as('content'))
    .orderBy('comments.sequence');
  const row = await selectVisiblePosts(context)
    .select(jsonArrayFrom(comments).as('comments'))
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!row) throw new NotFound('post');
  if (row.content.author.id === context.caller.id) {
    await markGatheredNoticeRead(context, getCommentNoticeKey(postId));
  }

  return {
    post: buildPost(context, row),
    comments: row.comments.map(({ content }) => addClubTime(context, content)),
  };
}
