import type { Input } from '@runclub/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { editGroups } from './store';

export function saveGroup(context: Context, input: Input<'saveGroup'>): Promise<void> {
  return editGroups(context, input, async ({ db, practiceId, tappedAt }) => {
    const columns = { name: input.name, is_removed: false, changed_at: tappedAt };
    const nextPosition = sql<number>`(
      select coalesce(max(position) + 1, 0) from pace_groups where practice_id = ${practiceId})`;
    await db
      .insertInto('pace_groups')
      .values({ practice_id: practiceId, id: input.groupId, position: nextPosition, ...columns })
      .onConflict((conflict) =>
        conflict
          .columns(['practice_id', 'id'])
          .doUpdateSet(columns)
          .where('pace_groups.changed_at', '<=', tappedAt),
      )
      .execute();
  });
}
