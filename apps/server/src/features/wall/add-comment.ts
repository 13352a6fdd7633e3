import type { Input, Output } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { getContentPath } from '../moderation/content';
import { listRecipientIds } from '../moderation/recipients';
import { isVisibleTo } from '../moderation/visibility';
import { queueNotice } from '../notices/queue-notice';
import { getCommentNoticeKey } from './store';

export function addComment(
  context: CallerContext,
  { postId, text }: Input<'addComment'>,
): Promise<Output<'addComment'>> {
  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const post = await db
      .selectFrom('posts')
      .select('author_id')
      .where('id', '=', postId)
      .where(isVisibleTo('posts', caller.id))
      .executeTakeFirst();
    if (!post) throw new NotFound('post');

    const comment = await db
      .insertInto('comments')
      .values({ post_id: postId, author_id: caller.id, text, created_at: now })
      .returning('id')
      .executeTakeFirstOrThrow();

    // The notice has no name or text, because a later block or deletion could not recall a push.
    await queueNotice(transaction, {
      kind: 'comment',
      userIds: await listRecipientIds(transaction, [post.author_id], 'readWall'),
      title: 'New comment on your post',
      body: 'A member replied on the Wall',
      path: getContentPath('comment', postId),
      gatherKey: getCommentNoticeKey(postId),
    });
    return comment;
  });
}
