import { clampTapTime } from '@runclub/domain/attendance';
import type { Instant } from '@runclub/domain/calendar';
import type { PaceGroup } from '@runclub/domain/pace-groups';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Context, runInTransaction } from '../../context';
import type { Database, Tables } from '../../db/database';
import { NotFound } from '../../http/refusal';

/** One coach's change to the groups of a locked practice. */
export interface GroupEdit {
  db: Database;
  practiceId: string;
  tappedAt: Date;
}

/** Runs `callback` under the practice's lock, unless the groups were replaced after the tap. */
export function editGroups(
  context: Context,
  { practiceId, at }: { practiceId: string; at: Instant },
  callback: (edit: GroupEdit) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async ({ db, now }) => {
    const practice = await db
      .selectFrom('practices')
      .select('groups_replaced_at as replacedAt')
      .where('id', '=', practiceId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!practice) throw new NotFound('practice');

    const tappedAt = clampTapTime(at, now);
    if (practice.replacedAt && practice.replacedAt > tappedAt) return;
    await callback({ db, practiceId, tappedAt });
  });
}

/** A group's `athleteIds` leave out those who are no longer on the roster. */
export function selectGroups(
  db: Database,
  practiceId: string,
): SelectQueryBuilder<Tables, 'pace_groups', PaceGroup> {
  return db
    .selectFrom('pace_groups')
    .select([
      'pace_groups.id',
      'pace_groups.name',
      sql<string[]>`array(
        select athlete_id from group_assignments join bookings using (practice_id, athlete_id)
        where practice_id = pace_groups.practice_id and group_id = pace_groups.id
          and bookings.status <> 'cancelled'
        order by athlete_id
      )`.as('athleteIds'),
    ])
    .where('pace_groups.practice_id', '=', practiceId)
    .where('pace_groups.is_removed', 'is', false)
    .orderBy('pace_groups.position');
}

/** Skips athletes who were moved by a later tap, and those who no longer exist. */
export async function assignAthletes(
  { db, practiceId, tappedAt }: GroupEdit,
  assignments: { athleteId: string; groupId: string | null }[],
): Promise<void> {
  await sql`
    insert into group_assignments (practice_id, athlete_id, group_id, changed_at)
    select ${practiceId}, athletes.id, assignment."groupId", ${tappedAt}
    from json_to_recordset(${JSON.stringify(assignments)})
      as assignment ("athleteId" uuid, "groupId" text)
    join athletes on athletes.id = assignment."athleteId"
    on conflict (athlete_id, practice_id) do update
      set group_id = excluded.group_id, changed_at = excluded.changed_at
      where group_assignments.changed_at <= excluded.changed_at`.execute(db);
}
