import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { erasePostPhotos } from '../wall/erase-photos';
import { CONTENT_TABLES } from './content';
import { lockContent } from './store';

export async function deleteContent(
  context: CallerContext,
  target: Input<'deleteContent'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const content = await lockContent(db, target);
    if (content?.authorId !== caller.id) throw new NotFound(target.targetType);

    if (content.type === 'post') await erasePostPhotos(transaction, content.id);
    await db.deleteFrom(CONTENT_TABLES[content.type]).where('id', '=', content.id).execute();
  });
}
