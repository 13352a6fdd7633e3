import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { assertOwnAthlete } from '../athletes/ownership';

export async function leavePlan(
  { db, caller }: CallerContext,
  { itemId, athleteId }: Input<'leavePlan'>,
): Promise<void> {
  assertOwnAthlete(caller, athleteId);
  await db
    .deleteFrom('plan_progress')
    .where('athlete_id', '=', athleteId)
    .where('item_id', '=', itemId)
    .execute();
}
