import type { Input } from '@runclub/contract';
import type { Context } from '../../context';
import { editGroups } from './store';

export function removeGroup(context: Context, input: Input<'removeGroup'>): Promise<void> {
  return editGroups(context, input, async ({ db, practiceId, tappedAt }) => {
    await db
      .updateTable('pace_groups')
      .set({ is_removed: true, changed_at: tappedAt })
      .where('practice_id', '=', practiceId)
      .where('id', '=', input.groupId)
      .where('changed_at', '<=', tappedAt)
      .execute();
  });
}
