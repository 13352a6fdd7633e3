import { ROUTINE_CATEGORIES } from '@runclub/domain/library';
import type { PlanWeek } from '@runclub/domain/training-plan';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { AuthorContext } from '../../context';
import type { Tables } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { assertRevision } from '../../http/revision';

/** The weeks of the `library_items` row in scope. */
export function selectPlanWeeks(): RawBuilder<PlanWeek[]> {
  return sql`to_json(array(
    select json_build_object('sessions', array(
      select json_build_object(
        'id', sessions.id, 'title', sessions.title, 'notes', sessions.notes,
        'zone', sessions.zone, 'routineId', sessions.routine_id)
      from plan_sessions as sessions
      where sessions.item_id = library_items.id and sessions.week_index = weeks.week_index
      order by sessions.session_index))
    from generate_series(0, library_items.week_count - 1) as weeks (week_index)
    order by weeks.week_index))`;
}

/** Inserts an item, or updates `itemId`. A routine never becomes a plan, nor a plan a routine. */
export async function saveItem(
  { db, caller }: AuthorContext,
  { itemId, revision }: { itemId?: string; revision?: number },
  columns: Insertable<Tables['library_items']>,
): Promise<{ id: string }> {
  if (!itemId) {
    return db
      .insertInto('library_items')
      .values({ ...columns, author_id: caller.id })
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  const categories = columns.category === 'plan' ? (['plan'] as const) : ROUTINE_CATEGORIES;
  const stored = await db
    .selectFrom('library_items')
    .select('revision')
    .where('id', '=', itemId)
    .where('category', '=', matchAny(categories))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFound('library item'));
  assertRevision(stored.revision, revision);
  await db
    .updateTable('library_items')
    .set({ ...columns, revision: stored.revision + 1 })
    .where('id', '=', itemId)
    .execute();
  return { id: itemId };
}
