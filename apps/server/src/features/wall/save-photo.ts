import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { encodePhoto } from './encode-photo';
import { writePhotoFiles } from './photo-files';
import type { StoredPhoto } from './photo-urls';

/** Bounds the disk space that one user can take with uploads that nobody else sees. */
const MAX_UNPOSTED_PHOTOS = 40;

export async function savePhoto(
  { db, now, settings }: Context,
  ownerId: string,
  file: Buffer,
): Promise<StoredPhoto> {
  const unpostedPhotos = await db
    .selectFrom('photos')
    .select('id')
    .where('owner_id', '=', ownerId)
    .where('post_id', 'is', null)
    .execute();
  if (unpostedPhotos.length >= MAX_UNPOSTED_PHOTOS) {
    const message = 'You have uploaded many photos without posting them. Try again tomorrow.';
    throw new Refusal({ code: 'rateLimited', message });
  }

  const { width, height, variants } = await encodePhoto(file);
  // The row precedes the files, so that the purge job also finds those of an interrupted write.
  const photo = await db
    .insertInto('photos')
    .values({ owner_id: ownerId, width, height, created_at: now })
    .returning(['id', 'width', 'height'])
    .executeTakeFirstOrThrow();
  await writePhotoFiles(settings, photo.id, variants);
  return photo;
}
