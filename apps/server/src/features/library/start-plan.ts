import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';

/** Starting a plan again keeps its start date and its progress. */
export async function startPlan(
  { db, caller, today }: CallerContext,
  { itemId, athleteId }: Input<'startPlan'>,
): Promise<void> {
  assertOwnAthlete(caller, athleteId);
  const plan = await db
    .selectFrom('library_items')
    .select('id')
    .where('id', '=', itemId)
    .where('category', '=', 'plan')
    .where('is_archived', '=', false)
    .executeTakeFirst();
  if (!plan) throw new NotFound('plan');

  await db
    .insertInto('plan_progress')
    .values({ athlete_id: athleteId, item_id: itemId, started_on: today })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
