import { randomUUID } from 'node:crypto';
import type { Input, Output } from '@runclub/contract';
import { countSessions } from '@runclub/domain/training-plan';
import { type AuthorContext, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { InvalidInput, NotFound } from '../../http/refusal';
import { saveItem } from './store';

type Weeks = Input<'saveTrainingPlan'>['weeks'];

async function assertRoutinesExist(db: Database, weeks: Weeks): Promise<void> {
  const routineIds = new Set(
    weeks.flatMap(({ sessions }) => sessions.flatMap(({ routineId }) => routineId ?? [])),
  );
  const routines = await db
    .selectFrom('library_items')
    .select('id')
    .where('id', '=', matchAny([...routineIds]))
    .where('category', '<>', 'plan')
    .execute();
  if (routines.length < routineIds.size) throw new NotFound('routine');
}

/** Sessions are updated in place, because deleting one also deletes everyone's progress on it. */
async function replaceSessions(db: Database, itemId: string, weeks: Weeks): Promise<void> {
  const stored = await db
    .selectFrom('plan_sessions')
    .select('id')
    .where('item_id', '=', itemId)
    .execute();
  const unmatchedIds = new Set(stored.map(({ id }) => id));

  const rows = weeks.flatMap(({ sessions }, weekIndex) =>
    sessions.map(({ id, title, notes, zone, routineId }, sessionIndex) => {
      // An id that is repeated, or is not one of this plan's, counts as a new session.
      const isStored = id !== undefined && unmatchedIds.delete(id);
      return {
        id: isStored ? id : randomUUID(),
        item_id: itemId,
        week_index: weekIndex,
        session_index: sessionIndex,
        title,
        notes,
        zone,
        routine_id: routineId,
      };
    }),
  );

  await db
    .deleteFrom('plan_sessions')
    .where('id', '=', matchAny([...unmatchedIds]))
    .execute();
  await db
    .insertInto('plan_sessions')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        week_index: eb.ref('excluded.week_index'),
        session_index: eb.ref('excluded.session_index'),
        title: eb.ref('excluded.title'),
        notes: eb.ref('excluded.notes'),
        zone: eb.ref('excluded.zone'),
        routine_id: eb.ref('excluded.routine_id'),
      })),
    )
    .execute();
}

export async function saveTrainingPlan(
  context: AuthorContext,
  { title, body, weeks, ...target }: Input<'saveTrainingPlan'>,
): Promise<Output<'saveTrainingPlan'>> {
  if (countSessions(weeks) === 0) throw new InvalidInput({ weeks: 'Add at least one session' });
  await assertRoutinesExist(context.db, weeks);

  return runInTransaction(context, async (transaction) => {
    const plan = await saveItem(transaction, target, {
      category: 'plan',
      title,
      body,
      week_count: weeks.length,
    });
    await replaceSessions(transaction.db, plan.id, weeks);
    return plan;
  });
}
