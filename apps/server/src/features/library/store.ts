import { ROUTINE_CATEGORIES } from '@runclub/domain/library';
import type { PlanWeek } from '@runclub/domain/training-plan';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { AuthorContext } from '../../context';
import type { Tables } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';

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
  itemId: string | undefined,
  columns: Insertable<Tables['library_items']>,
): Promise<{ id: string }> {
  const categories = columns.category === 'plan' ? (['plan'] as const) : ROUTINE_CATEGORIES;
  const statement = itemId
    ? db
        .updateTable('library_items')
        .set(columns)
        .where('id', '=', itemId)
        .where('category', '=', matchAny(categories))
        .returning('id')
    : db
        .insertInto('library_items')
        .values({ ...columns, author_id: caller.id })
        .returning('id');
  const item = await statement.executeTakeFirst();
  if (!item) throw new NotFound('library item');
  return item;
}
