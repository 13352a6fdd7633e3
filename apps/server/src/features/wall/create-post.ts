import type { Input, Output } from '@runclub/contract';
import { checkPostContent } from '@runclub/domain/wall';
import { sql } from 'kysely';
import { type CallerContext, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { InvalidInput, Refusal } from '../../http/refusal';

async function setPostPhotos(
  { db, caller }: CallerContext,
  postId: string,
  photoIds: string[],
): Promise<void> {
  await db.updateTable('photos').set({ post_id: null }).where('post_id', '=', postId).execute();
  const attachedPhotos = await db
    .updateTable('photos')
    .set({ post_id: postId, position: sql`array_position(${photoIds}::uuid[], id)` })
    .where('id', '=', matchAny(photoIds))
    .where('owner_id', '=', caller.id)
    .where('post_id', 'is', null)
    .returning('id')
    .execute();
  if (attachedPhotos.length !== photoIds.length) {
    throw new Refusal({ code: 'photoUnavailable', message: 'A photo has to be uploaded again' });
  }
}

/**
 * A repeated `requestId` replaces the first call's post, because the author may have edited the
 * draft after a lost reply. A reported post is never replaced, so coaches review what was reported.
 */
export async function createPost(
  context: CallerContext,
  { text, photoIds = [], requestId }: Input<'createPost'>,
): Promise<Output<'createPost'>> {
  const problem = checkPostContent(text, photoIds.length);
  if (problem) throw new InvalidInput({ text: problem });

  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const post = await db
      .insertInto('posts')
      .values({ author_id: caller.id, request_id: requestId, text, created_at: now })
      .onConflict((conflict) =>
        conflict
          .columns(['author_id', 'request_id'])
          .doUpdateSet({ text })
          .where(sql<boolean>`not exists (select from content_reports where post_id = posts.id)`),
      )
      .returning('id')
      .executeTakeFirst();
    if (!post) throw new Refusal({ code: 'alreadyPosted', message: 'You already posted this' });

    await setPostPhotos(transaction, post.id, photoIds);
    return post;
  });
}
