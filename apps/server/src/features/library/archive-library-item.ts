import type { Input } from '@runclub/contract';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';

export async function archiveLibraryItem(
  { db }: Context,
  { itemId, isArchived }: Input<'archiveLibraryItem'>,
): Promise<void> {
  const item = await db
    .updateTable('library_items')
    .set({ is_archived: isArchived })
    .where('id', '=', itemId)
    .returning('id')
    .executeTakeFirst();
  if (!item) throw new NotFound('library item');
}
