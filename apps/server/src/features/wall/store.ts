import type { Post } from '@runclub/contract/features/wall';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext, Context } from '../../context';
import type { Database, Tables } from '../../db/database';
import { addClubTime, selectContent, type StoredContent } from '../moderation/content';
import { isVisibleTo } from '../moderation/visibility';
import { addPhotoUrls, type StoredPhoto } from './photo-urls';

interface PostRow {
  content: StoredContent;
  photos: StoredPhoto[];
}

export function selectPostPhotos(db: Database, postIdColumn: string): RawBuilder<StoredPhoto[]> {
  return jsonArrayFrom(
    db
      .selectFrom('photos')
      .select(['photos.id', 'width', 'height'])
      .where('post_id', '=', sql.ref<string>(postIdColumn))
      .orderBy('position'),
  );
}

export function selectVisiblePosts({
  db,
  caller,
}: CallerContext): SelectQueryBuilder<Tables, 'posts', PostRow> {
  return db
    .selectFrom('posts')
    .select([selectContent('posts').as('content'), selectPostPhotos(db, 'posts.id').as('photos')])
    .where(isVisibleTo('posts', caller.id));
}

/** The comments on the `posts` row in scope. */
export function selectVisibleComments({
  db,
  caller,
}: CallerContext): SelectQueryBuilder<Tables, 'comments', object> {
  return db
    .selectFrom('comments')
    .where('post_id', '=', sql.ref<string>('posts.id'))
    .where(isVisibleTo('comments', caller.id));
}

/** The `gatherKey` of the notices about a post's comments. */
export function getCommentNoticeKey(postId: string): string {
  return `post_${postId}`;
}

export function buildPost(context: Context, { content, photos }: PostRow): Post {
  return {
    ...addClubTime(context, content),
    photos: photos.map((photo) => addPhotoUrls(context, photo, content.visibility)),
  };
}
