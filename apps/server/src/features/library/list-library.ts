import type { Output } from '@runclub/contract';
import type { RoutineCategory } from '@runclub/domain/library';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { selectPlanWeeks } from './store';

export function listLibrary({ db, caller }: CallerContext): Promise<Output<'listLibrary'>> {
  const isListed = sql`(${caller.permissions.coach} or not is_archived)`;
  // Archiving a plan does not take it from those who follow it, nor a routine from its plans.
  const visiblePlanIds = sql<string>`(
    select id from library_items
    where category = 'plan' and (${isListed} or id in (
      select item_id from plan_progress where athlete_id = any(${caller.athleteIds}))))`;
  const isVisibleRoutine = sql<boolean>`category <> 'plan' and (${isListed} or id in (
    select routine_id from plan_sessions where item_id in ${visiblePlanIds}))`;

  const items = db
    .selectFrom('library_items')
    .select(['id', 'title', 'body', 'is_archived as isArchived', 'revision'])
    .orderBy('ordinal');
  const routines = items
    .select(['category', 'exercises'])
    .where(isVisibleRoutine)
    .$narrowType<{ category: RoutineCategory }>();
  const plans = items.select(selectPlanWeeks().as('weeks')).where('id', 'in', visiblePlanIds);

  return db
    .selectNoFrom([
      jsonArrayFrom(routines).as('routines'),
      jsonArrayFrom(plans).as('plans'),
      sql<boolean>`exists (select from library_items where is_starter)`.as('hasStarterSet'),
    ])
    .executeTakeFirstOrThrow();
}
