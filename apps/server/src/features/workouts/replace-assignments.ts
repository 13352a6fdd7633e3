import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';

/** Makes `practiceIds` the only practices that have the workout. Needs a transaction. */
export async function replaceAssignments(
  db: Database,
  workoutId: string,
  practiceIds: string[],
): Promise<void> {
  const lockedPractices = await db
    .selectFrom('practices')
    .select('id')
    .where((eb) => eb('workout_id', '=', workoutId).or('id', '=', matchAny(practiceIds)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const lockedIds = lockedPractices.map(({ id }) => id);
  if (!practiceIds.every((id) => lockedIds.includes(id))) throw new NotFound('practice');

  await db
    .updateTable('practices')
    .set((eb) => ({
      workout_id: eb
        .case()
        .when('id', '=', matchAny(practiceIds))
        .then(eb.cast<string>(eb.val(workoutId), 'uuid'))
        .end(),
    }))
    .where('id', '=', matchAny(lockedIds))
    .execute();
}
