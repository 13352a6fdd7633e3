import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import { id } from '@runclub/contract/fields';
import type { Visibility } from '@runclub/domain/content';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import {
  createSignedPath,
  getRemainingValiditySec,
  type SignedPathParams,
} from '../../signed-path';
import { getPhotoFileName, parsePhotoId } from './photo-files';

export type StoredPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

const ID_SCHEMA = id();

/** That of the post of the `photos` row in scope. */
export function selectPhotoVisibility(): RawBuilder<Visibility> {
  return sql`coalesce((select visibility from posts where posts.id = photos.post_id), 'visible')`;
}

/**
 * A URL is its own authorization, so call this only for a caller who may see the photo. It is signed
 * with the post's `visibility`, so that hiding the post voids the URLs that members already hold.
 */
export function addPhotoUrls(context: Context, photo: StoredPhoto, visibility: Visibility): Photo {
  const scope = { prefix: PHOTOS_PATH, state: visibility };
  return {
    ...photo,
    url: createSignedPath(context, scope, getPhotoFileName(photo.id, 'full')),
    previewUrl: createSignedPath(context, scope, getPhotoFileName(photo.id, 'preview')),
  };
}

/** Zero if the URL is not valid now. */
export async function getPhotoUrlValiditySec(
  context: Context,
  params: SignedPathParams,
): Promise<number> {
  const photoId = parsePhotoId(params.fileName);
  if (!ID_SCHEMA.isValidSync(photoId)) return 0;
  const photo = await context.db
    .selectFrom('photos')
    .select(selectPhotoVisibility().as('visibility'))
    .where('id', '=', photoId)
    .where('owner_id', 'is not', null)
    .executeTakeFirst();
  if (!photo) return 0;
  return getRemainingValiditySec(context, { prefix: PHOTOS_PATH, state: photo.visibility }, params);
}
