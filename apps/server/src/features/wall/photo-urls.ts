import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import type { Context } from '../../context';
import { createSignedPath } from '../../signed-path';
import { getPhotoFileName } from './photo-files';

export type StoredPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

/** A URL is its own authorization, so call this only for a caller who may see the photo. */
export function addPhotoUrls(context: Context, photo: StoredPhoto): Photo {
  return {
    ...photo,
    url: createSignedPath(context, PHOTOS_PATH, getPhotoFileName(photo.id, 'full')),
    previewUrl: createSignedPath(context, PHOTOS_PATH, getPhotoFileName(photo.id, 'preview')),
  };
}
