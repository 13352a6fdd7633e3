import type { Input } from '@runclub/contract';
import type { Context } from '../../context';

/** Also deletes its notices, which stops any delivery that is still queued. Idempotent. */
export async function deleteAnnouncement(
  { db }: Context,
  { id }: Input<'deleteAnnouncement'>,
): Promise<void> {
  await db.deleteFrom('announcements').where('id', '=', id).execute();
}
