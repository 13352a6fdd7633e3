import { subHours } from 'date-fns/subHours';
import { type Context, runInTransaction } from '../../context';
import { enqueueJob, type Job } from '../../jobs/job';
import { removePhotoFiles } from './photo-files';

const UNPOSTED_RETENTION_HOURS = 24;

/** Removes photos that have no owner, and uploads that were never posted. */
export const purgePhotosJob: Job = {
  name: 'purgePhotos',
  cron: '41 * * * *',
  // In a transaction, so that the rows remain for a retry if a file cannot be removed.
  run: (context) =>
    runInTransaction(context, async ({ db, now, settings }) => {
      const cutoff = subHours(now, UNPOSTED_RETENTION_HOURS);
      const photos = await db
        .deleteFrom('photos')
        .where('post_id', 'is', null)
        .where((eb) => eb('owner_id', 'is', null).or('created_at', '<', cutoff))
        .returning('id')
        .execute();
      for (const photo of photos) await removePhotoFiles(settings, photo.id);
    }),
};

async function erasePhotos(
  { db }: Context,
  column: 'owner_id' | 'post_id',
  id: string,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set({ owner_id: null, post_id: null })
    .where(column, '=', id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await enqueueJob(db, purgePhotosJob, undefined);
}

/** Call before deleting the user's row. Removes their photo files once the transaction commits. */
export function eraseUserPhotos(transaction: Context, userId: string): Promise<void> {
  return erasePhotos(transaction, 'owner_id', userId);
}

/** Call before deleting the post's row. Removes its photo files once the transaction commits. */
export function erasePostPhotos(transaction: Context, postId: string): Promise<void> {
  return erasePhotos(transaction, 'post_id', postId);
}
