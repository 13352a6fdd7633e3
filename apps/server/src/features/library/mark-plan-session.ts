import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';

export async function markPlanSession(
  { db, caller }: CallerContext,
  { sessionId, athleteId, isDone }: Input<'markPlanSession'>,
): Promise<void> {
  assertOwnAthlete(caller, athleteId);
  const session = await db
    .selectFrom('plan_sessions')
    .leftJoin('plan_progress', (join) =>
      join
        .onRef('plan_progress.item_id', '=', 'plan_sessions.item_id')
        .on('plan_progress.athlete_id', '=', athleteId),
    )
    .select(['plan_sessions.item_id as itemId', 'started_on as startedOn'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new NotFound('session');
  if (!session.startedOn) {
    throw new Refusal({ code: 'planNotStarted', message: 'Start the plan first' });
  }

  const key = { athlete_id: athleteId, item_id: session.itemId, session_id: sessionId };
  const statement = isDone
    ? db
        .insertInto('done_sessions')
        .values(key)
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('done_sessions').where((eb) => eb.and(key));
  await statement.execute();
}
