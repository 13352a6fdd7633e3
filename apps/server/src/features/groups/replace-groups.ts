import type { Input } from '@runclub/contract';
import type { PaceGroup } from '@runclub/domain/pace-groups';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { InvalidInput } from '../../http/refusal';
import { assignAthletes, editGroups, type GroupEdit } from './store';

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

async function clearGroups({ db, practiceId, tappedAt }: GroupEdit): Promise<void> {
  await db
    .updateTable('practices')
    .set({ groups_replaced_at: tappedAt })
    .where('id', '=', practiceId)
    .execute();
  await db
    .updateTable('pace_groups')
    .set({ is_removed: true, changed_at: tappedAt })
    .where('practice_id', '=', practiceId)
    .where('changed_at', '<=', tappedAt)
    .execute();
  await db
    .updateTable('group_assignments')
    .set({ group_id: null, changed_at: tappedAt })
    .where('practice_id', '=', practiceId)
    .where('changed_at', '<=', tappedAt)
    .execute();
}

async function upsertGroups(
  { db, practiceId, tappedAt }: GroupEdit,
  groups: PaceGroup[],
): Promise<void> {
  const rows = groups.map(({ id, name }, position) => ({ id, name, position }));
  await sql`
    insert into pace_groups (practice_id, id, name, position, changed_at)
    select ${practiceId}, id, name, position, ${tappedAt}
    from json_to_recordset(${JSON.stringify(rows)}) as entry (id text, name text, position integer)
    on conflict (practice_id, id) do update
      set name = excluded.name, position = excluded.position, is_removed = false,
        changed_at = excluded.changed_at
      where pace_groups.changed_at <= excluded.changed_at`.execute(db);
}

/** Replaces whatever was arranged before the tap. Changes that were tapped after it stay. */
export async function replaceGroups(
  context: Context,
  input: Input<'replaceGroups'>,
): Promise<void> {
  const { groups } = input;
  const assignments = groups.flatMap(({ id, athleteIds }) =>
    athleteIds.map((athleteId) => ({ athleteId, groupId: id })),
  );
  if (hasDuplicates(groups.map(({ id }) => id))) {
    throw new InvalidInput({ groups: 'Each group needs an id of its own' });
  }
  if (hasDuplicates(assignments.map(({ athleteId }) => athleteId))) {
    throw new InvalidInput({ groups: 'An athlete can be in one group only' });
  }

  await editGroups(context, input, async (edit) => {
    await clearGroups(edit);
    await upsertGroups(edit, groups);
    await assignAthletes(edit, assignments);
  });
}
