import type { Input } from '@runclub/contract';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { assignAthletes, editGroups, type GroupEdit } from './store';

/** A group that was removed after the tap still counts, as it would have without a delay in syncing. */
async function assertGroupExisted(
  { db, practiceId, tappedAt }: GroupEdit,
  groupId: string,
): Promise<void> {
  const group = await db
    .selectFrom('pace_groups')
    .select('id')
    .where('practice_id', '=', practiceId)
    .where('id', '=', groupId)
    .where((eb) => eb('is_removed', 'is', false).or('changed_at', '>', tappedAt))
    .executeTakeFirst();
  if (!group) throw new NotFound('group');
}

export function moveToGroup(context: Context, input: Input<'moveToGroup'>): Promise<void> {
  const { athleteId, groupId } = input;
  return editGroups(context, input, async (edit) => {
    if (groupId !== null) await assertGroupExisted(edit, groupId);
    await assignAthletes(edit, [{ athleteId, groupId }]);
  });
}
